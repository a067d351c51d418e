import type { TestAccount } from './accounts.js';
import { type ApiClient, getSuccessBody } from './api-client.js';
import { createBookableVet } from './availability.js';
import { createCompletedBooking } from './bookings.js';
import { createOwnerWithPet } from './pets.js';
import type { TestServer } from './test-server.js';

export function postReview(owner: ApiClient, bookingId: string, fields: object = {}) {
  return owner.post(`/bookings/${bookingId}/review`, { stars: 5, comment: 'Calm and thorough.', ...fields });
}

export async function listReviews(client: ApiClient, vetId: string) {
  const { items } = await getSuccessBody(client.get(`/vets/${vetId}/reviews`));
  return items;
}

export async function getRating(vet: TestAccount) {
  const { ratingAvg, ratingCount } = await getSuccessBody(vet.get(`/vets/${vet.id}`));
  return { ratingAvg, ratingCount };
}

/** Creates an owner who has a completed booking with `existingVet`, or with a new vet. */
export async function setUpCompletedBooking(server: TestServer, existingVet?: TestAccount) {
  const vet = existingVet ?? (await createBookableVet(server));
  const owner = await createOwnerWithPet(server);
  return { vet, owner, booking: await createCompletedBooking(server, owner, vet) };
}

/** Each booking moves the clock, so they are created one after another. */
export async function setUpCompletedBookings(server: TestServer, bookingCount: number) {
  const vet = await createBookableVet(server);
  const ownerBookings = [];
  for (let index = 0; index < bookingCount; index++) {
    ownerBookings.push(await setUpCompletedBooking(server, vet));
  }
  return { vet, ownerBookings };
}

export async function setUpReview(server: TestServer, fields: object = {}, existingVet?: TestAccount) {
  const { vet, owner, booking } = await setUpCompletedBooking(server, existingVet);
  return { vet, owner, booking, review: await getSuccessBody(postReview(owner, booking.id, fields)) };
}
