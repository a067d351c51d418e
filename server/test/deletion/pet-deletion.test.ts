import { expect, it } from 'vitest';
import { createBookableVet } from '../support/availability.js';
import {
  createAcceptedBooking,
  createCompletedBooking,
  createRequestedBooking,
  getBooking,
} from '../support/bookings.js';
import { addTestPrescription, addTestVaccination } from '../support/health-records.js';
import { listStoredFiles, uploadTestImage } from '../support/images.js';
import { addTestPhoto, createOwnerWithPet } from '../support/pets.js';
import { listScheduledNotifications } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

it('deletes the pet with its gallery and prescription photos', async () => {
  const owner = await createOwnerWithPet(server);
  await addTestPhoto(owner, owner.pet.id);
  await addTestPrescription(owner, owner.pet.id, { photoPath: await uploadTestImage(owner, 'prescription') });

  await owner.delete(`/pets/${owner.pet.id}`);

  expect((await owner.get('/pets')).body.items).toEqual([]);
  expect(listStoredFiles(server)).toEqual([]);
});

it("ends the pet's vaccination and dose reminders", async () => {
  const owner = await createOwnerWithPet(server);
  await addTestVaccination(owner, owner.pet.id, { nextDueOn: '2027-04-06', reminderRepeat: 'yearly' });
  await addTestPrescription(owner, owner.pet.id, { doseTimes: ['20:00'] });

  await owner.delete(`/pets/${owner.pet.id}`);

  expect(await listScheduledNotifications(owner)).toEqual([]);
});

it.each([
  ['requested', createRequestedBooking],
  ['accepted', createAcceptedBooking],
])('returns 409 pet_has_upcoming_booking while a booking is %s', async (_status, createBooking) => {
  const owner = await createOwnerWithPet(server);
  await createBooking(owner, await createBookableVet(server));

  const response = await owner.delete(`/pets/${owner.pet.id}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'pet_has_upcoming_booking' } });
});

it('deletes a pet whose request has expired', async () => {
  const owner = await createOwnerWithPet(server);
  const booking = await createRequestedBooking(owner, await createBookableVet(server));
  server.clock.setTime(booking.expiresAt);

  expect((await owner.delete(`/pets/${owner.pet.id}`)).status).toBe(204);
});

it('keeps a past booking with a null petId', async () => {
  const owner = await createOwnerWithPet(server);
  const booking = await createCompletedBooking(server, owner, await createBookableVet(server));

  await owner.delete(`/pets/${owner.pet.id}`);

  expect(await getBooking(owner, booking.id)).toMatchObject({ status: 'completed', petId: null });
});
