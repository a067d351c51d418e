import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../platform/clock.js';
import type { Slot } from '../availability/availability.schemas.js';
import { getAcceptedState } from './booking-state.js';
import type { BookingRow, CreateBookingRequest } from './bookings.schemas.js';

const REQUEST_TIMEOUT_MS = DAY_MS;

export interface SlotRequest extends CreateBookingRequest {
  ownerId: string;
  rescheduledFrom?: Pick<BookingRow, 'id' | 'startsAt'>;
}

export interface BookingParties extends Pick<BookingRow, 'owner' | 'vet' | 'pet' | 'timeZone'> {
  isAutoAcceptEnabled: boolean;
}

export interface NewBooking extends BookingRow {
  vetId: string;
  petId: string;
  rescheduledFromId: string | null;
}

export function buildBooking(
  request: SlotRequest,
  parties: BookingParties,
  slot: Slot,
  now: Date,
): NewBooking {
  const expiresAt = new Date(Math.min(now.getTime() + REQUEST_TIMEOUT_MS, slot.startsAt.getTime()));
  const booking: NewBooking = {
    ...request,
    ...parties,
    ...slot,
    id: request.id ?? randomUUID(),
    reason: request.reason ?? null,
    rescheduledFromId: request.rescheduledFrom?.id ?? null,
    rescheduledFromStartsAt: request.rescheduledFrom?.startsAt ?? null,
    status: 'requested',
    createdAt: now,
    expiresAt,
    recordAccessEndsAt: expiresAt,
    acceptedAt: null,
    nextReminderAt: null,
    declineReason: null,
    cancelledBy: null,
    cancellationReason: null,
    completedAt: null,
    closedAt: null,
    rescheduledToId: null,
    rescheduledToStartsAt: null,
    reviewStars: null,
  };
  return parties.isAutoAcceptEnabled ? { ...booking, ...getAcceptedState(slot, now) } : booking;
}
