import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/platform/paging.js';
import { createTestModerator, createTestOwner, grantModerator } from '../support/accounts.js';
import { rejectVet } from '../support/moderation.js';
import { useTestServer } from '../support/use-test-server.js';
import { changeVetProfile, createPendingVet, createVerifiedVet } from '../support/vets.js';

const server = await useTestServer();

describe('GET /moderation/pending-vets', () => {
  it('lists only pending vets, the earliest submission first', async () => {
    const firstVet = await createPendingVet(server);
    await createVerifiedVet(server);
    server.clock.setTime('2027-04-05T07:00:00Z');
    const secondVet = await createPendingVet(server);
    const moderator = await createTestModerator(server);

    const response = await moderator.get('/moderation/pending-vets');

    expect(response.body.items).toMatchObject([{ id: firstVet.id }, { id: secondVet.id }]);
  });

  it('continues after the cursor', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => createPendingVet(server)));
    server.clock.setTime('2027-04-05T07:00:00Z');
    const lastVet = await createPendingVet(server);
    const moderator = await createTestModerator(server);
    const { nextCursor } = (await moderator.get('/moderation/pending-vets')).body;

    const response = await moderator.get(`/moderation/pending-vets?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ id: lastVet.id }], nextCursor: null });
  });

  it("leaves out the moderator's own profile", async () => {
    const vet = await createPendingVet(server);
    await grantModerator(server, vet);

    const response = await vet.get('/moderation/pending-vets');

    expect(response.body.items).toEqual([]);
  });
});

describe('GET /moderation/verified-vets', () => {
  it.each([
    ['BY44-71', '4471'],
    ['BY4471', 'BY 4471'],
    ['BY 4471', 'by4471'],
  ])('finds the licence number "%s" for the query "%s"', async (licenceNo, query) => {
    const vet = await createVerifiedVet(server, { licenceNo });
    const moderator = await createTestModerator(server);

    const response = await moderator.get(`/moderation/verified-vets?query=${encodeURIComponent(query)}`);

    expect(response.body.items).toMatchObject([{ id: vet.id }]);
  });

  it.each([
    ['muller', 1],
    ['Dr. JÜRGEN', 1],
    ['isar', 1],
    ['jurgen mul', 1],
    ['by 4471', 1],
    ['muller okafor', 0],
    ['%', 0],
  ])('for the query "%s" finds %i verified vets', async (query, expectedCount) => {
    const fields = { name: 'Dr Jürgen Müller', clinicName: 'Isar Clinic', licenceNo: 'BY 4471' };
    await createVerifiedVet(server, fields);
    await createPendingVet(server, fields);
    const moderator = await createTestModerator(server);

    const response = await moderator.get(`/moderation/verified-vets?query=${encodeURIComponent(query)}`);

    expect(response.body.items).toHaveLength(expectedCount);
  });
});

describe('GET /moderation/vets/{id}', () => {
  it('gives the reason of the last rejection after a resubmission', async () => {
    const vet = await createPendingVet(server);
    const moderator = await createTestModerator(server);
    await rejectVet(moderator, vet.id, { reason: 'Expired licence' });
    await changeVetProfile(vet, { licenceNo: 'RCVS 1' });

    const response = await moderator.get(`/moderation/vets/${vet.id}`);

    expect(response.body).toMatchObject({ status: 'pending', lastRejectionReason: 'Expired licence' });
  });

  it('returns 403 to an account that is not a moderator', async () => {
    const vet = await createPendingVet(server);
    const owner = await createTestOwner(server);

    const response = await owner.get(`/moderation/vets/${vet.id}`);

    expect(response.status).toBe(403);
  });
});
