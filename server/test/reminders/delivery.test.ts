import { expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { listNotifications } from '../support/notifications.js';
import {
  createTestReminder,
  insertDailyReminders,
  listReminders,
  REMINDER_DUE_AT,
  runJobsAt,
} from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

it('sends nothing before dueAt', async () => {
  await createTestReminder(await createTestOwner(server));

  await runJobsAt(server, '2027-04-06T05:59:59Z');

  expect(server.pushSender.messages).toEqual([]);
});

it('sends a reminder that does not repeat once', async () => {
  const owner = await createTestOwner(server);
  const { id, title } = await createTestReminder(owner);

  await runJobsAt(server, REMINDER_DUE_AT);
  await runJobsAt(server, '2027-04-07T06:00:00Z');

  expect(server.pushSender.messages).toMatchObject([
    { accountId: owner.id, title, data: { kind: 'reminder_due', subjectId: id } },
  ]);
});

it.each([
  ['none', REMINDER_DUE_AT],
  ['daily', '2027-04-07T06:00:00.000Z'],
  ['weekly', '2027-04-13T06:00:00.000Z'],
  ['monthly', '2027-05-06T06:00:00.000Z'],
  ['yearly', '2028-04-06T06:00:00.000Z'],
])('with repeat %s, keeps the sent occurrence due and sets dueAt to %s', async (repeat, dueAt) => {
  const owner = await createTestOwner(server);
  await createTestReminder(owner, { repeat });

  await runJobsAt(server, REMINDER_DUE_AT);

  expect(await listReminders(owner)).toMatchObject([
    { status: 'active', occurrenceAt: REMINDER_DUE_AT, lastSentAt: REMINDER_DUE_AT, dueAt },
  ]);
});

it('sends one notification for the occurrences missed during downtime', async () => {
  const owner = await createTestOwner(server);
  server.clock.setTime('2027-04-05T05:00:00Z');
  await createTestReminder(owner, { dueAt: '2027-04-05T06:00:00Z', repeat: 'daily' });

  await runJobsAt(server, '2027-04-08T08:30:00Z');
  await runJobsAt(server, '2027-04-08T08:31:00Z');

  expect(server.pushSender.messages).toHaveLength(1);
  expect(await listReminders(owner)).toMatchObject([{ dueAt: '2027-04-09T06:00:00.000Z' }]);
});

it('sends a moved reminder only at its new time', async () => {
  const owner = await createTestOwner(server);
  const { id } = await createTestReminder(owner);
  await owner.patch(`/reminders/${id}`, { dueAt: '2027-04-06T08:00:00Z' });

  await runJobsAt(server, REMINDER_DUE_AT);
  await runJobsAt(server, '2027-04-06T08:00:00Z');

  expect(server.pushSender.messages).toHaveLength(1);
  expect(await listNotifications(owner)).toMatchObject([{ createdAt: '2027-04-06T08:00:00.000Z' }]);
});

it("keeps only a repeating reminder's latest notification in the inbox", async () => {
  const owner = await createTestOwner(server);
  await createTestReminder(owner, { repeat: 'daily' });

  await runJobsAt(server, REMINDER_DUE_AT);
  await runJobsAt(server, '2027-04-07T06:00:00Z');

  expect(await listNotifications(owner)).toMatchObject([{ createdAt: '2027-04-07T06:00:00.000Z' }]);
});

it('sends a reminder on the next run when the sender fails', async () => {
  await createTestReminder(await createTestOwner(server));
  server.pushSender.isFailing = true;
  await runJobsAt(server, REMINDER_DUE_AT);
  server.pushSender.isFailing = false;

  await server.runJobs();

  expect(server.pushSender.messages).toHaveLength(1);
});

it('sends each occurrence once when two runs share several batches', async () => {
  const owner = await createTestOwner(server);
  await insertDailyReminders(server, owner.id, 1200);
  server.clock.setTime(REMINDER_DUE_AT);

  await Promise.all([server.runJobs(), server.runJobs()]);

  const subjectIds = server.pushSender.messages.map((message) => message.data.subjectId);
  expect(subjectIds).toHaveLength(1200);
  expect(new Set(subjectIds).size).toBe(1200);
});
