import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { BlockedPeriod } from './blocked-periods.schemas.js';

@Injectable()
export class BlockedPeriodsRepository {
  listBlockedPeriods(database: Queryable, vetId: string, minEndDate: string): Promise<BlockedPeriod[]> {
    return database.query(
      `SELECT id, start_date, to_char(start_time, 'HH24:MI') AS start, end_date, to_char(end_time, 'HH24:MI') AS end
       FROM blocked_periods WHERE vet_id = $1 AND end_date >= $2
       ORDER BY start_date, start_time, id`,
      [vetId, minEndDate],
    );
  }

  async insertBlockedPeriod(transaction: Transaction, vetId: string, period: BlockedPeriod): Promise<void> {
    await transaction.query(
      `INSERT INTO blocked_periods (id, vet_id, start_date, start_time, end_date, end_time)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [period.id, vetId, period.startDate, period.start, period.endDate, period.end],
    );
  }

  async deleteBlockedPeriod(database: Queryable, vetId: string, periodId: string): Promise<void> {
    await database.query('DELETE FROM blocked_periods WHERE vet_id = $1 AND id = $2', [vetId, periodId]);
  }
}
