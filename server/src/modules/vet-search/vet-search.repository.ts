import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { AVAILABILITY_RULES_JSON } from '../availability/availability.repository.js';
import { createVetVisibilityCondition } from '../vets/vets.repository.js';
import type { NearbyVet, Vet, VetQuery, VetSearchQuery, WithoutAvailability } from './vet-search.schemas.js';

/** `chordMetres` is the straight-line distance. At 50 km, it is 13 cm less than the distance along the surface. */
type NearbyVetRow = WithoutAvailability<NearbyVet> & { chordMetres: number };

/** Needs vet_profiles joined with accounts. */
export const VET_LISTING_COLUMNS = `
  accounts.id, accounts.name, specialty, clinic_name, photo_path, vet_profiles.status = 'verified' AS is_verified,
  lat, lng, vet_profiles.time_zone, rating_avg, rating_count, is_auto_accept_enabled`;

// Two statements, because only a condition without OR can use the index vet_profiles_by_specialty.
const NEARBY_VETS = selectNearbyVets('$4::text IS NULL');
const NEARBY_VETS_OF_SPECIALTY = selectNearbyVets('specialty = (SELECT $4::text)');

@Injectable()
export class VetSearchRepository {
  listNearbyVets(database: Queryable, query: VetSearchQuery, limit: number): Promise<NearbyVetRow[]> {
    const { lat, lng, radius, specialty, minRating = 0, name = '', cursor } = query;
    const [cursorChordMetres, cursorVetId] = cursor ?? [];
    return database.query(specialty ? NEARBY_VETS_OF_SPECIALTY : NEARBY_VETS, [
      lat,
      lng,
      radius * 1000,
      specialty,
      minRating,
      createWordPatterns(name),
      cursorChordMetres,
      cursorVetId,
      limit,
    ]);
  }

  async findVisibleVet(
    database: Queryable,
    viewerId: string,
    vetId: string,
    { lat, lng }: VetQuery,
  ): Promise<WithoutAvailability<Vet> | undefined> {
    const [vet] = await database.query<WithoutAvailability<Vet>>(
      `SELECT ${VET_LISTING_COLUMNS}, address, clinic_phone, fee_note, bio,
              round(sec_to_gc(earth_point <-> to_earth_point($3, $4))) / 1000 AS distance_km,
              ${AVAILABILITY_RULES_JSON} AS opening_hours,
              EXISTS (SELECT FROM favourite_vets WHERE owner_id = $1 AND vet_id = $2) AS is_saved
       FROM vet_profiles JOIN accounts ON accounts.id = account_id
       WHERE account_id = $2 AND ${createVetVisibilityCondition('$1')}`,
      [viewerId, vetId, lat, lng],
    );
    return vet;
  }
}

// The inner query must stay a nearest-neighbour scan of a location index, which stops at the limit:
// - It orders by distance alone and keeps ties, because the index cannot order by (distance, id).
// - coalesce hides the filters' selectivity. With a low row estimate, the planner sorts the whole box.
// - Each (SELECT ...) of parameters runs once instead of once per row, and lets the planner reuse its plan.
function selectNearbyVets(specialtyCondition: string): string {
  return `
    SELECT ${VET_LISTING_COLUMNS}, chord_metres, round(chord_metres) / 1000 AS distance_km
    FROM (
      SELECT account_id, chord_metres
      FROM vet_profiles,
           LATERAL (SELECT earth_point <-> (SELECT to_earth_point($1, $2)) AS chord_metres) AS distance
      WHERE status = 'verified' AND ${specialtyCondition}
        AND earth_point <@ (SELECT cube_enlarge(to_earth_point($1, $2), $3, 3))
        AND coalesce(
          ($5::float8 = 0 OR rating_avg >= $5)
          AND search_text LIKE ALL (ARRAY(SELECT normalize_text(unnest($6::text[]))))
          AND ($8::uuid IS NULL OR (chord_metres, account_id) > ($7, $8)),
          false
        )
      ORDER BY chord_metres
      FETCH FIRST (SELECT $9::integer) ROWS WITH TIES
    ) AS nearest
    JOIN vet_profiles USING (account_id)
    JOIN accounts ON accounts.id = account_id
    WHERE chord_metres <= $3
    ORDER BY chord_metres, account_id
    LIMIT (SELECT $9)`;
}

/** Returns one LIKE pattern per word of `text`, with the word's wildcard characters escaped. */
function createWordPatterns(text: string): string[] {
  return text.split(/[\s.,]+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
