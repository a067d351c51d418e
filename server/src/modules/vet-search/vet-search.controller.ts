import { Controller, Get, Query } from '@nestjs/common';
import { CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { JsonResponse } from '../../platform/http/responses.js';
import type { Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type NearbyVet,
  nearbyVetPageSchema,
  type Vet,
  type VetQuery,
  vetQuerySchema,
  vetSchema,
  type VetSearchQuery,
  vetSearchQuerySchema,
} from './vet-search.schemas.js';
import { VetSearchService } from './vet-search.service.js';

@Controller('vets')
export class VetSearchController {
  constructor(private readonly vetSearch: VetSearchService) {}

  @Get()
  @JsonResponse(nearbyVetPageSchema)
  searchVets(@Query({ schema: vetSearchQuerySchema }) query: VetSearchQuery): Promise<Page<NearbyVet>> {
    return this.vetSearch.searchVets(query);
  }

  @Get(':id')
  @JsonResponse(vetSchema)
  getVet(
    @CurrentAccount() viewer: Account,
    @IdParam() vetId: string,
    @Query({ schema: vetQuerySchema }) query: VetQuery,
  ): Promise<Vet> {
    return this.vetSearch.getVet(viewer.id, vetId, query);
  }
}
