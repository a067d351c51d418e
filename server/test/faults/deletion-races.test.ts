import { Logger } from '@nestjs/common';
import { describe, expect, it, vi } from 'vitest';
import { ImageStorage } from '../../src/modules/images/image-storage.js';
import { NotificationDispatcher } from '../../src/modules/notifications/notification-dispatcher.js';
import { createTestOwner } from '../support/accounts.js';
import { createBookableVet } from '../support/availability.js';
import {
  createAcceptedBooking,
  createCompletedBooking,
  requestBooking,
  setUpRequestedBooking,
  transitionBooking,
  TUESDAY_3_PM,
} from '../support/bookings.js';
import { createTestAnswer, createTestQuestion, postAnswer } from '../support/consultations.js';
import { lockTable, waitForBlockedQueries } from '../support/database-activity.js';
import { addTestPrescription } from '../support/health-records.js';
import { createTestImage, listStoredFiles, uploadTestImage } from '../support/images.js';
import { createOwnerWithPet } from '../support/pets.js';
import { REMINDER_DUE_AT, runJobsAt } from '../support/reminders.js';
import { postReview } from '../support/reviews.js';
import { useTestServer } from '../support/use-test-server.js';
import { postSummary } from '../support/visit-summaries.js';

const server = await useTestServer();
const { databaseUrl } = server.config;
const imageBytes = await createTestImage().toBuffer();

type Requests = Awaited<ReturnType<typeof setUpRequests>>;
type RequestName = keyof Requests;

/** A lock on `pauseTable` stops the request late in its transaction, while it holds its row locks. */
async function setUpRequests() {
  const vet = await createBookableVet(server);
  const owner = await createOwnerWithPet(server);
  const petPath = `/pets/${owner.pet.id}`;
  const completedBooking = await createCompletedBooking(server, owner, vet);
  const endedBooking = await createAcceptedBooking(owner, vet);
  server.clock.setTime(endedBooking.endsAt);
  const question = await createTestQuestion(owner, { petId: owner.pet.id });
  await createTestAnswer(vet, question.id);
  const path = await uploadTestImage(owner, 'pet');

  return {
    deleteOwner: { pauseTable: 'reports', send: () => owner.delete('/me') },
    deleteVet: { pauseTable: 'reports', send: () => vet.delete('/me') },
    deletePet: { pauseTable: 'visit_summaries', send: () => owner.delete(petPath) },
    createBooking: { pauseTable: 'notifications', send: () => requestBooking(owner, vet, TUESDAY_3_PM) },
    completeBooking: {
      pauseTable: 'notifications',
      send: () => transitionBooking(vet, endedBooking.id, 'completed'),
    },
    createSummary: { pauseTable: 'notifications', send: () => postSummary(vet, endedBooking.id) },
    createReview: { pauseTable: 'notifications', send: () => postReview(owner, completedBooking.id) },
    createAnswer: { pauseTable: 'notifications', send: () => postAnswer(vet, question.id) },
    uploadImage: { pauseTable: 'images', send: () => owner.post('/uploads?purpose=pet', imageBytes) },
    attachPhoto: { pauseTable: 'pet_photos', send: () => owner.post(`${petPath}/photos`, { path }) },
    addFavouriteVet: { pauseTable: 'favourite_vets', send: () => owner.put(`/me/favourite-vets/${vet.id}`) },
  };
}

/** Pauses the first operation, lets the second run until it is blocked too, and then resumes both. */
async function runInterleaved<First, Second>(
  pauseTable: string,
  runFirst: () => Promise<First>,
  runSecond: () => Promise<Second>,
) {
  await server.app.get(NotificationDispatcher).waitForBackgroundPushes();
  const { releaseLock } = await lockTable(databaseUrl, pauseTable);
  const firstResult = runFirst();
  await waitForBlockedQueries(databaseUrl, 1);
  const secondResult = runSecond();
  await waitForBlockedQueries(databaseUrl, 2);
  await releaseLock();
  return Promise.all([firstResult, secondResult]);
}

/** Returns both statuses, and fails the test if the requests deadlock. */
async function raceRequests(firstName: RequestName, secondName: RequestName) {
  const requests = await setUpRequests();
  const logWarning = vi.spyOn(Logger.prototype, 'warn');
  const { pauseTable, send } = requests[firstName];
  const responses = await runInterleaved(pauseTable, send, requests[secondName].send);
  expect(logWarning).not.toHaveBeenCalledWith(expect.stringContaining('deadlock'));
  return responses.map(({ status }) => status);
}

describe('a write that starts during a deletion', () => {
  it.each<[RequestName, RequestName]>([
    ['createBooking', 'deleteOwner'],
    ['createSummary', 'deleteOwner'],
    ['createReview', 'deleteOwner'],
    ['uploadImage', 'deleteOwner'],
    ['attachPhoto', 'deleteOwner'],
    ['createBooking', 'deleteVet'],
    ['completeBooking', 'deleteVet'],
    ['createSummary', 'deleteVet'],
    ['createReview', 'deleteVet'],
    ['createAnswer', 'deleteVet'],
    ['addFavouriteVet', 'deleteVet'],
    ['createBooking', 'deletePet'],
    ['createSummary', 'deletePet'],
    ['attachPhoto', 'deletePet'],
  ])('%s returns 404 after %s', async (write, deletion) => {
    expect(await raceRequests(deletion, write)).toEqual([204, 404]);
  });

  it.each<[RequestName, number, RequestName]>([
    ['completeBooking', 200, 'deleteOwner'],
    ['createAnswer', 201, 'deleteOwner'],
    ['deleteVet', 204, 'deleteOwner'],
    ['deleteOwner', 204, 'deleteVet'],
    ['createReview', 201, 'deletePet'],
    ['createAnswer', 201, 'deletePet'],
  ])('%s still returns %i after %s', async (write, expectedStatus, deletion) => {
    expect(await raceRequests(deletion, write)).toEqual([204, expectedStatus]);
  });
});

describe('a deletion that starts during a write', () => {
  it.each<[RequestName, RequestName, number]>([
    ['deleteOwner', 'createBooking', 201],
    ['deleteOwner', 'completeBooking', 200],
    ['deleteOwner', 'createReview', 201],
    ['deleteOwner', 'createAnswer', 201],
    ['deleteOwner', 'attachPhoto', 201],
    ['deleteVet', 'createBooking', 201],
    ['deleteVet', 'completeBooking', 200],
    ['deleteVet', 'createReview', 201],
    ['deleteVet', 'createAnswer', 201],
    ['deletePet', 'createSummary', 201],
    ['deletePet', 'createReview', 201],
    ['deletePet', 'createAnswer', 201],
    ['deletePet', 'attachPhoto', 201],
  ])('%s succeeds after %s', async (deletion, write, expectedWriteStatus) => {
    expect(await raceRequests(write, deletion)).toEqual([expectedWriteStatus, 204]);
  });

  it('deletePet returns 409 after createBooking', async () => {
    expect(await raceRequests('createBooking', 'deletePet')).toEqual([201, 409]);
  });
});

it('refuses to delete a vet who is accepting a booking', async () => {
  const { vet, booking } = await setUpRequestedBooking(server);

  const responses = await runInterleaved(
    'notifications',
    () => transitionBooking(vet, booking.id, 'accepted'),
    () => vet.delete('/me'),
  );

  expect(responses).toMatchObject([
    { status: 200 },
    { status: 409, body: { code: 'vet_has_future_bookings' } },
  ]);
});

it('deletes a pet while the reminder job announces its dose', async () => {
  const owner = await createOwnerWithPet(server);
  await addTestPrescription(owner, owner.pet.id, { doseTimes: ['08:00'] });
  const logError = vi.spyOn(Logger.prototype, 'error');

  const [, response] = await runInterleaved(
    'notifications',
    () => runJobsAt(server, REMINDER_DUE_AT),
    () => owner.delete(`/pets/${owner.pet.id}`),
  );

  expect(response.status).toBe(204);
  expect(logError).not.toHaveBeenCalled();
});

it('leaves no file when the account is deleted before its upload is written', async () => {
  const owner = await createTestOwner(server);
  const storage = server.app.get(ImageStorage);
  vi.spyOn(storage, 'writeImage').mockImplementationOnce(async (path, image) => {
    await owner.delete('/me');
    await storage.writeImage(path, image);
  });

  const response = await owner.post('/uploads?purpose=pet', imageBytes);

  expect(response.status).toBe(404);
  expect(listStoredFiles(server)).toEqual([]);
});
