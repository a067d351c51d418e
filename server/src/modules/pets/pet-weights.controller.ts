import { Body, Controller, Delete, Post } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, EmptyResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type CreatePetWeightRequest,
  createPetWeightSchema,
  type PetWeight,
  petWeightSchema,
} from './pet-weights.schemas.js';
import { PetsService } from './pets.service.js';

@Controller('pets/:id/weights')
@Access('owner')
export class PetWeightsController {
  constructor(private readonly pets: PetsService) {}

  @Post()
  @CreatedResponse(petWeightSchema)
  createPetWeight(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @Body({ schema: createPetWeightSchema }) request: CreatePetWeightRequest,
  ): Promise<PetWeight> {
    return this.pets.createWeight(owner, petId, request);
  }

  @Delete(':weightId')
  @EmptyResponse()
  deletePetWeight(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @IdParam('weightId') weightId: string,
  ): Promise<void> {
    return this.pets.deleteWeight(owner.id, petId, weightId);
  }
}
