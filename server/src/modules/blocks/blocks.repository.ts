import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable } from '../../platform/database/database.js';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import type { PostAuthor } from '../posts/posts.schemas.js';

export interface BlockRow {
  id: string;
  blockedAccount: Omit<PostAuthor, 'id'>;
  createdAt: Date;
}

const BLOCK_COLUMNS = `
  id, created_at,
  (SELECT json_build_object('name', name, 'role', role) FROM accounts WHERE id = blocked_id) AS blocked_account`;

@Injectable()
export class BlocksRepository {
  async upsertBlock(database: Queryable, blockerId: string, blockedId: string, now: Date): Promise<BlockRow> {
    // The update changes nothing: with DO NOTHING, a stored block would not be returned.
    const rows = await database.query<BlockRow>(
      `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
       ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at
       RETURNING ${BLOCK_COLUMNS}`,
      [blockerId, blockedId, now],
    );
    return getOnlyRow(rows);
  }

  listBlocks(database: Queryable, blockerId: string, cursor: InstantCursor): Promise<BlockRow[]> {
    return database.query(
      `SELECT ${BLOCK_COLUMNS} FROM blocks
       WHERE blocker_id = $1 AND (created_at, id) < (coalesce($2, 'infinity'::timestamptz), $3)
       ORDER BY created_at DESC, id DESC
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [blockerId, cursor?.[0], cursor?.[1]],
    );
  }

  async deleteBlock(database: Queryable, blockerId: string, blockId: string): Promise<void> {
    await database.query('DELETE FROM blocks WHERE blocker_id = $1 AND id = $2', [blockerId, blockId]);
  }
}
