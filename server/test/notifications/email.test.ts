import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/platform/clock.js';
import { createTestOwner } from '../support/accounts.js';
import { createTestNotification } from '../support/notifications.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

function runJobsAfterMinutes(minuteCount: number) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  return server.runJobs();
}

it.each(['booking_accepted', 'answer_new', 'vet_verified'] as const)(
  'emails a %s notification that is unread after 5 minutes',
  async (kind) => {
    const owner = await createTestOwner(server);
    const { id, title, body } = await createTestNotification(server, owner.id, { kind });

    await runJobsAfterMinutes(5);

    expect(server.mailer.mails).toEqual([
      { id, to: owner.email, subject: title, text: expect.stringContaining(body) },
    ]);
  },
);

it('emails markup, SQL, emoji and Arabic unchanged, as plain text', async () => {
  const owner = await createTestOwner(server);
  const body = "<b>'; -- 100% 🐶 مرحبا";
  await createTestNotification(server, owner.id, { body });

  await runJobsAfterMinutes(5);

  expect(server.mailer.mails).toMatchObject([{ text: expect.stringContaining(body) }]);
});

it('sends no email in the first 5 minutes', async () => {
  const owner = await createTestOwner(server);
  await createTestNotification(server, owner.id);

  await runJobsAfterMinutes(4);

  expect(server.mailer.mails).toEqual([]);
});

it('sends no email for a notification that was read', async () => {
  const owner = await createTestOwner(server);
  const { subjectId } = await createTestNotification(server, owner.id);
  await owner.post('/notifications/read', { subjectId });

  await runJobsAfterMinutes(5);

  expect(server.mailer.mails).toEqual([]);
});

it('sends no email when emailEnabled is false', async () => {
  const owner = await createTestOwner(server);
  await createTestNotification(server, owner.id);
  await owner.patch('/me', { emailEnabled: false });

  await runJobsAfterMinutes(5);

  expect(server.mailer.mails).toEqual([]);
});

it('sends no email for a booking reminder, which the phone schedules itself', async () => {
  const owner = await createTestOwner(server);
  await createTestNotification(server, owner.id, { kind: 'booking_reminder' });

  await runJobsAfterMinutes(5);

  expect(server.mailer.mails).toEqual([]);
});

it('sends a failed email once after the mailer recovers', async () => {
  const owner = await createTestOwner(server);
  await createTestNotification(server, owner.id);
  server.mailer.isFailing = true;
  await runJobsAfterMinutes(5);
  server.mailer.isFailing = false;

  await runJobsAfterMinutes(1);
  await runJobsAfterMinutes(1);

  expect(server.mailer.mails).toHaveLength(1);
});
