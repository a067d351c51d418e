import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { AvailabilityService } from '../availability/availability.service.js';
import { BookingExpiryService } from './booking-expiry.service.js';
import { composeCreationNotification } from './booking-notifications.js';
import { BookingNotifier } from './booking-notifier.js';
import { getInitialState } from './booking-state.js';
import { createBookingView } from './booking-view.js';
import { BookingsRepository, type NewBooking } from './bookings.repository.js';
import type { Booking, BookingRow, CreateBookingRequest } from './bookings.schemas.js';
import { assertWithinOwnerLimits, UNCLOSED_BOOKING_TIMEOUT_MS } from './owner-limits.js';

interface SlotRequest extends CreateBookingRequest {
  ownerId: string;
  rescheduledFromId?: string;
}

@Injectable()
export class BookingCreationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: BookingsRepository,
    private readonly availability: AvailabilityService,
    private readonly expiry: BookingExpiryService,
    private readonly notifier: BookingNotifier,
  ) {}

  /** Repeating a request with its `id` returns the stored booking. */
  async createBooking(ownerId: string, request: CreateBookingRequest): Promise<Booking> {
    try {
      return await this.database.runInTransaction((transaction) =>
        this.bookSlot(transaction, { ...request, ownerId }),
      );
    } catch (error) {
      // A repeated request always fails, at the latest on the primary key, so only a failure needs this query.
      const storedBooking = request.id && (await this.repository.findBooking(this.database, request.id));
      if (!storedBooking) {
        throw error;
      }
      if (storedBooking.ownerId !== ownerId) {
        throw new AppError('id_conflict', `id ${storedBooking.id} is already used by another booking`);
      }
      return createBookingView(storedBooking, 'owner', this.clock.now());
    }
  }

  async bookSlot(transaction: Transaction, request: SlotRequest): Promise<Booking> {
    const { id = randomUUID(), ownerId, vetId, petId, startsAt } = request;
    const now = this.clock.now();
    const minEndsAt = addMilliseconds(now, -UNCLOSED_BOOKING_TIMEOUT_MS);
    // The statements run in this order, so both reads see what the previous holder of the locks committed.
    const [vet, slot, bookedSlots] = await Promise.all([
      this.repository.lockParties(transaction, request),
      this.availability.findOfferedSlot(transaction, vetId, startsAt),
      this.repository.listBookedSlots(transaction, ownerId, minEndsAt, now),
    ]);
    if (!vet) {
      throw new AppError('not_found', `Vet ${vetId} or pet ${petId} was not found`);
    }
    if (!slot) {
      throw createSlotTakenError(startsAt);
    }
    assertWithinOwnerLimits(bookedSlots, petId, slot);

    const booking = await this.insertBooking(transaction, {
      ...request,
      ...slot,
      ...getInitialState(slot, vet.isAutoAcceptEnabled, now),
      id,
      timeZone: vet.timeZone,
    });
    await this.notifier.notifyParties(transaction, booking, composeCreationNotification(booking));
    return createBookingView(booking, 'owner', now);
  }

  private async insertBooking(transaction: Transaction, newBooking: NewBooking): Promise<BookingRow> {
    let booking = await this.repository.insertBooking(transaction, newBooking);
    if (!booking) {
      await this.expiry.releaseExpiredSlots(transaction, newBooking.vetId, newBooking.petId);
      booking = await this.repository.insertBooking(transaction, newBooking);
    }
    if (!booking) {
      throw createSlotTakenError(newBooking.startsAt);
    }
    return booking;
  }
}

function createSlotTakenError(startsAt: Date): AppError {
  return new AppError('slot_taken', `startsAt ${startsAt.toISOString()} is not the start of a free slot`);
}
