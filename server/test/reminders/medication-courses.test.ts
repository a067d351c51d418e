import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { addTestPrescription, PRESCRIPTION_FIELDS } from '../support/health-records.js';
import { listNotifications } from '../support/notifications.js';
import { createOwnerWithPet } from '../support/pets.js';
import { listReminders, listScheduledNotifications, runJobsAt } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

const COURSE_FIELDS = {
  ...PRESCRIPTION_FIELDS,
  startOn: '2027-04-05',
  endOn: '2027-04-11',
  doseTimes: ['08:00', '20:00'],
};
const FIRST_DOSE_AT = '2027-04-05T06:00:00.000Z';
const SECOND_DOSE_AT = '2027-04-05T18:00:00.000Z';

/** By default, the course is entered on 1 April, before it starts. */
async function createCourse(createdAt = '2027-04-01T10:00:00Z') {
  server.clock.setTime(createdAt);
  const owner = await createOwnerWithPet(server, { name: 'Biscuit' });
  const { id } = await addTestPrescription(owner, owner.pet.id, COURSE_FIELDS);
  const dosesPath = `/prescriptions/${id}/doses`;
  return {
    id,
    owner,
    listDoses: async () => (await getSuccessBody(owner.get(dosesPath))).doses,
    recordDose: (dueAt: string, outcome: string | null) => owner.put(dosesPath, { dueAt, outcome }),
    updateFields: (changes: object) =>
      getSuccessBody(
        owner.put(`/pets/${owner.pet.id}/prescriptions/${id}`, { ...COURSE_FIELDS, ...changes }),
      ),
  };
}

describe('the schedule', () => {
  it('has a dose at each time from the start date to the end date', async () => {
    const course = await createCourse();

    const doses = await course.listDoses();

    expect(doses).toHaveLength(14);
    expect(doses.at(0)).toEqual({ dueAt: FIRST_DOSE_AT, status: 'upcoming' });
    expect(doses.at(-1)).toEqual({ dueAt: '2027-04-11T18:00:00.000Z', status: 'upcoming' });
  });

  it('gives the phone one notification for each dose', async () => {
    const { owner } = await createCourse();

    expect(await listScheduledNotifications(owner)).toHaveLength(14);
  });

  it("starts with today's first dose when the course is entered late", async () => {
    const course = await createCourse('2027-04-08T10:00:00Z');

    expect((await course.listDoses())[0].dueAt).toBe('2027-04-08T06:00:00.000Z');
  });

  it('is absent from the list of reminders', async () => {
    const { owner } = await createCourse();

    expect(await listReminders(owner)).toEqual([]);
  });

  it.each([
    ['2027-04-05T05:59:00Z', 'upcoming'],
    ['2027-04-05T10:00:00Z', 'due'],
    ['2027-04-05T10:01:00Z', 'missed'],
  ])("at %s, lists today's 06:00Z dose as %s", async (time, status) => {
    const { owner } = await createCourse();
    server.clock.setTime(time);

    const response = await owner.get('/doses/today');

    expect(response.body.items).toMatchObject([
      { petName: 'Biscuit', doses: [{ dueAt: FIRST_DOSE_AT, status }, { dueAt: SECOND_DOSE_AT }] },
    ]);
  });

  it('keeps past doses and applies changed dose times from now', async () => {
    const course = await createCourse();
    server.clock.setTime('2027-04-05T12:00:00Z');

    await course.updateFields({ endOn: '2027-04-06', doseTimes: ['09:00'] });

    expect(await course.listDoses()).toEqual([
      { dueAt: FIRST_DOSE_AT, status: 'missed' },
      { dueAt: '2027-04-06T07:00:00.000Z', status: 'upcoming' },
    ]);
  });

  it('does not repeat a given dose whose time is changed to later that day', async () => {
    const course = await createCourse(FIRST_DOSE_AT);
    await course.recordDose(FIRST_DOSE_AT, 'given');

    await course.updateFields({ doseTimes: ['09:00', '21:00'] });

    expect((await course.listDoses()).slice(0, 3)).toEqual([
      { dueAt: FIRST_DOSE_AT, status: 'given' },
      { dueAt: '2027-04-05T19:00:00.000Z', status: 'upcoming' },
      { dueAt: '2027-04-06T07:00:00.000Z', status: 'upcoming' },
    ]);
  });

  it('keeps the log when every dose time is removed', async () => {
    const course = await createCourse(FIRST_DOSE_AT);
    await course.recordDose(FIRST_DOSE_AT, 'given');

    await course.updateFields({ doseTimes: [] });

    expect(await course.listDoses()).toEqual([{ dueAt: FIRST_DOSE_AT, status: 'given' }]);
  });

  it('lists the old doses months after an endless course lost its dose times', async () => {
    const course = await createCourse(FIRST_DOSE_AT);
    await course.recordDose(FIRST_DOSE_AT, 'given');
    await course.updateFields({ endOn: null, doseTimes: [] });

    server.clock.setTime('2027-06-20T06:00:00Z');

    expect(await course.listDoses()).toEqual([{ dueAt: FIRST_DOSE_AT, status: 'given' }]);
  });

  it('does not repeat a given dose after a change of time zone', async () => {
    const course = await createCourse(FIRST_DOSE_AT);
    await course.recordDose(FIRST_DOSE_AT, 'given');

    await course.owner.put('/reminders/time-zones', { timeZone: 'America/New_York' });

    expect((await course.listDoses()).slice(0, 2)).toEqual([
      { dueAt: FIRST_DOSE_AT, status: 'given' },
      { dueAt: '2027-04-06T00:00:00.000Z', status: 'upcoming' },
    ]);
  });
});

describe('PUT /prescriptions/{id}/doses', () => {
  it.each(['given', 'skipped'])('records a missed dose as %s', async (outcome) => {
    const course = await createCourse();
    server.clock.setTime('2027-04-07T12:00:00Z');

    await course.recordDose(FIRST_DOSE_AT, outcome);

    expect(await course.listDoses()).toContainEqual({ dueAt: FIRST_DOSE_AT, status: outcome });
  });

  it("returns 400 for a later day's dose", async () => {
    const course = await createCourse();

    expect((await course.recordDose(FIRST_DOSE_AT, 'given')).status).toBe(400);
  });

  it('returns 404 for an instant that has no dose', async () => {
    const course = await createCourse(FIRST_DOSE_AT);

    expect((await course.recordDose('2027-04-05T07:00:00Z', 'given')).status).toBe(404);
  });

  it("returns 404 for another owner's course", async () => {
    const { id } = await createCourse(FIRST_DOSE_AT);
    const otherOwner = await createTestOwner(server);

    const response = await otherOwner.put(`/prescriptions/${id}/doses`, {
      dueAt: FIRST_DOSE_AT,
      outcome: 'given',
    });

    expect(response.status).toBe(404);
  });
});

describe('notifications', () => {
  it('pushes a dose at its time, with the prescription as the subject', async () => {
    const { id } = await createCourse();

    await runJobsAt(server, FIRST_DOSE_AT);

    expect(server.pushSender.messages).toMatchObject([
      { title: 'Meloxicam, 1.5 ml', data: { kind: 'dose_due', subjectId: id } },
    ]);
  });

  it('pushes once for the doses missed during downtime', async () => {
    await createCourse();

    await runJobsAt(server, '2027-04-08T08:30:00Z');

    expect(server.pushSender.messages).toHaveLength(1);
  });

  it('does not push a dose that was given early, also after the prescription is edited', async () => {
    const course = await createCourse(FIRST_DOSE_AT);
    await course.recordDose(SECOND_DOSE_AT, 'given');
    await course.updateFields({ dose: '2 ml' });

    await runJobsAt(server, SECOND_DOSE_AT);

    expect(server.pushSender.messages).toEqual([]);
  });

  it('does not push a given dose again at its changed time', async () => {
    const course = await createCourse(FIRST_DOSE_AT);
    await course.recordDose(FIRST_DOSE_AT, 'given');
    await course.updateFields({ doseTimes: ['09:00', '20:00'] });

    await runJobsAt(server, '2027-04-05T07:00:00Z');

    expect(server.pushSender.messages).toEqual([]);
  });

  it("removes a dose that was given early from the phone's schedule", async () => {
    const course = await createCourse(FIRST_DOSE_AT);

    await course.recordDose(SECOND_DOSE_AT, 'given');

    expect((await listScheduledNotifications(course.owner))[0].fireAt).toBe('2027-04-06T06:00:00.000Z');
  });

  it('pushes a dose whose early outcome was cleared', async () => {
    const course = await createCourse(FIRST_DOSE_AT);
    await course.recordDose(SECOND_DOSE_AT, 'given');
    await course.recordDose(SECOND_DOSE_AT, null);

    await runJobsAt(server, SECOND_DOSE_AT);

    expect(server.pushSender.messages).toHaveLength(1);
  });

  it("removes a recorded dose's notification from the inbox", async () => {
    const course = await createCourse();
    await runJobsAt(server, FIRST_DOSE_AT);

    await course.recordDose(FIRST_DOSE_AT, 'given');

    expect(await listNotifications(course.owner)).toEqual([]);
  });
});
