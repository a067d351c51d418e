import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import { VET_LISTING_COLUMNS } from './vet-search.repository.js';
import type { FavouriteVet, WithoutAvailability } from './vet-search.schemas.js';

/** `listedAt` is the start of the latest completed booking or, without one, the time of saving. */
type FavouriteVetRow = WithoutAvailability<FavouriteVet> & { listedAt: Date };

@Injectable()
export class FavouriteVetsRepository {
  listFavouriteVets(database: Queryable, ownerId: string, cursor: InstantCursor): Promise<FavouriteVetRow[]> {
    const [cursorInstant, cursorVetId] = cursor ?? [];
    return database.query(
      `WITH last_bookings AS (
         SELECT DISTINCT ON (vet_id) vet_id, starts_at, pet_id
         FROM bookings WHERE owner_id = $1 AND status = 'completed'
         ORDER BY vet_id, starts_at DESC
       ), saved_vets AS (
         SELECT vet_id, created_at AS saved_at FROM favourite_vets WHERE owner_id = $1
       )
       SELECT ${VET_LISTING_COLUMNS}, saved_at IS NOT NULL AS is_saved, starts_at AS last_booking_at,
              pet_id AS last_booking_pet_id, coalesce(starts_at, saved_at) AS listed_at
       FROM last_bookings FULL JOIN saved_vets USING (vet_id)
       JOIN vet_profiles ON account_id = vet_id
       JOIN accounts ON accounts.id = vet_id
       WHERE status = 'verified' AND ($3::uuid IS NULL OR (coalesce(starts_at, saved_at), vet_id) < ($2, $3))
       ORDER BY listed_at DESC, vet_id DESC
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [ownerId, cursorInstant, cursorVetId],
    );
  }

  async insertFavouriteVet(database: Queryable, ownerId: string, vetId: string, now: Date): Promise<void> {
    await database.query(
      'INSERT INTO favourite_vets (owner_id, vet_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [ownerId, vetId, now],
    );
  }

  async deleteFavouriteVet(database: Queryable, ownerId: string, vetId: string): Promise<void> {
    await database.query('DELETE FROM favourite_vets WHERE owner_id = $1 AND vet_id = $2', [ownerId, vetId]);
  }
}
