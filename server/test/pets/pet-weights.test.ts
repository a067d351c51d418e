import { expect, it } from 'vitest';
import { MAX_WEIGHT_COUNT } from '../../src/modules/pets/pet-weights.service.js';
import { DAY_MS } from '../../src/platform/clock.js';
import { getSuccessBody } from '../support/api-client.js';
import { getPetRecord } from '../support/health-records.js';
import { createOwnerWithPet, type OwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

function addWeight(owner: OwnerWithPet, measuredOn: string, weightKg: number) {
  return owner.post(`/pets/${owner.pet.id}/weights`, { measuredOn, weightKg });
}

it("stores an edited weightKg as today's weight", async () => {
  const owner = await createOwnerWithPet(server, { weightKg: 12 });
  server.clock.advanceTime(DAY_MS);

  await owner.patch(`/pets/${owner.pet.id}`, { weightKg: 12.4 });

  expect((await getPetRecord(owner, owner.pet.id)).weights).toMatchObject([
    { measuredOn: '2027-04-05', weightKg: 12 },
    { measuredOn: '2027-04-06', weightKg: 12.4 },
  ]);
});

it('adds no weight when an edit repeats the latest weightKg', async () => {
  const owner = await createOwnerWithPet(server, { weightKg: 12 });
  server.clock.advanceTime(DAY_MS);

  await getSuccessBody(owner.patch(`/pets/${owner.pet.id}`, { name: 'Rufus', weightKg: 12 }));

  expect((await getPetRecord(owner, owner.pet.id)).weights).toHaveLength(1);
});

it('keeps the latest weight as weightKg when an earlier one is added', async () => {
  const owner = await createOwnerWithPet(server, { weightKg: 12 });

  await addWeight(owner, '2027-01-01', 11);

  expect((await owner.get(`/pets/${owner.pet.id}`)).body.weightKg).toBe(12);
});

it('replaces the weight of the same date', async () => {
  const owner = await createOwnerWithPet(server, { weightKg: 12 });

  await addWeight(owner, '2027-04-05', 12.2);

  expect((await getPetRecord(owner, owner.pet.id)).weights).toMatchObject([{ weightKg: 12.2 }]);
});

it('returns to the previous weight when the latest is deleted', async () => {
  const owner = await createOwnerWithPet(server);
  await addWeight(owner, '2027-01-01', 11);
  const latestWeight = await addWeight(owner, '2027-04-01', 120);

  await owner.delete(`/pets/${owner.pet.id}/weights/${latestWeight.body.id}`);

  expect((await owner.get(`/pets/${owner.pet.id}`)).body.weightKg).toBe(11);
});

it('refuses a future measuredOn', async () => {
  const owner = await createOwnerWithPet(server);

  expect((await addWeight(owner, '2027-04-06', 12)).body.fieldErrors).toHaveProperty('measuredOn');
});

it('returns 409 record_limit_reached after MAX_WEIGHT_COUNT weights', async () => {
  const owner = await createOwnerWithPet(server);
  await server.database.query(
    `INSERT INTO pet_weights (pet_id, measured_on, weight_kg)
     SELECT $1, date '2027-04-05' - day_count, 12 FROM generate_series(1, $2) AS day_count`,
    [owner.pet.id, MAX_WEIGHT_COUNT],
  );

  expect((await addWeight(owner, '2027-04-05', 12)).body.code).toBe('record_limit_reached');
});
