import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type CreatePetRequest,
  createPetSchema,
  type Pet,
  petPageSchema,
  petSchema,
  type UpdatePetRequest,
  updatePetSchema,
} from './pets.schemas.js';
import { PetsService } from './pets.service.js';

@Controller('pets')
@Access('owner')
export class PetsController {
  constructor(
    private readonly database: Database,
    private readonly pets: PetsService,
  ) {}

  @Get()
  @JsonResponse(petPageSchema)
  async listPets(@CurrentAccount() owner: Account): Promise<Page<Pet>> {
    return createSinglePage(await this.pets.listPets(owner.id));
  }

  @Post()
  @CreatedResponse(petSchema)
  createPet(
    @CurrentAccount() owner: Account,
    @Body({ schema: createPetSchema }) request: CreatePetRequest,
  ): Promise<Pet> {
    return this.pets.createPet(owner, request);
  }

  @Get(':id')
  @JsonResponse(petSchema)
  getPet(@CurrentAccount() owner: Account, @IdParam() petId: string): Promise<Pet> {
    return this.pets.getOwnedPet(this.database, owner.id, petId);
  }

  @Patch(':id')
  @JsonResponse(petSchema)
  updatePet(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @Body({ schema: updatePetSchema }) request: UpdatePetRequest,
  ): Promise<Pet> {
    return this.pets.updatePet(owner, petId, request);
  }
}
