import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import {
  listReviews,
  postReview,
  setUpCompletedBooking,
  setUpCompletedBookings,
  setUpReview,
} from '../support/reviews.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet } from '../support/vets.js';

const server = await useTestServer();

describe('GET /vets/{id}/reviews', () => {
  it('lists the newest review first', async () => {
    const { vet } = await setUpReview(server, { comment: 'First' });
    await setUpReview(server, { comment: 'Second' }, vet);

    expect(await listReviews(vet, vet.id)).toMatchObject([{ comment: 'Second' }, { comment: 'First' }]);
  });

  it('continues on a second page after 20 reviews of the same instant', async () => {
    const { vet, ownerBookings } = await setUpCompletedBookings(server, 21);
    const responses = await Promise.all(
      ownerBookings.map(({ owner, booking }) => postReview(owner, booking.id)),
    );
    const [lowestReviewId] = responses.map(({ body }): string => body.id).toSorted();
    const { nextCursor } = await getSuccessBody(vet.get(`/vets/${vet.id}/reviews`));

    const response = await vet.get(`/vets/${vet.id}/reviews?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ id: lowestReviewId }], nextCursor: null });
  });

  it("gives only the author's first name", async () => {
    const { vet, owner } = await setUpReview(server);

    const reviews = await listReviews(await createTestOwner(server), vet.id);

    expect(reviews).toMatchObject([{ authorName: 'Maya', isOwn: false }]);
    expect(JSON.stringify(reviews)).not.toMatch(new RegExp(`Rossi|${owner.id}`));
  });

  it("keeps a deleted owner's review as Former user", async () => {
    const { vet, owner } = await setUpReview(server);

    await getSuccessBody(owner.delete('/me'));

    expect(await listReviews(vet, vet.id)).toMatchObject([
      { authorName: 'Former user', isAuthorDeleted: true },
    ]);
  });

  it('returns 404 for a vet whose profile the caller cannot open', async () => {
    const vet = await createPendingVet(server);
    const owner = await createTestOwner(server);

    const response = await owner.get(`/vets/${vet.id}/reviews`);

    expect(response.status).toBe(404);
  });
});

describe('GET /vets/{id}/review-summary', () => {
  it('counts the reviews of each star value', async () => {
    const { vet } = await setUpReview(server, { stars: 5 });
    await setUpReview(server, { stars: 2 }, vet);

    const response = await vet.get(`/vets/${vet.id}/review-summary`);

    expect(response.body.distribution).toEqual([
      { stars: 5, count: 1 },
      { stars: 4, count: 0 },
      { stars: 3, count: 0 },
      { stars: 2, count: 1 },
      { stars: 1, count: 0 },
    ]);
  });

  it("names the caller's completed booking that has no review", async () => {
    const { vet, owner, booking } = await setUpCompletedBooking(server);

    const response = await owner.get(`/vets/${vet.id}/review-summary`);

    expect(response.body.unreviewedBookingId).toBe(booking.id);
  });

  it('names no booking once it has a review', async () => {
    const { vet, owner } = await setUpReview(server);

    const response = await owner.get(`/vets/${vet.id}/review-summary`);

    expect(response.body.unreviewedBookingId).toBeNull();
  });
});
