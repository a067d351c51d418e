import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { getBooking, setUpAcceptedBooking } from '../support/bookings.js';
import { listNotifications } from '../support/notifications.js';
import {
  getRating,
  postReview,
  setUpCompletedBooking,
  setUpCompletedBookings,
  setUpReview,
} from '../support/reviews.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

describe('POST /bookings/{id}/review', () => {
  it('gives 4.5 (2) for ratings of 5 and 4', async () => {
    const { vet } = await setUpReview(server, { stars: 5 });

    await setUpReview(server, { stars: 4 }, vet);

    expect(await getRating(vet)).toEqual({ ratingAvg: 4.5, ratingCount: 2 });
  });

  it('gives 4.4 (20) for 20 concurrent reviews with 87 stars in total', async () => {
    const { vet, ownerBookings } = await setUpCompletedBookings(server, 20);
    const stars = [...Array(7).fill(5), ...Array(13).fill(4)];

    await Promise.all(
      ownerBookings.map(({ owner, booking }, index) =>
        postReview(owner, booking.id, { stars: stars[index] }),
      ),
    );

    expect(await getRating(vet)).toEqual({ ratingAvg: 4.4, ratingCount: 20 });
  });

  it('returns 409 review_exists for a second review of a booking', async () => {
    const { owner, booking } = await setUpReview(server);

    const response = await postReview(owner, booking.id, { stars: 1 });

    expect(response).toMatchObject({ status: 409, body: { code: 'review_exists' } });
  });

  it('returns the stored review for a repeated id', async () => {
    const { owner, booking, review } = await setUpReview(server, { id: randomUUID() });

    const response = await postReview(owner, booking.id, { id: review.id });

    expect(response).toMatchObject({ status: 201, body: review });
  });

  it("returns 409 id_conflict for the id of another booking's review", async () => {
    const { review } = await setUpReview(server);
    const { owner, booking } = await setUpCompletedBooking(server);

    const response = await postReview(owner, booking.id, { id: review.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('marks the booking as reviewed', async () => {
    const { owner, booking } = await setUpReview(server, { stars: 4 });

    expect(await getBooking(owner, booking.id)).toMatchObject({
      reviewStars: 4,
      permissions: { canReview: false },
    });
  });

  it('returns 409 booking_not_completed for an accepted booking', async () => {
    const { owner, booking } = await setUpAcceptedBooking(server);

    const response = await postReview(owner, booking.id);

    expect(response).toMatchObject({ status: 409, body: { code: 'booking_not_completed' } });
  });

  it("returns 404 for another owner's booking", async () => {
    const { booking } = await setUpCompletedBooking(server);

    const response = await postReview(await createTestOwner(server), booking.id);

    expect(response.status).toBe(404);
  });

  it.each([
    { description: '0 stars', field: 'stars', value: 0 },
    { description: '6 stars', field: 'stars', value: 6 },
    { description: '4.5 stars', field: 'stars', value: 4.5 },
    { description: '501 characters', field: 'comment', value: 'x'.repeat(501) },
  ])('returns 400 naming $field for $description', async ({ field, value }) => {
    const owner = await createTestOwner(server);

    const response = await postReview(owner, randomUUID(), { [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty(field);
  });

  it('notifies the vet', async () => {
    const { vet } = await setUpReview(server, { stars: 4 });

    const [notification] = await listNotifications(vet);

    expect(notification).toMatchObject({ kind: 'review_new', body: 'Maya rated their visit 4 out of 5.' });
  });
});
