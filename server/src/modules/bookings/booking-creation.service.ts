import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { AvailabilityService } from '../availability/availability.service.js';
import { BookingExpiryService } from './booking-expiry.service.js';
import { composeCreationNotification } from './booking-notifications.js';
import { BookingNotifier } from './booking-notifier.js';
import { createBookingView } from './booking-view.js';
import { BookingsRepository } from './bookings.repository.js';
import type { Booking, CreateBookingRequest } from './bookings.schemas.js';
import { buildBooking, type NewBooking, type SlotRequest } from './new-booking.js';
import { assertWithinOwnerLimits, UNCLOSED_BOOKING_TIMEOUT_MS } from './owner-limits.js';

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
    const { ownerId, vetId, petId, startsAt } = request;
    const now = this.clock.now();
    const minEndsAt = addMilliseconds(now, -UNCLOSED_BOOKING_TIMEOUT_MS);
    // The statements run in this order, so both reads see what the previous holder of the locks committed.
    const [parties, slot, bookedSlots] = await Promise.all([
      this.repository.lockParties(transaction, request),
      this.availability.findOfferedSlot(transaction, vetId, startsAt),
      this.repository.listBookedSlots(transaction, ownerId, minEndsAt, now),
    ]);
    if (!parties) {
      throw new AppError('not_found', `Vet ${vetId} or pet ${petId} was not found`);
    }
    if (!slot) {
      throw createSlotTakenError(startsAt);
    }
    assertWithinOwnerLimits(bookedSlots, petId, slot);

    const booking = buildBooking(request, parties, slot, now);
    await Promise.all([
      this.insertBooking(transaction, booking),
      this.notifier.notifyParties(transaction, booking, composeCreationNotification(booking)),
    ]);
    return createBookingView(booking, 'owner', now);
  }

  private async insertBooking(transaction: Transaction, booking: NewBooking): Promise<void> {
    let isInserted = await this.repository.insertBooking(transaction, booking);
    if (!isInserted) {
      await this.expiry.releaseExpiredSlots(transaction, booking.vetId, booking.petId);
      isInserted = await this.repository.insertBooking(transaction, booking);
    }
    if (!isInserted) {
      throw createSlotTakenError(booking.startsAt);
    }
  }
}

function createSlotTakenError(startsAt: Date): AppError {
  return new AppError('slot_taken', `startsAt ${startsAt.toISOString()} is not the start of a free slot`);
}
