import { afterAll, beforeEach } from 'vitest';
import { createTestModerator, signInAs } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { createTestArticle } from '../support/articles.js';
import { createBookableVet } from '../support/availability.js';
import { createCompletedBooking, createRequestedBooking, TUESDAY_10_AM } from '../support/bookings.js';
import { createTestAnswer, createTestQuestion } from '../support/consultations.js';
import { DataSnapshot } from '../support/data-snapshot.js';
import { addTestPrescription, addTestVaccination } from '../support/health-records.js';
import { createTestImage, uploadTestImage } from '../support/images.js';
import { addTestPhoto, createOwnerWithPet, createTestPet } from '../support/pets.js';
import { createTestReminder } from '../support/reminders.js';
import { postReview } from '../support/reviews.js';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { createPendingVet, createVerifiedVet, getVetProfile } from '../support/vets.js';
import { postSummary } from '../support/visit-summaries.js';

/** Occurs in each record that no unrelated account may read. */
export const PRIVATE_TEXT = 'Confidential';

export type Records = Awaited<ReturnType<typeof createRecords>>;

/** Starts one server for the test file. Each test begins with the same record of every kind. */
export async function useRecords() {
  // Most requests here are reads or are refused, so the data is restored only after a successful write.
  let isDataChanged = false;
  const server = await startTestServer({
    hasGeodata: true,
    configureApp: (app) => {
      const fastify = app.getHttpAdapter().getInstance();
      fastify.addHook('onSend', async (request, reply) => {
        isDataChanged ||= request.method !== 'GET' && reply.statusCode < 300;
      });
    },
  });
  const records = await createRecords(server);
  const snapshot = new DataSnapshot(server);
  const snapshotTime = server.clock.now();
  await snapshot.saveSnapshot();

  beforeEach(async () => {
    if (isDataChanged) {
      await server.resetState();
      await snapshot.restoreSnapshot();
      server.clock.setTime(snapshotTime);
      isDataChanged = false;
    }
  });
  afterAll(async () => {
    await server.stopServer();
    await snapshot.removeFiles();
  });
  return { server, records };
}

/** The records belong to `owner` and `vet`. */
async function createRecords(server: TestServer) {
  const owner = await createOwnerWithPet(server, { name: PRIVATE_TEXT });
  const vet = await createBookableVet(server);
  const { pet } = owner;
  const completedBooking = await createCompletedBooking(server, owner, vet);
  const reviewedBooking = await createCompletedBooking(server, owner, vet);
  await getSuccessBody(postSummary(vet, reviewedBooking.id, { note: PRIVATE_TEXT }));
  const answeredQuestion = await createTestQuestion(owner, { petId: pet.id });
  await getSuccessBody(server.anonymous.post('/auth/code', { email: owner.email }));
  const period = { startDate: '2027-04-20', start: '00:00', endDate: '2027-04-20', end: '24:00' };

  return {
    owner,
    vet,
    pendingVet: await createPendingVet(server),
    sessionWithoutAccount: await signInAs(server),
    unrelated: {
      anonymous: server.anonymous,
      owner: await createOwnerWithPet(server),
      vet: await createVerifiedVet(server),
      pendingVet: await createPendingVet(server),
      moderator: await createTestModerator(server),
    },
    signInCode: server.mailer.getLastSignInCode(owner.email),
    imageBytes: await createTestImage().toBuffer(),
    unattachedImagePath: await uploadTestImage(owner, 'pet'),
    vetProfile: await getVetProfile(vet),
    blockedPeriod: await getSuccessBody(vet.post('/me/blocked-periods', period)),
    pet,
    petWithoutBookings: await createTestPet(owner),
    photo: await addTestPhoto(owner, pet.id),
    weight: await getSuccessBody(
      owner.post(`/pets/${pet.id}/weights`, { measuredOn: '2027-04-01', weightKg: 12 }),
    ),
    vaccination: await addTestVaccination(owner, pet.id, { name: PRIVATE_TEXT }),
    prescription: await addTestPrescription(owner, pet.id, { drug: PRIVATE_TEXT, doseTimes: ['08:00'] }),
    reminder: await createTestReminder(owner, { title: PRIVATE_TEXT }),
    reviewedBooking,
    review: await getSuccessBody(postReview(owner, reviewedBooking.id)),
    completedBooking,
    requestedBooking: await createRequestedBooking(owner, vet, TUESDAY_10_AM, { reason: PRIVATE_TEXT }),
    openQuestion: await createTestQuestion(owner),
    answeredQuestion,
    answer: await createTestAnswer(vet, answeredQuestion.id),
    article: await createTestArticle(vet),
    draftArticle: await createTestArticle(vet, { title: PRIVATE_TEXT, status: 'draft' }),
    block: await getSuccessBody(
      vet.post('/me/blocks', { targetType: 'question', targetId: answeredQuestion.id }),
    ),
  };
}
