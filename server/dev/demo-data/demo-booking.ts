import { applyExpiry, applyTransition } from '../../src/modules/bookings/booking-state.js';
import { BookingsRepository } from '../../src/modules/bookings/bookings.repository.js';
import type { BookingRow, BookingStatus } from '../../src/modules/bookings/bookings.schemas.js';
import { buildBooking } from '../../src/modules/bookings/new-booking.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/platform/clock.js';
import { getDemoId } from './demo-id.js';
import { DEMO_TIME_ZONE, type DemoSeeder } from './demo-seeder.js';

const BOOKING_DURATION_MS = 30 * MINUTE_MS;
const RESPONSE_DELAY_MS = 47 * MINUTE_MS;
const BOOKING_LEAD_TIME_MS = DAY_MS - 72 * MINUTE_MS;
// A booking stores only the ids of its owner, vet and pet.
const PARTIES = { owner: null, vet: null, pet: null, timeZone: DEMO_TIME_ZONE, isAutoAcceptEnabled: false };

export interface DemoBooking {
  /** Needed only when other demo data refers to the booking. */
  key?: string;
  petKey: string;
  vetKey: string;
  dayOffset: number;
  time: string;
  reason: string;
  /** A request that is old enough is stored as expired, and a completed visit that has not ended as accepted. */
  status: Exclude<BookingStatus, 'cancelled'>;
  declineReason?: string;
  createdHoursAgo?: number;
}

/** Replays the booking's history through the product's own state rules. */
export async function insertDemoBooking(seeder: DemoSeeder, demo: DemoBooking): Promise<void> {
  const repository = seeder.app.get(BookingsRepository);
  const pet = await seeder.getPet(demo.petKey);
  const key = demo.key ?? `${demo.vetKey} ${demo.dayOffset} ${demo.time}`;
  const startsAt = seeder.getInstant(demo.dayOffset, demo.time);
  const slot = { startsAt, endsAt: addMilliseconds(startsAt, BOOKING_DURATION_MS) };
  const createdAt = demo.createdHoursAgo
    ? seeder.getInstantHoursAgo(demo.createdHoursAgo)
    : addMilliseconds(startsAt < seeder.now ? startsAt : seeder.now, -BOOKING_LEAD_TIME_MS);

  const request = {
    id: getDemoId(key),
    ownerId: pet.ownerId,
    vetId: getDemoId(demo.vetKey),
    petId: pet.id,
    startsAt,
    reason: demo.reason,
  };
  const booking = buildBooking(request, PARTIES, slot, createdAt);
  if (!(await repository.insertBooking(seeder.transaction, booking))) {
    throw new Error(`Demo booking ${key} conflicts with another booking`);
  }
  await repository.updateState(seeder.transaction, applyHistory(booking, demo, seeder.now));
}

function applyHistory(request: BookingRow, { status, declineReason }: DemoBooking, now: Date): BookingRow {
  const respondedAt = addMilliseconds(request.createdAt, RESPONSE_DELAY_MS);
  if (status === 'requested') {
    return applyExpiry(request, now);
  }
  if (status === 'declined') {
    return applyTransition(request, { status, actor: 'vet', reason: declineReason }, respondedAt);
  }
  const booking = applyTransition(request, { status: 'accepted', actor: 'vet' }, respondedAt);
  if (status === 'accepted' || now < booking.endsAt) {
    return booking;
  }
  return applyTransition(booking, { status, actor: 'vet' }, booking.endsAt);
}
