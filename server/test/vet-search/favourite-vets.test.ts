import { describe, expect, it } from 'vitest';
import { createTestOwner, type TestAccount } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { createBookableVet } from '../support/availability.js';
import { createAcceptedBooking, createCompletedBooking } from '../support/bookings.js';
import { createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';
import { changeVetProfile, createPendingVet } from '../support/vets.js';

const server = await useTestServer();

async function listFavouriteVets(owner: TestAccount) {
  return (await getSuccessBody(owner.get('/me/favourite-vets'))).items;
}

async function createSavedVet(owner: TestAccount) {
  const vet = await createBookableVet(server);
  await getSuccessBody(owner.put(`/me/favourite-vets/${vet.id}`));
  return vet;
}

describe('PUT /me/favourite-vets/{id}', () => {
  it('saves the vet once when the request is repeated', async () => {
    const owner = await createTestOwner(server);
    const vet = await createSavedVet(owner);

    const response = await owner.put(`/me/favourite-vets/${vet.id}`);

    expect(response.status).toBe(204);
    expect(await listFavouriteVets(owner)).toMatchObject([{ id: vet.id, isSaved: true }]);
  });

  it("sets isSaved in the vet's details", async () => {
    const owner = await createTestOwner(server);

    const vet = await createSavedVet(owner);

    expect((await owner.get(`/vets/${vet.id}`)).body.isSaved).toBe(true);
  });

  it('returns 404 for a pending vet', async () => {
    const owner = await createTestOwner(server);
    const vet = await createPendingVet(server);

    expect((await owner.put(`/me/favourite-vets/${vet.id}`)).status).toBe(404);
  });
});

describe('DELETE /me/favourite-vets/{id}', () => {
  it('removes a saved vet', async () => {
    const owner = await createTestOwner(server);
    const vet = await createSavedVet(owner);

    await owner.delete(`/me/favourite-vets/${vet.id}`);

    expect(await listFavouriteVets(owner)).toEqual([]);
  });
});

describe('GET /me/favourite-vets', () => {
  it('lists a visited vet once, with the latest completed booking', async () => {
    const owner = await createOwnerWithPet(server);
    const vet = await createBookableVet(server);
    await createCompletedBooking(server, owner, vet);
    const latestBooking = await createCompletedBooking(server, owner, vet);

    expect(await listFavouriteVets(owner)).toMatchObject([
      { id: vet.id, isSaved: false, lastBookingAt: latestBooking.startsAt, lastBookingPetId: owner.pet.id },
    ]);
  });

  it('lists the most recently saved or visited vet first', async () => {
    const owner = await createOwnerWithPet(server);
    const savedVet = await createSavedVet(owner);
    const visitedVet = await createBookableVet(server);
    await createCompletedBooking(server, owner, visitedVet);

    expect(await listFavouriteVets(owner)).toMatchObject([{ id: visitedVet.id }, { id: savedVet.id }]);
  });

  it('omits a vet whose booking is not completed', async () => {
    const owner = await createOwnerWithPet(server);
    await createAcceptedBooking(owner, await createBookableVet(server));

    expect(await listFavouriteVets(owner)).toEqual([]);
  });

  it("omits another owner's saved vet", async () => {
    await createSavedVet(await createTestOwner(server));

    expect(await listFavouriteVets(await createTestOwner(server))).toEqual([]);
  });

  it('omits a saved vet who is no longer verified', async () => {
    const owner = await createTestOwner(server);
    await changeVetProfile(await createSavedVet(owner), { licenceNo: 'RCVS 7099999' });

    expect(await listFavouriteVets(owner)).toEqual([]);
  });

  it('continues on a second page after 20 vets', async () => {
    const owner = await createTestOwner(server);
    const vets = await Promise.all(Array.from({ length: 21 }, () => createSavedVet(owner)));
    const [lowestVetId] = vets.map((vet) => vet.id).toSorted();
    const { nextCursor } = await getSuccessBody(owner.get('/me/favourite-vets'));

    const response = await owner.get(`/me/favourite-vets?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ id: lowestVetId }], nextCursor: null });
  });
});
