import { describe, expect, it } from 'vitest';
import { createTestOwner, signInAs } from '../support/accounts.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer({ hasGeodata: true });
const OWNER_FIELDS = { role: 'owner', name: 'Maya Rossi', timeZone: 'Europe/Berlin' };

describe('POST /me', () => {
  it('creates the account with trimmed text', async () => {
    const client = await signInAs(server);

    const response = await client.post('/me', { ...OWNER_FIELDS, name: ' Maya Rossi ', phone: ' ' });

    expect(response).toMatchObject({
      status: 201,
      body: { email: client.email, name: 'Maya Rossi', phone: null },
    });
  });

  it('collapses whitespace inside the name', async () => {
    const client = await signInAs(server);

    const response = await client.post('/me', { ...OWNER_FIELDS, name: 'Maya \t Rossi' });

    expect(response).toMatchObject({ status: 201, body: { name: 'Maya Rossi' } });
  });

  it('returns the stored account when the request is repeated', async () => {
    const owner = await createTestOwner(server);

    expect(await owner.post('/me', OWNER_FIELDS)).toMatchObject({ status: 201, body: { id: owner.id } });
  });

  it('returns 409 account_exists for a second role', async () => {
    const owner = await createTestOwner(server);

    const response = await owner.post('/me', { ...OWNER_FIELDS, role: 'vet' });

    expect(response).toMatchObject({ status: 409, body: { code: 'account_exists' } });
  });

  it('locates a city by its name', async () => {
    const client = await signInAs(server);

    const response = await client.post('/me', { ...OWNER_FIELDS, city: 'münchen' });

    expect(response.body.cityLocation).toEqual({
      lat: expect.closeTo(48.14, 1),
      lng: expect.closeTo(11.58, 1),
    });
  });

  it.each([
    ['role', 'moderator'],
    ['name', ' '],
    ['name', 'Ma\0ya'],
    ['name', 'a'.repeat(81)],
    ['phone', 'call me'],
    ['timeZone', '+03:00'],
    ['timeZone', 'Mars/Olympus'],
  ])('returns 400 naming %s for %j', async (field, value) => {
    const client = await signInAs(server);

    const response = await client.post('/me', { ...OWNER_FIELDS, [field]: value });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: expect.any(String) } } });
  });
});

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const owner = await createTestOwner(server, { phone: '07700 900123', city: 'Wells, England' });
    const { body: account } = await owner.get('/me');

    await owner.patch('/me', { pushEnabled: false });

    expect((await owner.get('/me')).body).toEqual({ ...account, pushEnabled: false });
  });

  it('moves the location to the centre of a new city', async () => {
    const owner = await createTestOwner(server, { city: 'Berlin' });

    const response = await owner.patch('/me', { city: 'Bristol, England' });

    expect(response.body.cityLocation).toEqual({ lat: 51.4552, lng: -2.5966 });
  });

  it('clears the location with the city', async () => {
    const owner = await createTestOwner(server, { city: 'Berlin' });

    await owner.patch('/me', { city: null });

    expect((await owner.get('/me')).body).toMatchObject({ city: null, cityLocation: null });
  });

  it('ignores role and isModerator', async () => {
    const owner = await createTestOwner(server);

    await owner.patch('/me', { role: 'vet', isModerator: true });

    expect((await owner.get('/me')).body).toMatchObject({ role: 'owner', isModerator: false });
  });
});
