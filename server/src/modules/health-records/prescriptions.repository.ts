import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import { HAS_DOSE_LOG } from '../reminders/doses.repository.js';
import type { Prescription } from './prescriptions.schemas.js';

export type PrescriptionRow = Omit<Prescription, 'hasDoseLog'>;

const PRESCRIPTION_COLUMNS =
  'id, pet_id, drug, dose, frequency, start_on, end_on, prescribed_by, photo_path, dose_times';

const SELECT_PRESCRIPTIONS = `SELECT ${PRESCRIPTION_COLUMNS}, ${HAS_DOSE_LOG} AS has_dose_log FROM prescriptions`;

@Injectable()
export class PrescriptionsRepository {
  listPrescriptions(database: Queryable, petId: string): Promise<Prescription[]> {
    return database.query(`${SELECT_PRESCRIPTIONS} WHERE pet_id = $1 ORDER BY start_on DESC, drug, id`, [
      petId,
    ]);
  }

  async findPrescription(database: Queryable, petId: string, id: string): Promise<Prescription | undefined> {
    const [prescription] = await database.query<Prescription>(
      `${SELECT_PRESCRIPTIONS} WHERE pet_id = $1 AND id = $2`,
      [petId, id],
    );
    return prescription;
  }

  async insertPrescription(transaction: Transaction, prescription: PrescriptionRow): Promise<void> {
    await transaction.query(
      `INSERT INTO prescriptions (${PRESCRIPTION_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      getColumnValues(prescription),
    );
  }

  async updatePrescription(transaction: Transaction, prescription: PrescriptionRow): Promise<void> {
    await transaction.query(
      `UPDATE prescriptions
       SET drug = $3, dose = $4, frequency = $5, start_on = $6, end_on = $7, prescribed_by = $8,
           photo_path = $9, dose_times = $10
       WHERE id = $1 AND pet_id = $2`,
      getColumnValues(prescription),
    );
  }

  async deletePrescription(
    transaction: Transaction,
    petId: string,
    id: string,
  ): Promise<PrescriptionRow | undefined> {
    const [prescription] = await transaction.query<PrescriptionRow>(
      `DELETE FROM prescriptions WHERE pet_id = $1 AND id = $2 RETURNING ${PRESCRIPTION_COLUMNS}`,
      [petId, id],
    );
    return prescription;
  }
}

function getColumnValues(prescription: PrescriptionRow): unknown[] {
  return [
    prescription.id,
    prescription.petId,
    prescription.drug,
    prescription.dose,
    prescription.frequency,
    prescription.startOn,
    prescription.endOn,
    prescription.prescribedBy,
    prescription.photoPath,
    prescription.doseTimes,
  ];
}
