import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import type { VisitSummary } from './visit-summaries.schemas.js';

const SUMMARY_COLUMNS =
  'booking_id, pet_id, visited_on, note, weight_kg, vaccinations, prescriptions, applied_at';

@Injectable()
export class VisitSummariesRepository {
  async findSummary(database: Queryable, bookingId: string): Promise<VisitSummary | undefined> {
    const [summary] = await database.query<VisitSummary>(
      `SELECT ${SUMMARY_COLUMNS} FROM visit_summaries WHERE booking_id = $1`,
      [bookingId],
    );
    return summary;
  }

  async insertSummary(
    transaction: Transaction,
    summary: Omit<VisitSummary, 'appliedAt'>,
  ): Promise<VisitSummary> {
    const rows = await transaction.query<VisitSummary>(
      `INSERT INTO visit_summaries (booking_id, pet_id, visited_on, note, weight_kg, vaccinations, prescriptions)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING ${SUMMARY_COLUMNS}`,
      [
        summary.bookingId,
        summary.petId,
        summary.visitedOn,
        summary.note,
        summary.weightKg,
        // pg would encode an array as a PostgreSQL array, not as JSON.
        JSON.stringify(summary.vaccinations),
        JSON.stringify(summary.prescriptions),
      ],
    );
    return getOnlyRow(rows);
  }

  async markApplied(transaction: Transaction, bookingId: string, now: Date): Promise<VisitSummary> {
    const rows = await transaction.query<VisitSummary>(
      `UPDATE visit_summaries SET applied_at = $2 WHERE booking_id = $1 RETURNING ${SUMMARY_COLUMNS}`,
      [bookingId, now],
    );
    return getOnlyRow(rows);
  }
}
