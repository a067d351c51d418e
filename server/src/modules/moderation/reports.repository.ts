import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import { POSTS, selectPost } from '../posts/post-sql.js';
import type { PostRow, PostTarget } from '../posts/posts.schemas.js';
import { MAX_QUEUE_COUNT, type QueueSize } from './moderation.schemas.js';
import type { CreateReportRequest, Report, ReportedPost } from './reports.schemas.js';

type ReportedPostRow = Omit<ReportedPost, 'post'> & { post: PostRow };

// The earliest unresolved report of each post that the moderator $1 may decide. The last subquery gives NULL for a
// deleted or unpublished post, whose reports therefore wait until it is published again.
const REPORT_QUEUE = `(
  SELECT target_type, target_id, created_at AS first_reported_at FROM reports
  WHERE NOT resolved
    AND NOT EXISTS (
      SELECT FROM reports AS earlier
      WHERE target_type = reports.target_type AND target_id = reports.target_id AND NOT resolved
        AND (created_at, id) < (reports.created_at, reports.id)
    )
    AND (
      SELECT NOT hidden AND NOT involved_account_ids @> ARRAY[$1::uuid]
      FROM ${POSTS} WHERE posts.type = target_type AND posts.id = target_id
    )
) AS queue`;

const UNRESOLVED_REPORTS_OF_POST =
  'reports WHERE target_type = queue.target_type AND target_id = queue.target_id AND NOT resolved';

const REASON_COUNTS_JSON = `(
  SELECT json_agg(reason_counts ORDER BY count DESC, reason)
  FROM (SELECT reason, count(*) FROM ${UNRESOLVED_REPORTS_OF_POST} GROUP BY reason) AS reason_counts
)`;

@Injectable()
export class ReportsRepository {
  async upsertReport(
    database: Queryable,
    reporterId: string,
    request: CreateReportRequest,
    now: Date,
  ): Promise<Report> {
    // The update changes nothing: with DO NOTHING, a stored report would not be returned.
    const rows = await database.query<Report>(
      `INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (reporter_id, target_type, target_id) DO UPDATE SET reason = reports.reason
       RETURNING id, reason, resolved`,
      [reporterId, request.targetType, request.targetId, request.reason, now],
    );
    return getOnlyRow(rows);
  }

  listReportedPosts(
    database: Queryable,
    moderatorId: string,
    cursor: InstantCursor,
  ): Promise<ReportedPostRow[]> {
    return database.query(
      `SELECT first_reported_at, ${REASON_COUNTS_JSON} AS reason_counts,
              (SELECT count(*) FROM ${UNRESOLVED_REPORTS_OF_POST}) AS report_count,
              ${selectPost('target_type', 'target_id')} AS post
       FROM ${REPORT_QUEUE}
       WHERE (first_reported_at, target_id) > (coalesce($2, '-infinity'::timestamptz), $3)
       ORDER BY first_reported_at, target_id
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [moderatorId, cursor?.[0], cursor?.[1]],
    );
  }

  async measureQueue(database: Queryable, moderatorId: string): Promise<QueueSize> {
    const rows = await database.query<QueueSize>(
      `SELECT count(*), min(first_reported_at) AS oldest_item_at
       FROM (SELECT * FROM ${REPORT_QUEUE} ORDER BY first_reported_at LIMIT ${MAX_QUEUE_COUNT}) AS oldest_items`,
      [moderatorId],
    );
    return getOnlyRow(rows);
  }

  /** Returns the number of reports that were unresolved. */
  async resolveReports(transaction: Transaction, { targetType, targetId }: PostTarget): Promise<number> {
    const rows = await transaction.query(
      'UPDATE reports SET resolved = true WHERE target_type = $1 AND target_id = $2 AND NOT resolved RETURNING id',
      [targetType, targetId],
    );
    return rows.length;
  }
}
