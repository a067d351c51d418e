import type { TestAccount } from './accounts.js';
import { type ApiClient, getSuccessBody } from './api-client.js';
import { createBookableVet } from './availability.js';
import { listNotifications } from './notifications.js';
import { createOwnerWithPet, type OwnerWithPet } from './pets.js';
import type { TestServer } from './test-server.js';

// Slots of createBookableVet on 6 April 2027, named by their time in Berlin.
export const TUESDAY_10_AM = '2027-04-06T08:00:00.000Z';
export const TUESDAY_11_AM = '2027-04-06T09:00:00.000Z';
export const TUESDAY_2_PM = '2027-04-06T12:00:00.000Z';
export const TUESDAY_3_PM = '2027-04-06T13:00:00.000Z';

export function requestBooking(
  owner: OwnerWithPet,
  vet: TestAccount,
  startsAt = TUESDAY_10_AM,
  fields: object = {},
) {
  return owner.post('/bookings', { vetId: vet.id, petId: owner.pet.id, startsAt, ...fields });
}

export function transitionBooking(client: ApiClient, bookingId: string, status: string, reason?: string) {
  return client.post(`/bookings/${bookingId}/transition`, { status, reason });
}

export function rescheduleBooking(owner: ApiClient, bookingId: string, startsAt: string) {
  return owner.post(`/bookings/${bookingId}/reschedule`, { startsAt });
}

export function getBooking(client: ApiClient, bookingId: string) {
  return getSuccessBody(client.get(`/bookings/${bookingId}`));
}

export function createRequestedBooking(
  owner: OwnerWithPet,
  vet: TestAccount,
  startsAt?: string,
  fields?: object,
) {
  return getSuccessBody(requestBooking(owner, vet, startsAt, fields));
}

export async function createAcceptedBooking(owner: OwnerWithPet, vet: TestAccount, startsAt?: string) {
  const booking = await createRequestedBooking(owner, vet, startsAt);
  return getSuccessBody(transitionBooking(vet, booking.id, 'accepted'));
}

/** Books the vet's next free slot, moves the server's clock to its end, and completes the booking. */
export async function createCompletedBooking(server: TestServer, owner: OwnerWithPet, vet: TestAccount) {
  const { nextSlots } = await getSuccessBody(owner.get(`/vets/${vet.id}`));
  const booking = await createAcceptedBooking(owner, vet, nextSlots[0].startsAt);
  server.clock.setTime(booking.endsAt);
  return getSuccessBody(transitionBooking(vet, booking.id, 'completed'));
}

export async function setUpParties(server: TestServer, petFields: object = {}) {
  return { vet: await createBookableVet(server), owner: await createOwnerWithPet(server, petFields) };
}

/** Creates a vet, an owner with a pet, and their requested booking for TUESDAY_10_AM. */
export async function setUpRequestedBooking(server: TestServer, petFields: object = {}) {
  const { vet, owner } = await setUpParties(server, petFields);
  return { vet, owner, booking: await createRequestedBooking(owner, vet) };
}

/** Creates a vet, an owner with a pet, and their accepted booking for TUESDAY_10_AM. */
export async function setUpAcceptedBooking(server: TestServer) {
  const { vet, owner } = await setUpParties(server);
  return { vet, owner, booking: await createAcceptedBooking(owner, vet) };
}

/** Creates an accepted booking for TUESDAY_10_AM, and moves the server's clock to its end. */
export async function setUpEndedBooking(server: TestServer) {
  const scenario = await setUpAcceptedBooking(server);
  server.clock.setTime(scenario.booking.endsAt);
  return scenario;
}

/** Returns the inbox without the notification of a vet's verification. */
export async function listBookingNotifications(client: ApiClient) {
  const notifications: { kind: string }[] = await listNotifications(client);
  return notifications.filter(({ kind }) => kind !== 'vet_verified');
}
