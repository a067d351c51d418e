import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../platform/database/database.js';
import type { NewNotification } from '../notifications/notifications.schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import type { BookingRow } from './bookings.schemas.js';

@Injectable()
export class BookingNotifier {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeGateway,
  ) {}

  /** Emits booking:updated to both parties, and sends `notification` if there is one. */
  async notifyParties(
    transaction: Transaction,
    booking: BookingRow,
    notification: NewNotification | undefined,
  ): Promise<void> {
    const accountIds = [booking.ownerId, booking.vetId].filter((accountId) => accountId !== null);
    this.realtime.emitAfterCommit(transaction, accountIds, 'booking:updated', { bookingId: booking.id });
    if (notification) {
      await this.notifications.createNotification(transaction, notification);
    }
  }
}
