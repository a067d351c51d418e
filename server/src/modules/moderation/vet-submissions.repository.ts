import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable } from '../../platform/database/database.js';
import { type InstantCursor, PAGE_QUERY_LIMIT, PAGE_SIZE } from '../../platform/paging.js';
import { createWordPatterns } from '../vet-search/vet-search.repository.js';
import { VET_PROFILE_COLUMNS } from '../vets/vets.repository.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import type { QueueSize } from './moderation.schemas.js';

/** The expression of the index vet_profiles_by_name_or_licence. */
const NAME_OR_LICENCE = "(search_text || ' ' || lower(licence_no))";

/** Each query leaves out the profile of the moderator who asks. */
@Injectable()
export class VetSubmissionsRepository {
  listPendingVets(database: Queryable, moderatorId: string, cursor: InstantCursor): Promise<VetProfile[]> {
    return database.query(
      `SELECT ${VET_PROFILE_COLUMNS} FROM vet_profiles JOIN accounts ON accounts.id = account_id
       WHERE status = 'pending' AND account_id <> $1
         AND (submitted_at, account_id) > (coalesce($2, '-infinity'::timestamptz), $3)
       ORDER BY submitted_at, account_id
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [moderatorId, cursor?.[0], cursor?.[1]],
    );
  }

  async measureQueue(database: Queryable, moderatorId: string): Promise<QueueSize> {
    const rows = await database.query<QueueSize>(
      `SELECT count(*), min(submitted_at) AS oldest_item_at FROM vet_profiles
       WHERE status = 'pending' AND account_id <> $1`,
      [moderatorId],
    );
    return getOnlyRow(rows);
  }

  searchVerifiedVets(database: Queryable, moderatorId: string, text: string): Promise<VetProfile[]> {
    // LIKE ALL cannot use a trigram index, so the longest word gets a condition of its own.
    const [longestPattern, ...otherPatterns] = createWordPatterns(text).toSorted(
      (first, second) => second.length - first.length,
    );
    return database.query(
      `SELECT ${VET_PROFILE_COLUMNS}
       FROM (
         SELECT * FROM vet_profiles
         WHERE status = 'verified' AND account_id <> $1
           AND ${NAME_OR_LICENCE} LIKE normalize_text($2)
           AND ${NAME_OR_LICENCE} LIKE ALL (ARRAY(SELECT normalize_text(unnest($3::text[]))))
         LIMIT ${PAGE_SIZE}
       ) AS vet_profiles
       JOIN accounts ON accounts.id = account_id
       ORDER BY name`,
      [moderatorId, longestPattern, otherPatterns],
    );
  }
}
