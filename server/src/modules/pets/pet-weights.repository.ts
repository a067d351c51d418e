import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import type { CreatePetWeightRequest, PetWeight } from './pet-weights.schemas.js';

export interface NewPetWeight extends CreatePetWeightRequest {
  vetName?: string | null;
}

const WEIGHT_COLUMNS = 'id, measured_on, weight_kg, vet_name';

@Injectable()
export class PetWeightsRepository {
  listWeights(database: Queryable, petId: string): Promise<PetWeight[]> {
    return database.query(
      `SELECT ${WEIGHT_COLUMNS} FROM pet_weights WHERE pet_id = $1 ORDER BY measured_on`,
      [petId],
    );
  }

  async countWeightsOnOtherDates(database: Queryable, petId: string, date: string): Promise<number> {
    const rows = await database.query<{ count: number }>(
      'SELECT count(*) FROM pet_weights WHERE pet_id = $1 AND measured_on <> $2',
      [petId, date],
    );
    return getOnlyRow(rows).count;
  }

  async upsertWeight(transaction: Transaction, petId: string, weight: NewPetWeight): Promise<PetWeight> {
    const rows = await transaction.query<PetWeight>(
      `INSERT INTO pet_weights (pet_id, measured_on, weight_kg, vet_name) VALUES ($1, $2, $3, $4)
       ON CONFLICT (pet_id, measured_on) DO UPDATE SET weight_kg = $3, vet_name = $4
       RETURNING ${WEIGHT_COLUMNS}`,
      [petId, weight.measuredOn, weight.weightKg, weight.vetName],
    );
    return getOnlyRow(rows);
  }

  async deleteWeight(transaction: Transaction, petId: string, weightId: string): Promise<void> {
    await transaction.query('DELETE FROM pet_weights WHERE pet_id = $1 AND id = $2', [petId, weightId]);
  }
}
