import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { FavouriteVetsService } from './favourite-vets.service.js';
import { type FavouriteVet, favouriteVetPageSchema } from './vet-search.schemas.js';

@Controller('me/favourite-vets')
@Access('owner')
export class FavouriteVetsController {
  constructor(private readonly favouriteVets: FavouriteVetsService) {}

  @Get()
  @JsonResponse(favouriteVetPageSchema)
  listFavouriteVets(
    @CurrentAccount() owner: Account,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<FavouriteVet>> {
    return this.favouriteVets.listFavouriteVets(owner.id, cursor);
  }

  @Put(':id')
  @EmptyResponse()
  addFavouriteVet(@CurrentAccount() owner: Account, @IdParam() vetId: string): Promise<void> {
    return this.favouriteVets.addFavouriteVet(owner.id, vetId);
  }

  @Delete(':id')
  @EmptyResponse()
  removeFavouriteVet(@CurrentAccount() owner: Account, @IdParam() vetId: string): Promise<void> {
    return this.favouriteVets.removeFavouriteVet(owner.id, vetId);
  }
}
