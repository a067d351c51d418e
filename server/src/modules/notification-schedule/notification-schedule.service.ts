import { Injectable } from '@nestjs/common';
import type { Account } from '../accounts/accounts.schemas.js';
import { BookingRemindersService } from '../bookings/booking-reminders.service.js';
import type { ScheduledNotification } from '../notifications/notifications.schemas.js';
import { ReminderDeliveryService } from '../reminders/reminder-delivery.service.js';
import { mergeSchedules } from './merge-schedules.js';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_SCHEDULED_COUNT = 60;

@Injectable()
export class NotificationScheduleService {
  constructor(
    private readonly reminderDelivery: ReminderDeliveryService,
    private readonly bookingReminders: BookingRemindersService,
  ) {}

  /** Lists what the phone schedules itself, so that it is notified while the app is closed or offline. */
  async listScheduledNotifications(account: Account): Promise<ScheduledNotification[]> {
    if (!account.pushEnabled) {
      return [];
    }
    const [reminderSchedules, bookingSchedules] = await Promise.all([
      this.reminderDelivery.listFutureNotifications(account.id, MAX_SCHEDULED_COUNT),
      this.bookingReminders.listFutureNotifications(account),
    ]);
    return mergeSchedules([...reminderSchedules, ...bookingSchedules], MAX_SCHEDULED_COUNT);
  }
}
