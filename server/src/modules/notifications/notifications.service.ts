import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { LEASE_DURATION_MS, NotificationDispatcher } from './notification-dispatcher.js';
import { EMAIL_DELAY_MS, EMAILED_KINDS } from './notification-mail.js';
import { type NewNotificationRow, NotificationsRepository } from './notifications.repository.js';
import type { InboxNotification, NewNotification, UnreadSubjects } from './notifications.schemas.js';

const RETENTION_MS = 90 * DAY_MS;

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: NotificationsRepository,
    private readonly dispatcher: NotificationDispatcher,
    private readonly realtime: RealtimeGateway,
  ) {}

  /** Adds the notification to the account's inbox, and pushes it once the transaction commits. */
  async createNotification(transaction: Transaction, notification: NewNotification): Promise<void> {
    const row = createRow(notification, this.clock.now());
    // The row is inserted already leased, which saves the push a write.
    const pushDueAt = addMilliseconds(row.createdAt, LEASE_DURATION_MS);
    const messages = await this.repository.insertLeasedNotification(transaction, { ...row, pushDueAt });
    this.realtime.emitAfterCommit(transaction, [notification.accountId], 'notification:new', {});
    transaction.runAfterCommit(() => this.dispatcher.pushInBackground(messages));
  }

  /** For jobs: stores a batch in one statement and leaves it to the dispatch job. */
  enqueueNotifications(transaction: Transaction, notifications: NewNotification[]): Promise<void> {
    const now = this.clock.now();
    const rows = notifications.map((notification) => createRow(notification, now));
    return this.repository.insertNotifications(transaction, rows);
  }

  /** Removes every account's notifications about the subjects, with their unsent messages. */
  deleteNotifications(transaction: Transaction, subjectIds: string[]): Promise<void> {
    return this.repository.deleteNotificationsBySubject(transaction, subjectIds);
  }

  deleteNotificationById(transaction: Transaction, id: string): Promise<void> {
    return this.repository.deleteNotification(transaction, id);
  }

  async listNotifications(accountId: string, cursor: InstantCursor): Promise<Page<InboxNotification>> {
    const notifications = await this.repository.listNotifications(this.database, accountId, cursor);
    return createPage(notifications, (notification) => [notification.createdAt, notification.id]);
  }

  async listUnreadSubjects(accountId: string): Promise<UnreadSubjects> {
    return { subjectIds: await this.repository.listUnreadSubjectIds(this.database, accountId) };
  }

  /** A read notification is no longer pushed or emailed. */
  markRead(accountId: string, subjectId: string | undefined): Promise<void> {
    return this.repository.markRead(this.database, accountId, subjectId);
  }

  purgeOldNotifications(): Promise<void> {
    const cutoff = addMilliseconds(this.clock.now(), -RETENTION_MS);
    return this.repository.deleteNotificationsCreatedBefore(this.database, cutoff);
  }
}

function createRow(notification: NewNotification, now: Date): NewNotificationRow {
  const emailDueAt = EMAILED_KINDS.includes(notification.kind) ? addMilliseconds(now, EMAIL_DELAY_MS) : null;
  return { ...notification, createdAt: now, pushDueAt: now, emailDueAt };
}
