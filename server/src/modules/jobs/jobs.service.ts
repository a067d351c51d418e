import { Injectable, Logger } from '@nestjs/common';
import { AuthService } from '../auth/auth.service.js';
import { BookingExpiryService } from '../bookings/booking-expiry.service.js';
import { BookingRemindersService } from '../bookings/booking-reminders.service.js';
import { ImagesService } from '../images/images.service.js';
import { NotificationDispatcher } from '../notifications/notification-dispatcher.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ReminderDeliveryService } from '../reminders/reminder-delivery.service.js';
import { SessionsService } from '../sessions/sessions.service.js';

@Injectable()
export class JobsService {
  private readonly logger = new Logger(JobsService.name);

  constructor(
    private readonly auth: AuthService,
    private readonly bookingExpiry: BookingExpiryService,
    private readonly images: ImagesService,
    private readonly dispatcher: NotificationDispatcher,
    private readonly notifications: NotificationsService,
    private readonly reminderDelivery: ReminderDeliveryService,
    private readonly sessions: SessionsService,
    private readonly bookingReminders: BookingRemindersService,
  ) {}

  /** Every job is safe to run in several processes at once. A failed job does not stop the later ones. */
  async runJobs(): Promise<void> {
    await this.runJob('expireRequests', () => this.bookingExpiry.expireRequests());
    await this.runJob('enqueueBookingReminders', () => this.bookingReminders.enqueueDueReminders());
    await this.runJob('enqueueDueReminders', () => this.reminderDelivery.enqueueDueReminders());
    await this.runJob('dispatchPushMessages', () => this.dispatcher.dispatchDueMessages('push'));
    await this.runJob('dispatchEmails', () => this.dispatcher.dispatchDueMessages('email'));
    await this.runJob('purgeOldNotifications', () => this.notifications.purgeOldNotifications());
    await this.runJob('purgeExpiredCodes', () => this.auth.purgeExpiredCodes());
    await this.runJob('purgeExpiredSessions', () => this.sessions.purgeExpiredSessions());
    await this.runJob('purgeUnattachedImages', () => this.images.purgeUnattachedImages());
  }

  private async runJob(jobName: string, job: () => Promise<void>): Promise<void> {
    try {
      await job();
    } catch (error) {
      this.logger.error(`Job ${jobName} failed: ${String(error)}`);
    }
  }
}
