import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable } from '../../platform/database/database.js';
import { type InstantCursor, PAGE_QUERY_LIMIT, PAGE_SIZE } from '../../platform/paging.js';
import { VET_PROFILE_COLUMNS } from '../vets/vets.repository.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import { MAX_QUEUE_COUNT, type QueueSize } from './moderation.schemas.js';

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
      `SELECT count(*), min(submitted_at) AS oldest_item_at
       FROM (
         SELECT submitted_at FROM vet_profiles WHERE status = 'pending' AND account_id <> $1
         ORDER BY submitted_at LIMIT ${MAX_QUEUE_COUNT}
       ) AS oldest_items`,
      [moderatorId],
    );
    return getOnlyRow(rows);
  }

  searchVerifiedVets(database: Queryable, moderatorId: string, text: string): Promise<VetProfile[]> {
    return database.query(
      `SELECT ${VET_PROFILE_COLUMNS}
       FROM (
         SELECT * FROM vet_profiles
         WHERE status = 'verified' AND account_id <> $1
           AND to_vet_search_vector(search_text, licence_no) @@ (SELECT to_search_query($2))
         LIMIT ${PAGE_SIZE}
       ) AS vet_profiles
       JOIN accounts ON accounts.id = account_id
       ORDER BY name`,
      [moderatorId, text],
    );
  }
}
