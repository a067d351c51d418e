import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';

@Injectable()
export class AccountDeletionRepository {
  /** Waits for running transitions, whose notifications would deadlock with the deletion of the account. */
  async lockBookings(transaction: Transaction, accountId: string): Promise<void> {
    await transaction.query(
      'SELECT FROM bookings WHERE owner_id = $1 OR vet_id = $1 ORDER BY id FOR NO KEY UPDATE',
      [accountId],
    );
  }

  async listFutureAcceptedBookingIds(database: Queryable, vetId: string, now: Date): Promise<string[]> {
    const rows = await database.query<{ id: string }>(
      "SELECT id FROM bookings WHERE vet_id = $1 AND status = 'accepted' AND starts_at > $2 ORDER BY starts_at",
      [vetId, now],
    );
    return rows.map((row) => row.id);
  }
}
