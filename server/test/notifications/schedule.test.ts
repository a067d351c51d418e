import { expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import {
  createTestReminder,
  listScheduledNotifications,
  REMINDER_DUE_AT,
  runJobsAt,
} from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

it('lists an occurrence with the id and text that the server later pushes', async () => {
  const owner = await createTestOwner(server);
  await createTestReminder(owner);
  const [{ id, kind, subjectId, title, body }] = await listScheduledNotifications(owner);

  await runJobsAt(server, REMINDER_DUE_AT);

  expect(server.pushSender.messages).toMatchObject([{ title, body, data: { id, kind, subjectId } }]);
});

it('includes a distant reminder among 60 occurrences', async () => {
  const owner = await createTestOwner(server);
  await createTestReminder(owner, { repeat: 'daily' });
  const distantReminder = await createTestReminder(owner, { dueAt: '2028-01-10T08:00:00Z' });

  const schedule = await listScheduledNotifications(owner);

  expect(schedule).toHaveLength(60);
  expect(schedule).toContainEqual(expect.objectContaining({ subjectId: distantReminder.id }));
});

it('omits an occurrence whose time has passed', async () => {
  const owner = await createTestOwner(server);
  await createTestReminder(owner);
  server.clock.setTime(REMINDER_DUE_AT);

  expect(await listScheduledNotifications(owner)).toEqual([]);
});

it('is empty when pushEnabled is false', async () => {
  const owner = await createTestOwner(server);
  await createTestReminder(owner);
  await owner.patch('/me', { pushEnabled: false });

  expect(await listScheduledNotifications(owner)).toEqual([]);
});
