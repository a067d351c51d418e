import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';

@Injectable()
export class AccountDeletionRepository {
  async listFutureAcceptedBookingIds(database: Queryable, vetId: string, now: Date): Promise<string[]> {
    const rows = await database.query<{ id: string }>(
      "SELECT id FROM bookings WHERE vet_id = $1 AND status = 'accepted' AND starts_at > $2 ORDER BY starts_at",
      [vetId, now],
    );
    return rows.map((row) => row.id);
  }
}
