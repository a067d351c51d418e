import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_ACTIVE_REMINDER_COUNT } from '../../src/modules/reminders/reminders.service.js';
import { createTestOwner } from '../support/accounts.js';
import { listNotifications } from '../support/notifications.js';
import { createOwnerWithPet } from '../support/pets.js';
import {
  createTestReminder,
  insertDailyReminders,
  listReminders,
  REMINDER_DUE_AT,
  REMINDER_FIELDS,
  runJobsAt,
} from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

describe('POST /reminders', () => {
  it('creates an active reminder for a pet', async () => {
    const owner = await createOwnerWithPet(server, { name: 'Miso' });

    const response = await owner.post('/reminders', { ...REMINDER_FIELDS, petId: owner.pet.id });

    expect(response).toMatchObject({
      status: 201,
      body: {
        ...REMINDER_FIELDS,
        petName: 'Miso',
        status: 'active',
        timeZone: 'Europe/Berlin',
        lastSentAt: null,
      },
    });
  });

  it("collapses the title's whitespace", async () => {
    const reminder = await createTestReminder(await createTestOwner(server), { title: ' Ear   drops ' });

    expect(reminder.title).toBe('Ear drops');
  });

  it('stores one reminder when a request with an id is repeated', async () => {
    const owner = await createTestOwner(server);
    const id = randomUUID();

    await Promise.all([createTestReminder(owner, { id }), createTestReminder(owner, { id })]);

    expect(await listReminders(owner)).toMatchObject([{ id }]);
  });

  it("returns 404 for another owner's pet", async () => {
    const owner = await createTestOwner(server);
    const { pet } = await createOwnerWithPet(server);

    expect((await owner.post('/reminders', { ...REMINDER_FIELDS, petId: pet.id })).status).toBe(404);
  });

  it.each([
    ['title', ' '],
    ['dueAt', 'tomorrow'],
    ['repeat', 'hourly'],
    ['timeZone', '+03:00'],
  ])('returns 400 naming %s when it is "%s"', async (field, value) => {
    const owner = await createTestOwner(server);

    const response = await owner.post('/reminders', { ...REMINDER_FIELDS, [field]: value });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: expect.any(String) } } });
  });

  it('returns 409 reminder_limit_reached at the limit of active reminders', async () => {
    const owner = await createTestOwner(server);
    await insertDailyReminders(server, owner.id, MAX_ACTIVE_REMINDER_COUNT);

    const response = await owner.post('/reminders', REMINDER_FIELDS);

    expect(response).toMatchObject({ status: 409, body: { code: 'reminder_limit_reached' } });
  });
});

describe('GET /reminders', () => {
  it("lists the caller's reminders, earliest first", async () => {
    const owner = await createTestOwner(server);
    await createTestReminder(owner, { title: 'Later', dueAt: '2027-05-01T08:00:00Z' });
    await createTestReminder(owner, { title: 'Earlier' });
    await createTestReminder(await createTestOwner(server));

    expect(await listReminders(owner)).toMatchObject([{ title: 'Earlier' }, { title: 'Later' }]);
  });
});

describe('PATCH /reminders/{id}', () => {
  it('keeps the first date of a monthly reminder when only the title changes', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner, { dueAt: '2027-03-31T07:00:00Z', repeat: 'monthly' });
    await runJobsAt(server, '2027-04-30T07:00:00Z');

    const response = await owner.patch(`/reminders/${id}`, { title: 'Worming', repeat: 'monthly' });

    expect(response.body).toMatchObject({ title: 'Worming', dueAt: '2027-05-31T07:00:00.000Z' });
  });

  it('repeats a sent reminder from its occurrence when repeat changes', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner);
    await runJobsAt(server, REMINDER_DUE_AT);

    const response = await owner.patch(`/reminders/${id}`, { repeat: 'weekly' });

    expect(response.body).toMatchObject({ occurrenceAt: REMINDER_DUE_AT, dueAt: '2027-04-13T06:00:00.000Z' });
  });

  it('moves a done reminder to its next occurrence when it starts to repeat', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner);
    await owner.post(`/reminders/${id}/complete`, { occurrenceAt: REMINDER_DUE_AT });

    const response = await owner.patch(`/reminders/${id}`, { repeat: 'weekly' });

    expect(response.body).toMatchObject({ status: 'active', occurrenceAt: '2027-04-13T06:00:00.000Z' });
  });

  it("returns 404 for another owner's reminder", async () => {
    const { id } = await createTestReminder(await createTestOwner(server));
    const otherOwner = await createTestOwner(server);

    expect((await otherOwner.patch(`/reminders/${id}`, { title: 'Worming' })).status).toBe(404);
  });
});

describe('DELETE /reminders/{id}', () => {
  it('removes the reminder and its notification', async () => {
    const owner = await createTestOwner(server);
    const { id } = await createTestReminder(owner);
    await runJobsAt(server, REMINDER_DUE_AT);

    await owner.delete(`/reminders/${id}`);

    expect(await listReminders(owner)).toEqual([]);
    expect(await listNotifications(owner)).toEqual([]);
  });
});

describe('/reminders/time-zones', () => {
  it("keeps a reminder's zone when the account's zone changes", async () => {
    const owner = await createTestOwner(server);
    await createTestReminder(owner);

    await owner.patch('/me', { timeZone: 'America/New_York' });

    expect((await owner.get('/reminders/time-zones')).body).toEqual({ timeZones: ['Europe/Berlin'] });
  });

  it('moves a reminder to the same local time in the new zone', async () => {
    const owner = await createTestOwner(server);
    await createTestReminder(owner, { repeat: 'daily' });

    await owner.put('/reminders/time-zones', { timeZone: 'America/New_York' });

    expect(await listReminders(owner)).toMatchObject([
      { timeZone: 'America/New_York', dueAt: '2027-04-06T12:00:00.000Z' },
    ]);
  });
});
