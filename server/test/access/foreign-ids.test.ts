import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/api-client.js';
import { getBooking, TUESDAY_2_PM } from '../support/bookings.js';
import { getPetRecord, PRESCRIPTION_FIELDS, VACCINATION_FIELDS } from '../support/health-records.js';
import { REMINDER_FIELDS } from '../support/reminders.js';
import { useRecords } from './records.js';

const { records } = await useRecords();
const { owner, vet } = records.unrelated;
const ownPetPath = `/pets/${owner.pet.id}`;
const POST_FIELDS = { title: 'Ticks', body: 'How to remove a tick.', category: 'first_aid' };
const TUESDAY = { startDate: '2027-04-06', start: '00:00', endDate: '2027-04-06', end: '24:00' };

it.each([
  ['pet', owner, '/pets', { name: 'Miso', species: 'cat' }],
  ['vaccination', owner, `${ownPetPath}/vaccinations`, VACCINATION_FIELDS],
  ['prescription', owner, `${ownPetPath}/prescriptions`, PRESCRIPTION_FIELDS],
  ['reminder', owner, '/reminders', REMINDER_FIELDS],
  [
    'requestedBooking',
    owner,
    '/bookings',
    { vetId: records.vet.id, petId: owner.pet.id, startsAt: TUESDAY_2_PM },
  ],
  ['openQuestion', owner, '/questions', POST_FIELDS],
  ['answer', vet, `/questions/${records.answeredQuestion.id}/answers`, POST_FIELDS],
  ['draftArticle', vet, '/articles', POST_FIELDS],
  ['blockedPeriod', vet, '/me/blocked-periods', TUESDAY],
] as const)(
  "returns 409 id_conflict for a create with the id of another account's %s",
  async (recordName, caller, path, fields) => {
    const response = await caller.post(path, { ...fields, id: records[recordName].id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  },
);

describe("under the path of the caller's own pet", () => {
  it.each(['photo', 'weight', 'vaccination', 'prescription'] as const)(
    "does not delete another pet's %s",
    async (recordName) => {
      const recordBefore = await getPetRecord(records.owner, records.pet.id);

      await getSuccessBody(owner.delete(`${ownPetPath}/${recordName}s/${records[recordName].id}`));

      expect(await getPetRecord(records.owner, records.pet.id)).toEqual(recordBefore);
    },
  );

  it.each([
    ['vaccination', VACCINATION_FIELDS],
    ['prescription', PRESCRIPTION_FIELDS],
  ] as const)("returns 404 for an update of another pet's %s", async (recordName, fields) => {
    const response = await owner.put(`${ownPetPath}/${recordName}s/${records[recordName].id}`, fields);

    expect(response).toMatchObject({ status: 404 });
  });

  it("refuses to attach another account's upload", async () => {
    const response = await owner.post(`${ownPetPath}/photos`, { path: records.unattachedImagePath });

    expect(response).toMatchObject({ status: 400, body: { code: 'image_not_attachable' } });
  });
});

it.each([
  ['block', '/me/blocks'],
  ['blockedPeriod', '/me/blocked-periods'],
] as const)("does not delete another account's %s", async (recordName, listPath) => {
  const { id } = records[recordName];

  await getSuccessBody(vet.delete(`${listPath}/${id}`));

  expect(await records.vet.get(listPath)).toMatchObject({ body: { items: [{ id }] } });
});

it("does not end another vet's booking that a blocked period lists", async () => {
  const { id } = records.requestedBooking;

  await getSuccessBody(vet.post('/me/blocked-periods', { ...TUESDAY, bookingIds: [id], reason: 'Training' }));

  expect(await getBooking(records.owner, id)).toMatchObject({ status: 'requested' });
});
