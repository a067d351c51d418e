import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import type { InboxNotification, NewNotification } from './notifications.schemas.js';
import { type OutboxMessage, selectLeasedMessages } from './outbox.repository.js';

export interface NewNotificationRow extends NewNotification {
  createdAt: Date;
  pushDueAt: Date;
  emailDueAt: Date | null;
}

const INSERT_NOTIFICATIONS = `
  INSERT INTO notifications
    (id, account_id, mentioned_account_id, kind, subject_id, title, body, created_at, push_due_at, email_due_at)
  SELECT coalesce(id, gen_random_uuid()), "accountId", "mentionedAccountId", kind, "subjectId", title, body,
         "createdAt", "pushDueAt", "emailDueAt"
  FROM json_to_recordset($1) AS input (
    id uuid, "accountId" uuid, "mentionedAccountId" uuid, kind text, "subjectId" uuid, title text, body text,
    "createdAt" timestamptz, "pushDueAt" timestamptz, "emailDueAt" timestamptz
  )
  ON CONFLICT (id) DO NOTHING`;
const INSERT_LEASED_NOTIFICATIONS = selectLeasedMessages('push', INSERT_NOTIFICATIONS);

@Injectable()
export class NotificationsRepository {
  async insertNotifications(transaction: Transaction, rows: NewNotificationRow[]): Promise<void> {
    await transaction.query(INSERT_NOTIFICATIONS, [JSON.stringify(rows)]);
  }

  /** `row.pushDueAt` is the end of the caller's lease. Returns no message when `row.id` is already stored. */
  insertLeasedNotification(transaction: Transaction, row: NewNotificationRow): Promise<OutboxMessage[]> {
    return transaction.query(INSERT_LEASED_NOTIFICATIONS, [JSON.stringify([row])]);
  }

  listNotifications(
    database: Queryable,
    accountId: string,
    cursor: InstantCursor,
  ): Promise<InboxNotification[]> {
    return database.query(
      `SELECT id, kind, subject_id, title, body, is_read, created_at FROM notifications
       WHERE account_id = $1 AND (created_at, id) < (coalesce($2, 'infinity'::timestamptz), $3)
       ORDER BY created_at DESC, id DESC
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [accountId, cursor?.[0], cursor?.[1]],
    );
  }

  async listUnreadSubjectIds(database: Queryable, accountId: string): Promise<string[]> {
    const rows = await database.query<{ subjectId: string }>(
      'SELECT DISTINCT subject_id FROM notifications WHERE account_id = $1 AND NOT is_read',
      [accountId],
    );
    return rows.map((row) => row.subjectId);
  }

  async markRead(database: Queryable, accountId: string, subjectId: string | undefined): Promise<void> {
    await database.query(
      `UPDATE notifications SET is_read = true, push_due_at = NULL, email_due_at = NULL
       WHERE account_id = $1 AND NOT is_read AND subject_id = coalesce($2, subject_id)`,
      [accountId, subjectId],
    );
  }

  async deleteNotification(transaction: Transaction, id: string): Promise<void> {
    await transaction.query('DELETE FROM notifications WHERE id = $1', [id]);
  }

  async deleteNotificationsBySubject(transaction: Transaction, subjectIds: string[]): Promise<void> {
    await transaction.query('DELETE FROM notifications WHERE subject_id = ANY($1)', [subjectIds], {
      isPrepared: false,
    });
  }

  async deleteNotificationsCreatedBefore(database: Queryable, cutoff: Date): Promise<void> {
    await database.query('DELETE FROM notifications WHERE created_at < $1', [cutoff]);
  }
}
