import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { UpdateVaccinationRequest, Vaccination } from './vaccinations.schemas.js';

export type VaccinationWrite = UpdateVaccinationRequest & Pick<Vaccination, 'id' | 'petId'>;

@Injectable()
export class VaccinationsRepository {
  listVaccinations(database: Queryable, petId: string): Promise<Vaccination[]> {
    return database.query(
      `SELECT id, pet_id, name, given_on, next_due_on, batch_no, vet_name,
              id NOT IN (SELECT id FROM current_vaccinations WHERE pet_id = $1) AS is_superseded,
              (SELECT repeat FROM reminders
               WHERE source_vaccination_id = vaccinations.id AND status <> 'cancelled') AS reminder_repeat
       FROM vaccinations
       WHERE pet_id = $1
       ORDER BY given_on DESC, name, id`,
      [petId],
    );
  }

  async insertVaccination(transaction: Transaction, vaccination: VaccinationWrite): Promise<void> {
    await transaction.query(
      `INSERT INTO vaccinations (id, pet_id, name, given_on, next_due_on, batch_no, vet_name)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      getColumnValues(vaccination),
    );
  }

  async updateVaccination(transaction: Transaction, vaccination: VaccinationWrite): Promise<void> {
    await transaction.query(
      `UPDATE vaccinations SET name = $3, given_on = $4, next_due_on = $5, batch_no = $6, vet_name = $7
       WHERE id = $1 AND pet_id = $2`,
      getColumnValues(vaccination),
    );
  }

  async deleteVaccination(transaction: Transaction, petId: string, vaccinationId: string): Promise<void> {
    await transaction.query('DELETE FROM vaccinations WHERE pet_id = $1 AND id = $2', [petId, vaccinationId]);
  }
}

function getColumnValues({
  id,
  petId,
  name,
  givenOn,
  nextDueOn,
  batchNo,
  vetName,
}: VaccinationWrite): unknown[] {
  return [id, petId, name, givenOn, nextDueOn, batchNo, vetName];
}
