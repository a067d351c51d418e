import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { NotificationDispatcher } from './notification-dispatcher.js';
import { EMAIL_DELAY_MS, EMAILED_KINDS } from './notification-mail.js';
import { NotificationsRepository } from './notifications.repository.js';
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
    const insertedIds = await this.enqueueNotifications(transaction, [notification]);
    this.realtime.emitAfterCommit(transaction, [notification.accountId], 'notification:new', {});
    transaction.runAfterCommit(() => this.dispatcher.pushInBackground(insertedIds));
  }

  /** For jobs: stores a batch in one statement and leaves it to the dispatch job. Returns the new ids. */
  enqueueNotifications(transaction: Transaction, notifications: NewNotification[]): Promise<string[]> {
    const now = this.clock.now();
    return this.repository.insertNotifications(transaction, notifications, {
      now,
      emailDueAt: addMilliseconds(now, EMAIL_DELAY_MS),
      emailedKinds: EMAILED_KINDS,
    });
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
