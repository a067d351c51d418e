import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import { PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import { selectPost } from '../posts/post-sql.js';
import type { PostRow, PostTarget } from '../posts/posts.schemas.js';
import { selectVetSummary } from '../vets/vets.repository.js';
import type { Decision } from './moderation.schemas.js';
import type { ReportReason } from './reports.schemas.js';

export interface VetDecision {
  moderatorId: string;
  action: 'verify' | 'reject' | 'revoke';
  vetId: string;
  rejectionReason: string | null;
}

export interface PostDecision extends PostTarget {
  moderatorId: string;
  action: 'hide' | 'dismiss' | 'restore';
  hideReason?: ReportReason;
}

export interface DecisionRow extends Omit<Decision, 'moderatorName' | 'post' | 'canRestore'> {
  moderatorName: string | null;
  post: PostRow | null;
  /** True when the same post has a later decision. */
  isSuperseded: boolean;
}

@Injectable()
export class DecisionsRepository {
  async insertVetDecision(transaction: Transaction, decision: VetDecision, now: Date): Promise<void> {
    await transaction.query(
      `WITH decision AS (
         INSERT INTO moderation_decisions (moderator_id, action, vet_id, created_at) VALUES ($1, $2, $3, $5)
         RETURNING id, vet_id
       )
       INSERT INTO rejection_reasons (decision_id, vet_id, reason)
       SELECT id, vet_id, $4::text FROM decision WHERE $4 IS NOT NULL`,
      [decision.moderatorId, decision.action, decision.vetId, decision.rejectionReason, now],
    );
  }

  async insertPostDecision(transaction: Transaction, decision: PostDecision, now: Date): Promise<void> {
    const { moderatorId, action, targetType, targetId, hideReason } = decision;
    await transaction.query(
      `INSERT INTO moderation_decisions (moderator_id, action, post_type, post_id, hide_reason, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [moderatorId, action, targetType, targetId, hideReason, now],
    );
  }

  listDecisions(database: Queryable, beforeId = Number.MAX_SAFE_INTEGER): Promise<DecisionRow[]> {
    return database.query(
      `SELECT id, action, post_type, hide_reason, created_at,
              (SELECT name FROM accounts WHERE id = moderator_id) AS moderator_name,
              (SELECT reason FROM rejection_reasons WHERE decision_id = decisions.id) AS rejection_reason,
              ${selectVetSummary('decisions.vet_id')} AS vet,
              ${selectPost('post_type', 'post_id')} AS post,
              EXISTS (
                SELECT FROM moderation_decisions
                WHERE post_type = decisions.post_type AND post_id = decisions.post_id AND id > decisions.id
              ) AS is_superseded
       FROM moderation_decisions AS decisions
       WHERE id < $1
       ORDER BY id DESC
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [beforeId],
    );
  }

  async findLastRejectionReason(database: Queryable, vetId: string): Promise<string | null> {
    const [row] = await database.query<{ reason: string }>(
      'SELECT reason FROM rejection_reasons WHERE vet_id = $1 ORDER BY decision_id DESC LIMIT 1',
      [vetId],
    );
    return row?.reason ?? null;
  }
}
