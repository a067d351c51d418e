import { readData } from '@/core/api/client';
import type { Schemas } from '@/core/api/types';

import type { Actor, Session } from './actors';
import type { TestServer } from './test-server';

type OwnerWithPet = Actor & { pet: { id: string } };

/** 6 April 2027, 10:00 in London: the day after START_TIME. */
export const TUESDAY_10_AM = '2027-04-06T09:00:00.000Z';

export function requestBooking(owner: OwnerWithPet, vet: Actor, startsAt = TUESDAY_10_AM) {
  return readData(owner.api.POST('/bookings', { body: { vetId: vet.id, petId: owner.pet.id, startsAt } }));
}

export function transitionBooking(
  { api }: Session,
  id: string,
  status: Schemas['TransitionBookingRequest']['status'],
  reason?: string,
) {
  return readData(
    api.POST('/bookings/{id}/transition', { params: { path: { id } }, body: { status, reason } }),
  );
}

export async function createAcceptedBooking(owner: OwnerWithPet, vet: Actor, startsAt?: string) {
  const booking = await requestBooking(owner, vet, startsAt);
  return transitionBooking(vet, booking.id, 'accepted');
}

/** Moves the server's clock to the booking's end. */
export async function createCompletedBooking(
  server: TestServer,
  owner: OwnerWithPet,
  vet: Actor,
  startsAt?: string,
) {
  const booking = await createAcceptedBooking(owner, vet, startsAt);
  await server.setTime(booking.endsAt);
  return transitionBooking(vet, booking.id, 'completed');
}
