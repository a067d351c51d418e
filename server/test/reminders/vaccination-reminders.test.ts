import { expect, it } from 'vitest';
import { addTestVaccination } from '../support/health-records.js';
import { listNotifications } from '../support/notifications.js';
import { createOwnerWithPet } from '../support/pets.js';
import { listReminders, runJobsAt } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

const TOMORROW_9_AM = '2027-04-06T07:00:00.000Z';

async function createOwnerWithSentReminder() {
  const owner = await createOwnerWithPet(server, { name: 'Miso' });
  await addTestVaccination(owner, owner.pet.id, { nextDueOn: '2027-04-06', reminderRepeat: 'yearly' });
  await runJobsAt(server, TOMORROW_9_AM);
  return owner;
}

it('pushes at 09:00 local time on the due date and moves to the next year', async () => {
  const owner = await createOwnerWithSentReminder();

  expect(server.pushSender.messages).toMatchObject([
    { title: 'Rabies booster', body: "Miso's vaccination is due." },
  ]);
  expect(await listReminders(owner)).toMatchObject([{ dueAt: '2028-04-06T07:00:00.000Z' }]);
});

it('removes the notification when a newer dose supersedes the vaccination', async () => {
  const owner = await createOwnerWithSentReminder();

  await addTestVaccination(owner, owner.pet.id, { givenOn: '2027-04-06' });

  expect(await listNotifications(owner)).toEqual([]);
});

it('removes the notification when the pet is deleted', async () => {
  const owner = await createOwnerWithSentReminder();

  await owner.delete(`/pets/${owner.pet.id}`);

  expect(await listNotifications(owner)).toEqual([]);
});

it('returns 400 when the reminder is detached from the vaccinated pet', async () => {
  const owner = await createOwnerWithSentReminder();
  const [{ id }] = await listReminders(owner);

  expect((await owner.patch(`/reminders/${id}`, { petId: null })).status).toBe(400);
});
