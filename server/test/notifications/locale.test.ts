import { expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import {
  listBookingNotifications,
  setUpAcceptedBooking,
  setUpRequestedBooking,
  transitionBooking,
} from '../support/bookings.js';
import { listScheduledNotifications } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

it("formats a booking's time in the recipient's locale", async () => {
  const { vet, owner, booking } = await setUpRequestedBooking(server);
  await owner.patch('/me', { locale: 'en-US' });

  await transitionBooking(vet, booking.id, 'accepted');

  expect(await listBookingNotifications(owner)).toMatchObject([
    { body: 'Dr Amara Okafor will see Biscuit on Tue, Apr 6, 10:00 AM.' },
  ]);
});

it("formats a scheduled visit reminder in the owner's locale", async () => {
  const { owner } = await setUpAcceptedBooking(server);
  await owner.patch('/me', { locale: 'en-US' });

  const [reminder] = await listScheduledNotifications(owner);

  expect(reminder.body).toBe('Tue, Apr 6, 10:00 AM with Dr Amara Okafor.');
});

it.each(['', 'en_US'])('returns 400 naming locale for %j', async (locale) => {
  const owner = await createTestOwner(server);

  const response = await owner.patch('/me', { locale });

  expect(response).toMatchObject({ status: 400, body: { fieldErrors: { locale: expect.any(String) } } });
});
