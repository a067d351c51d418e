import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import type { NotificationContent } from './notifications.schemas.js';

/** Also the prefix of the channel's columns: notifications.*_due_at and accounts.*_enabled. */
export type Channel = 'push' | 'email';

export interface OutboxMessage extends NotificationContent {
  accountId: string;
  email: string;
  isChannelEnabled: boolean;
  createdAt: Date;
}

export interface Lease {
  channel: Channel;
  startsAt: Date;
  endsAt: Date;
}

@Injectable()
export class OutboxRepository {
  leaseDueMessages(database: Queryable, lease: Lease, limit: number): Promise<OutboxMessage[]> {
    const { channel, startsAt, endsAt } = lease;
    const updateSql = `
      UPDATE notifications SET ${channel}_due_at = $2
      WHERE id = ANY(ARRAY(
        SELECT id FROM notifications WHERE ${channel}_due_at <= $1
        ORDER BY ${channel}_due_at LIMIT $3 FOR UPDATE SKIP LOCKED
      ))`;
    return database.query(selectLeasedMessages(channel, updateSql), [startsAt, endsAt, limit], {
      isPrepared: false,
    });
  }

  /** A null `nextAttemptAt` removes the messages from the channel's outbox. */
  async releaseLeases(
    database: Queryable,
    channel: Channel,
    ids: string[],
    nextAttemptAt: Date | null,
  ): Promise<void> {
    if (ids.length > 0) {
      await database.query(
        `UPDATE notifications SET ${channel}_due_at = $2 WHERE id = ANY($1) AND NOT is_read`,
        [ids, nextAttemptAt],
        { isPrepared: false },
      );
    }
  }
}

/** Selects the OutboxMessage of each row that `leaseSql`, an INSERT or UPDATE of notifications, writes. */
export function selectLeasedMessages(channel: Channel, leaseSql: string): string {
  return `
    WITH leased AS (${leaseSql} RETURNING id, account_id, kind, subject_id, title, body, created_at)
    SELECT leased.*, auth_subject AS email, ${channel}_enabled AS is_channel_enabled
    FROM leased JOIN accounts ON accounts.id = account_id`;
}
