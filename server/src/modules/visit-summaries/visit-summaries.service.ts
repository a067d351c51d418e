import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { BookingTransitionsService } from '../bookings/booking-transitions.service.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PetsService } from '../pets/pets.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { createSummaryContent } from './summary-content.js';
import { VisitSummariesRepository } from './visit-summaries.repository.js';
import type { CreateVisitSummaryRequest, VisitSummary } from './visit-summaries.schemas.js';

@Injectable()
export class VisitSummariesService {
  constructor(
    private readonly database: Database,
    private readonly repository: VisitSummariesRepository,
    private readonly bookings: BookingsService,
    private readonly transitions: BookingTransitionsService,
    private readonly pets: PetsService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async findSummary(account: Account, bookingId: string): Promise<VisitSummary | undefined> {
    await this.bookings.getBooking(this.database, account, bookingId);
    return this.repository.findSummary(this.database, bookingId);
  }

  /** Also completes the booking. A booking has one summary, so a repeated request returns the stored one. */
  createSummary(vet: Account, bookingId: string, request: CreateVisitSummaryRequest): Promise<VisitSummary> {
    return this.database.runInTransaction(async (transaction) => {
      const booking = await this.bookings.getBooking(transaction, vet, bookingId);
      const { ownerId, petId } = booking;
      if (!booking.recordAccessEndsAt || !ownerId || !petId) {
        throw new AppError('record_access_ended', `Booking ${bookingId} no longer gives record access`);
      }
      const pet = await this.pets.lockOwnedPet(transaction, ownerId, petId);
      const storedSummary = await this.repository.findSummary(transaction, bookingId);
      if (storedSummary) {
        return storedSummary;
      }

      const content = createSummaryContent(request, getLocalDate(booking.startsAt, booking.timeZone));
      if (booking.status === 'completed') {
        this.realtime.emitAfterCommit(transaction, [ownerId], 'booking:updated', { bookingId });
      } else {
        // The summary's notification replaces that of the completion, so the owner receives one.
        await this.transitions.transitionBooking(
          transaction,
          vet,
          bookingId,
          { status: 'completed' },
          { hasNotification: false },
        );
      }
      await this.notifications.createNotification(transaction, {
        accountId: ownerId,
        mentionedAccountId: vet.id,
        kind: 'visit_summary',
        subjectId: bookingId,
        title: `${pet.name}'s visit summary`,
        body: `${vet.name} has written up the visit.`,
      });
      return this.repository.insertSummary(transaction, { ...content, bookingId, petId });
    });
  }
}
