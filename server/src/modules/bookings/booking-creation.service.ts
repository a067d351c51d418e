import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import { AvailabilityService } from '../availability/availability.service.js';
import { PetsService } from '../pets/pets.service.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import { VetsService } from '../vets/vets.service.js';
import { BookingExpiryService } from './booking-expiry.service.js';
import { composeCreationNotification } from './booking-notifications.js';
import { BookingNotifier } from './booking-notifier.js';
import { getInitialState } from './booking-state.js';
import { createBookingView } from './booking-view.js';
import { BookingsRepository } from './bookings.repository.js';
import type { Booking, CreateBookingRequest } from './bookings.schemas.js';
import { assertWithinOwnerLimits, UNCLOSED_BOOKING_TIMEOUT_MS } from './owner-limits.js';

interface SlotRequest extends Omit<CreateBookingRequest, 'vetId'> {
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
    private readonly pets: PetsService,
    private readonly vets: VetsService,
  ) {}

  /** Repeating a request with its `id` returns the stored booking. */
  createBooking(ownerId: string, request: CreateBookingRequest): Promise<Booking> {
    return this.database.runInTransaction(async (transaction) => {
      const [, vet, storedBooking] = await Promise.all([
        this.pets.lockOwnedPet(transaction, ownerId, request.petId),
        this.vets.lockVetProfile(transaction, request.vetId),
        request.id && this.repository.findBooking(transaction, request.id),
      ]);
      if (!storedBooking) {
        return this.bookSlot(transaction, vet, { ...request, ownerId });
      }
      if (storedBooking.ownerId !== ownerId) {
        throw new AppError('id_conflict', `id ${storedBooking.id} is already used by another booking`);
      }
      return createBookingView(storedBooking, 'owner', this.clock.now());
    });
  }

  /** The caller has locked the owner's account and `vet`, and has checked that the pet is the owner's. */
  async bookSlot(transaction: Transaction, vet: VetProfile, request: SlotRequest): Promise<Booking> {
    const { id = randomUUID(), ownerId, petId, startsAt } = request;
    const now = this.clock.now();
    if (vet.status !== 'verified') {
      throw createNotFoundError('Vet', vet.id);
    }
    const minEndsAt = addMilliseconds(now, -UNCLOSED_BOOKING_TIMEOUT_MS);
    const [slot, bookedSlots] = await Promise.all([
      this.availability.findOfferedSlot(transaction, vet.id, startsAt),
      this.repository.listBookedSlots(transaction, ownerId, minEndsAt, now),
    ]);
    if (!slot) {
      throw createSlotTakenError(startsAt);
    }
    assertWithinOwnerLimits(bookedSlots, petId, slot);

    const newBooking = {
      ...request,
      ...slot,
      ...getInitialState(slot, vet.isAutoAcceptEnabled, now),
      id,
      vetId: vet.id,
      timeZone: vet.timeZone,
    };
    let booking = await this.repository.insertBooking(transaction, newBooking);
    if (!booking) {
      await this.expiry.releaseExpiredSlots(transaction, vet.id, petId);
      booking = await this.repository.insertBooking(transaction, newBooking);
    }
    if (!booking) {
      throw createSlotTakenError(startsAt);
    }
    await this.notifier.notifyParties(transaction, booking, composeCreationNotification(booking));
    return createBookingView(booking, 'owner', now);
  }
}

function createSlotTakenError(startsAt: Date): AppError {
  return new AppError('slot_taken', `startsAt ${startsAt.toISOString()} is not the start of a free slot`);
}
