import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_VACCINATION_COUNT } from '../../src/modules/health-records/vaccinations.schemas.js';
import { getSuccessBody } from '../support/api-client.js';
import { addTestVaccination, getPetRecord, VACCINATION_FIELDS } from '../support/health-records.js';
import { createOwnerWithPet } from '../support/pets.js';
import { listReminders } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();
const REMINDER_FIELDS = { ...VACCINATION_FIELDS, nextDueOn: '2027-04-06', reminderRepeat: 'yearly' };

describe('a vaccination', () => {
  it.each([
    ['givenOn', { givenOn: '2027-04-06' }],
    ['nextDueOn', { givenOn: '2027-04-01', nextDueOn: '2027-04-01' }],
  ])('is refused for its %s in %j', async (field, dates) => {
    const owner = await createOwnerWithPet(server);

    const response = await owner.post(`/pets/${owner.pet.id}/vaccinations`, { name: 'Rabies', ...dates });

    expect(response.body.fieldErrors).toHaveProperty(field);
  });

  it('is stored once when the request is repeated', async () => {
    const owner = await createOwnerWithPet(server);
    const id = randomUUID();
    await addTestVaccination(owner, owner.pet.id, { id });

    await addTestVaccination(owner, owner.pet.id, { id });

    expect((await getPetRecord(owner, owner.pet.id)).vaccinations).toHaveLength(1);
  });

  it('is superseded by a later dose whose name differs only in case', async () => {
    const owner = await createOwnerWithPet(server);
    await addTestVaccination(owner, owner.pet.id, { nextDueOn: '2027-04-01' });

    await addTestVaccination(owner, owner.pet.id, {
      name: 'rabies',
      givenOn: '2027-04-02',
      nextDueOn: '2028-04-02',
    });

    expect(await getPetRecord(owner, owner.pet.id)).toMatchObject({
      pet: { nextVaccinationDueOn: '2028-04-02' },
      vaccinations: [{ isSuperseded: false }, { isSuperseded: true }],
    });
  });

  it("cannot be edited through another owner's pet", async () => {
    const owner = await createOwnerWithPet(server);
    const otherOwner = await createOwnerWithPet(server);
    const { id } = await addTestVaccination(owner, owner.pet.id);

    const response = await otherOwner.put(
      `/pets/${otherOwner.pet.id}/vaccinations/${id}`,
      VACCINATION_FIELDS,
    );

    expect(response.status).toBe(404);
  });

  it('is refused after MAX_VACCINATION_COUNT others', async () => {
    const owner = await createOwnerWithPet(server);
    await server.database.query(
      `INSERT INTO vaccinations (id, pet_id, name, given_on)
       SELECT gen_random_uuid(), $1, 'DHP', '2026-01-01' FROM generate_series(1, $2)`,
      [owner.pet.id, MAX_VACCINATION_COUNT],
    );

    const response = await owner.post(`/pets/${owner.pet.id}/vaccinations`, VACCINATION_FIELDS);

    expect(response).toMatchObject({ status: 409, body: { code: 'record_limit_reached' } });
  });
});

describe("a vaccination's reminder", () => {
  it("is due at 09:00 on nextDueOn in the owner's zone", async () => {
    const owner = await createOwnerWithPet(server);

    await addTestVaccination(owner, owner.pet.id, REMINDER_FIELDS);

    expect(await listReminders(owner)).toMatchObject([
      { dueAt: '2027-04-06T07:00:00.000Z', repeat: 'yearly' },
    ]);
  });

  it.each([
    [{ nextDueOn: '2027-05-01' }, { dueAt: '2027-05-01T07:00:00.000Z' }],
    [{ name: 'DHP' }, { title: 'DHP booster' }],
    [{ reminderRepeat: 'none' }, { repeat: 'none' }],
  ])('follows the edit %j', async (changes, expectedFields) => {
    const owner = await createOwnerWithPet(server);
    const { id } = await addTestVaccination(owner, owner.pet.id, REMINDER_FIELDS);

    await owner.put(`/pets/${owner.pet.id}/vaccinations/${id}`, { ...REMINDER_FIELDS, ...changes });

    expect(await listReminders(owner)).toMatchObject([expectedFields]);
  });

  it.each([{ dueAt: '2027-04-05T16:00:00.000Z' }, { title: 'Call the clinic' }])(
    "keeps the owner's own %j when the batch number is edited",
    async (changes) => {
      const owner = await createOwnerWithPet(server);
      const { id } = await addTestVaccination(owner, owner.pet.id, REMINDER_FIELDS);
      const [reminder] = await listReminders(owner);
      await owner.patch(`/reminders/${reminder.id}`, changes);

      await getSuccessBody(
        owner.put(`/pets/${owner.pet.id}/vaccinations/${id}`, { ...REMINDER_FIELDS, batchNo: 'A214' }),
      );

      expect(await listReminders(owner)).toMatchObject([changes]);
    },
  );

  it('is restored when the later dose is deleted', async () => {
    const owner = await createOwnerWithPet(server);
    await addTestVaccination(owner, owner.pet.id, REMINDER_FIELDS);
    const expectedReminders = await listReminders(owner);
    const laterDose = await addTestVaccination(owner, owner.pet.id, { givenOn: '2027-04-05' });

    await owner.delete(`/pets/${owner.pet.id}/vaccinations/${laterDose.id}`);

    expect(await listReminders(owner)).toEqual(expectedReminders);
  });

  it('is removed with the vaccination', async () => {
    const owner = await createOwnerWithPet(server);
    const { id } = await addTestVaccination(owner, owner.pet.id, REMINDER_FIELDS);

    await owner.delete(`/pets/${owner.pet.id}/vaccinations/${id}`);

    expect(await listReminders(owner)).toEqual([]);
  });

  it('is cancelled by a later dose', async () => {
    const owner = await createOwnerWithPet(server);
    await addTestVaccination(owner, owner.pet.id, REMINDER_FIELDS);

    await addTestVaccination(owner, owner.pet.id, { givenOn: '2027-04-05' });

    expect(await listReminders(owner)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is not created for an earlier dose that is entered afterwards', async () => {
    const owner = await createOwnerWithPet(server);
    await addTestVaccination(owner, owner.pet.id, { givenOn: '2027-04-05' });

    await addTestVaccination(owner, owner.pet.id, REMINDER_FIELDS);

    expect(await listReminders(owner)).toEqual([]);
  });
});
