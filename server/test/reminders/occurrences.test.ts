import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { listNotifications } from '../support/notifications.js';
import { createTestReminder, REMINDER_DUE_AT, runJobsAt } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

const FIRST_OCCURRENCE = { occurrenceAt: REMINDER_DUE_AT };

describe('POST /reminders/{id}/complete', () => {
  it('marks a reminder that does not repeat as done', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner);

    const response = await owner.post(`/reminders/${id}/complete`, FIRST_OCCURRENCE);

    expect(response.body.status).toBe('done');
  });

  it('completes one occurrence of a repeating reminder, also when the request is repeated', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner, { repeat: 'daily' });
    await owner.post(`/reminders/${id}/complete`, FIRST_OCCURRENCE);

    const response = await owner.post(`/reminders/${id}/complete`, FIRST_OCCURRENCE);

    expect(response.body).toMatchObject({ status: 'active', occurrenceAt: '2027-04-07T06:00:00.000Z' });
  });

  it('prevents the notification of an occurrence that is completed early', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner, { repeat: 'daily' });

    await owner.post(`/reminders/${id}/complete`, FIRST_OCCURRENCE);
    await runJobsAt(server, REMINDER_DUE_AT);

    expect(server.pushSender.messages).toEqual([]);
  });

  it("removes the occurrence's notification from the inbox", async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner);
    await runJobsAt(server, REMINDER_DUE_AT);

    await owner.post(`/reminders/${id}/complete`, FIRST_OCCURRENCE);

    expect(await listNotifications(owner)).toEqual([]);
  });
});

describe('POST /reminders/{id}/reopen', () => {
  it.each(['none', 'monthly'])('restores a completed reminder with repeat %s', async (repeat) => {
    const owner = await createTestOwner(server);
    const reminder = await createTestReminder(owner, { repeat });
    await owner.post(`/reminders/${reminder.id}/complete`, FIRST_OCCURRENCE);

    const response = await owner.post(`/reminders/${reminder.id}/reopen`, FIRST_OCCURRENCE);

    expect(response.body).toEqual(reminder);
  });

  it('does not send a sent occurrence again', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner, { repeat: 'daily' });
    await runJobsAt(server, REMINDER_DUE_AT);
    await owner.post(`/reminders/${id}/complete`, FIRST_OCCURRENCE);

    await owner.post(`/reminders/${id}/reopen`, FIRST_OCCURRENCE);
    await server.runJobs();

    expect(server.pushSender.messages).toHaveLength(1);
  });

  it('changes nothing for an instant before the first occurrence', async () => {
    const owner = await createTestOwner(server);
    const reminder = await createTestReminder(owner, { repeat: 'daily' });

    const response = await owner.post(`/reminders/${reminder.id}/reopen`, {
      occurrenceAt: '2027-04-05T06:00:00Z',
    });

    expect(response.body).toEqual(reminder);
  });
});
