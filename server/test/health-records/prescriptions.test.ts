import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { MAX_PRESCRIPTION_COUNT } from '../../src/modules/health-records/prescriptions.schemas.js';
import { addTestPrescription, getPetRecord, PRESCRIPTION_FIELDS } from '../support/health-records.js';
import { listStoredFiles, uploadTestImage } from '../support/images.js';
import { createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

async function createPrescriptionWithPhoto() {
  const owner = await createOwnerWithPet(server);
  const fields = { id: randomUUID(), photoPath: await uploadTestImage(owner, 'prescription') };
  await addTestPrescription(owner, owner.pet.id, fields);
  return { owner, fields, url: `/pets/${owner.pet.id}/prescriptions/${fields.id}` };
}

it.each([
  ['2027-04-04', 400],
  ['2027-04-05', 201],
])('answers endOn %s with %i when startOn is 2027-04-05', async (endOn, expectedStatus) => {
  const owner = await createOwnerWithPet(server);

  const response = await owner.post(`/pets/${owner.pet.id}/prescriptions`, { ...PRESCRIPTION_FIELDS, endOn });

  expect(response.status).toBe(expectedStatus);
});

it('sorts doseTimes and drops duplicates', async () => {
  const owner = await createOwnerWithPet(server);

  const prescription = await addTestPrescription(owner, owner.pet.id, {
    doseTimes: ['20:00', '08:00', '20:00'],
  });

  expect(prescription.doseTimes).toEqual(['08:00', '20:00']);
});

it.each([
  ['before', '2027-04-05T17:00:00Z', false],
  ['after', '2027-04-05T19:00:00Z', true],
])(
  'reports hasDoseLog when doseTimes are removed %s the first dose',
  async (_order, removedAt, hasDoseLog) => {
    const owner = await createOwnerWithPet(server);
    const { id } = await addTestPrescription(owner, owner.pet.id, { doseTimes: ['20:00'] });
    server.clock.setTime(removedAt);

    await owner.put(`/pets/${owner.pet.id}/prescriptions/${id}`, { ...PRESCRIPTION_FIELDS, doseTimes: [] });

    expect((await getPetRecord(owner, owner.pet.id)).prescriptions).toMatchObject([
      { doseTimes: [], hasDoseLog },
    ]);
  },
);

it('returns 409 record_limit_reached after MAX_PRESCRIPTION_COUNT prescriptions', async () => {
  const owner = await createOwnerWithPet(server);
  await server.database.query(
    `INSERT INTO prescriptions (id, pet_id, drug, dose, frequency, start_on)
     SELECT gen_random_uuid(), $1, 'Ear drops', '2 drops', 'Daily', '2026-01-01' FROM generate_series(1, $2)`,
    [owner.pet.id, MAX_PRESCRIPTION_COUNT],
  );

  const response = await owner.post(`/pets/${owner.pet.id}/prescriptions`, PRESCRIPTION_FIELDS);

  expect(response).toMatchObject({ status: 409, body: { code: 'record_limit_reached' } });
});

it('stores one prescription when a request with a photo is repeated', async () => {
  const { owner, fields } = await createPrescriptionWithPhoto();

  await addTestPrescription(owner, owner.pet.id, fields);

  expect((await getPetRecord(owner, owner.pet.id)).prescriptions).toMatchObject([fields]);
});

it('keeps the photo when an edit repeats its path', async () => {
  const { owner, fields, url } = await createPrescriptionWithPhoto();

  await owner.put(url, { ...PRESCRIPTION_FIELDS, dose: '1 ml', photoPath: fields.photoPath });

  expect((await getPetRecord(owner, owner.pet.id)).prescriptions).toMatchObject([
    { ...fields, dose: '1 ml' },
  ]);
});

it('removes the photo files when an edit omits the path', async () => {
  const { owner, url } = await createPrescriptionWithPhoto();

  await owner.put(url, PRESCRIPTION_FIELDS);

  expect(listStoredFiles(server)).toEqual([]);
});

it('deletes a prescription with its photo files', async () => {
  const { owner, url } = await createPrescriptionWithPhoto();

  await owner.delete(url);

  expect((await getPetRecord(owner, owner.pet.id)).prescriptions).toEqual([]);
  expect(listStoredFiles(server)).toEqual([]);
});

it('returns 404 when another owner edits the prescription', async () => {
  const { url } = await createPrescriptionWithPhoto();
  const otherOwner = await createOwnerWithPet(server);

  expect((await otherOwner.put(url, PRESCRIPTION_FIELDS)).status).toBe(404);
});
