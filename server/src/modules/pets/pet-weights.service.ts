import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { type NewPetWeight, PetWeightsRepository } from './pet-weights.repository.js';
import type { PetWeight } from './pet-weights.schemas.js';

export const MAX_WEIGHT_COUNT = 1000;

/** The caller has checked access to the pet. */
@Injectable()
export class PetWeightsService {
  constructor(private readonly repository: PetWeightsRepository) {}

  listWeights(database: Queryable, petId: string): Promise<PetWeight[]> {
    return this.repository.listWeights(database, petId);
  }

  /** Replaces the weight of the same date, so a repeated request stores one row. */
  async addWeight(transaction: Transaction, petId: string, weight: NewPetWeight): Promise<PetWeight> {
    const weightCount = await this.repository.countWeightsOnOtherDates(transaction, petId, weight.measuredOn);
    if (weightCount >= MAX_WEIGHT_COUNT) {
      throw new AppError('record_limit_reached', `Pet ${petId} already has ${MAX_WEIGHT_COUNT} weights`);
    }
    return this.repository.upsertWeight(transaction, petId, weight);
  }

  deleteWeight(transaction: Transaction, petId: string, weightId: string): Promise<void> {
    return this.repository.deleteWeight(transaction, petId, weightId);
  }
}
