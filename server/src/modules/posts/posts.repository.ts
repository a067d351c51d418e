import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import { selectPost } from './post-sql.js';
import type { PostRow, PostTarget } from './posts.schemas.js';

const SELECT_POST = `SELECT ${selectPost('$1', '$2')} AS post`;

@Injectable()
export class PostsRepository {
  async findPost(database: Queryable, { targetType, targetId }: PostTarget): Promise<PostRow | null> {
    const rows = await database.query<{ post: PostRow | null }>(SELECT_POST, [targetType, targetId]);
    return getOnlyRow(rows).post;
  }

  /** The lock is advisory, because posts are rows of four tables. */
  async lockPostId(transaction: Transaction, postId: string): Promise<void> {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [postId]);
  }
}
