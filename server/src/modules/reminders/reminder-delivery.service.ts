import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import type { NewNotification, ScheduledNotification } from '../notifications/notifications.schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { composeReminderNotification, generateFutureNotifications } from './reminder-notifications.js';
import { markSent } from './reminder-state.js';
import { RemindersRepository, type StoredReminder } from './reminders.repository.js';

// Small enough that computing a batch delays requests by only a few milliseconds.
const BATCH_SIZE = 500;

@Injectable()
export class ReminderDeliveryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: RemindersRepository,
    private readonly notifications: NotificationsService,
  ) {}

  async enqueueDueReminders(): Promise<void> {
    await this.database.runInBatches(BATCH_SIZE, (transaction) => this.enqueueBatch(transaction));
  }

  /** Returns one sequence, possibly endless, for each of the owner's next `reminderCount` reminders. */
  async listFutureNotifications(
    ownerId: string,
    reminderCount: number,
  ): Promise<Iterable<ScheduledNotification>[]> {
    const reminders = await this.repository.listRemindersByNextSend(this.database, ownerId, reminderCount);
    return reminders.map((reminder) => generateFutureNotifications(reminder, this.clock.now()));
  }

  /** One transaction advances a reminder and stores its notification, so a crash loses or repeats neither. */
  private async enqueueBatch(transaction: Transaction): Promise<number> {
    const now = this.clock.now();
    const dueReminders = await this.repository.lockDueReminders(transaction, now, BATCH_SIZE);
    const sentReminders = dueReminders.map((reminder) => ({ ...reminder, ...markSent(reminder, now) }));
    const notifications = composeLatestNotifications(sentReminders);
    const subjectIds = notifications.map(({ subjectId }) => subjectId);
    // A transaction runs its statements in order, so only the earlier notifications are deleted.
    await Promise.all([
      this.repository.updateSentReminders(transaction, sentReminders, now),
      this.notifications.deleteNotifications(transaction, subjectIds),
      this.notifications.enqueueNotifications(transaction, notifications),
    ]);
    return dueReminders.length;
  }
}

/** After downtime, several dose times of one course are due together. Only the latest is announced. */
function composeLatestNotifications(reminders: StoredReminder[]): NewNotification[] {
  const notifications = reminders
    .toSorted((first, second) => first.occurrenceAt.getTime() - second.occurrenceAt.getTime())
    .map((reminder) => ({
      ...composeReminderNotification(reminder, reminder.occurrenceAt),
      accountId: reminder.ownerId,
    }));
  return [...new Map(notifications.map((notification) => [notification.subjectId, notification])).values()];
}
