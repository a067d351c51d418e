import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { createActiveCondition } from '../bookings/booking-sql.js';

@Injectable()
export class PetDeletionRepository {
  async hasUpcomingBooking(database: Queryable, petId: string, now: Date): Promise<boolean> {
    const rows = await database.query(
      `SELECT id FROM bookings
       WHERE pet_id = $1 AND ends_at > $2 AND ${createActiveCondition('$2')}
       LIMIT 1`,
      [petId, now],
    );
    return rows.length > 0;
  }
}
