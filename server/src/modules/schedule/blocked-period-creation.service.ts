import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Queryable } from '../../platform/database/database.js';
import { AppError, createValidationError } from '../../platform/errors.js';
import type { BlockedPeriod, LocalPeriod } from '../availability/blocked-periods.schemas.js';
import { BlockedPeriodsService } from '../availability/blocked-periods.service.js';
import { convertToTimeRange } from '../availability/time-range.js';
import { BookingCancellationService } from '../bookings/booking-cancellation.service.js';
import type { Booking } from '../bookings/bookings.schemas.js';
import { BookingsService } from '../bookings/bookings.service.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import { VetsService } from '../vets/vets.service.js';
import type { AffectedBookings, CreateBlockedPeriodRequest } from './schedule.schemas.js';

@Injectable()
export class BlockedPeriodCreationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly blockedPeriods: BlockedPeriodsService,
    private readonly bookings: BookingsService,
    private readonly cancellation: BookingCancellationService,
    private readonly vets: VetsService,
  ) {}

  async listAffectedBookings(vetId: string, period: LocalPeriod): Promise<AffectedBookings> {
    return this.findAffectedBookings(this.database, await this.vets.getVetProfile(vetId), period);
  }

  /** Also ends the affected bookings. Repeating a request with its `id` returns the stored period. */
  createBlockedPeriod(vetId: string, request: CreateBlockedPeriodRequest): Promise<BlockedPeriod> {
    return this.database.runInTransaction(async (transaction) => {
      // Creating a booking takes the same lock, so no booking can enter the period unseen.
      const vet = await this.vets.lockVetProfile(transaction, vetId);
      const currentPeriods = await this.blockedPeriods.listCurrentPeriods(transaction, vet);
      const storedPeriod = currentPeriods.find((period) => period.id === request.id);
      if (storedPeriod) {
        return storedPeriod;
      }

      const period = { ...request, id: request.id ?? randomUUID() };
      await this.blockedPeriods.addBlockedPeriod(transaction, vet, period);

      const { bookingsToEnd } = await this.findAffectedBookings(transaction, vet, period);
      const bookingIds = bookingsToEnd.map((booking) => booking.id);
      assertBookingsAcknowledged(bookingIds, request);
      await this.cancellation.endBookings(transaction, bookingIds, request.reason ?? null);
      return period;
    });
  }

  private async findAffectedBookings(
    database: Queryable,
    vet: VetProfile,
    period: LocalPeriod,
  ): Promise<AffectedBookings> {
    const now = this.clock.now();
    const { startMs, endMs } = convertToTimeRange(period, vet.timeZone);
    const bookings = await this.bookings.listActiveBookings(
      database,
      vet.id,
      new Date(startMs),
      new Date(endMs),
    );
    return {
      bookingsToEnd: bookings.filter(canEndBooking),
      bookingsToKeep: bookings.filter((booking) => !canEndBooking(booking) && booking.endsAt > now),
    };
  }
}

function canEndBooking({ permissions }: Booking): boolean {
  return permissions.canDecline || permissions.canCancel;
}

function assertBookingsAcknowledged(bookingIds: string[], request: CreateBlockedPeriodRequest): void {
  const missingId = bookingIds.find((bookingId) => !request.bookingIds.includes(bookingId));
  if (missingId !== undefined) {
    throw new AppError('affected_bookings_changed', `bookingIds lacks the affected booking ${missingId}`);
  }
  if (bookingIds.length > 0 && !request.reason) {
    throw createValidationError({ reason: 'is required when the period ends bookings' });
  }
}
