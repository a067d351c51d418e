import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { selectVetSummary } from '../vets/vets.repository.js';
import type { RecordReader } from './record-access.schemas.js';

/** Whether a booking lets its vet read the pet's record at the instant $1. booking-state.ts sets the column. */
const GRANTS_RECORD_ACCESS = 'record_access_ends_at > $1 AND pet_id IS NOT NULL AND vet_id IS NOT NULL';

@Injectable()
export class RecordAccessRepository {
  async findReadablePetId(
    database: Queryable,
    vetId: string,
    bookingId: string,
    now: Date,
  ): Promise<string | undefined> {
    const [booking] = await database.query<{ petId: string }>(
      `SELECT pet_id FROM bookings WHERE ${GRANTS_RECORD_ACCESS} AND vet_id = $2 AND id = $3`,
      [now, vetId, bookingId],
    );
    return booking?.petId;
  }

  /** `lastOpenedAt` also covers the vet's earlier bookings for the pet, such as one that was rescheduled. */
  listReaders(database: Queryable, petId: string, now: Date): Promise<RecordReader[]> {
    return database.query(
      `SELECT DISTINCT ON (vet_id)
         ${selectVetSummary('bookings.vet_id')} AS vet,
         id AS booking_id,
         record_access_ends_at AS access_ends_at,
         (
           SELECT max(last_opened_at)
           FROM record_views JOIN bookings AS viewed ON viewed.id = record_views.booking_id
           WHERE viewed.pet_id = bookings.pet_id AND viewed.vet_id = bookings.vet_id
         ) AS last_opened_at
       FROM bookings
       WHERE ${GRANTS_RECORD_ACCESS} AND pet_id = $2
       ORDER BY vet_id, record_access_ends_at DESC`,
      [now, petId],
    );
  }

  async upsertView(database: Queryable, bookingId: string, now: Date): Promise<void> {
    await database.query(
      `INSERT INTO record_views (booking_id, last_opened_at) VALUES ($1, $2)
       ON CONFLICT (booking_id) DO UPDATE SET last_opened_at = excluded.last_opened_at`,
      [bookingId, now],
    );
  }
}
