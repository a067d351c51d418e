import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { createBookableVet } from '../support/availability.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet, createVetWithoutProfile } from '../support/vets.js';

const server = await useTestServer();
const MORNING = { weekday: 1, start: '09:00', end: '12:30', slotMinutes: 30 };
const EVENING = { weekday: 1, start: '20:00', end: '24:00', slotMinutes: 20 };

describe('PUT /me/availability', () => {
  it('returns the rules of a pending vet, sorted by time', async () => {
    const vet = await createPendingVet(server);

    const response = await vet.put('/me/availability', { rules: [EVENING, MORNING] });

    expect(response).toMatchObject({ status: 200, body: { rules: [MORNING, EVENING] } });
  });

  it('replaces all earlier rules', async () => {
    const vet = await createBookableVet(server);

    await vet.put('/me/availability', { rules: [EVENING] });

    expect((await vet.get('/me/availability')).body).toEqual({ rules: [EVENING] });
  });

  it('accepts a range that starts where another ends', async () => {
    const vet = await createPendingVet(server);

    const response = await vet.put('/me/availability', { rules: [MORNING, { ...EVENING, start: '12:30' }] });

    expect(response.status).toBe(200);
  });

  it.each([
    ['overlapping ranges', { start: '12:00' }, 'rules.1'],
    ['an end before the start', { end: '19:00' }, 'rules.1.end'],
    ['a range shorter than one slot', { end: '20:15' }, 'rules.1.end'],
    ['an end after midnight', { end: '24:30' }, 'rules.1.end'],
    ['an unsupported slot length', { slotMinutes: 45 }, 'rules.1.slotMinutes'],
    ['weekday 0', { weekday: 0 }, 'rules.1.weekday'],
  ])('returns 400 for %s', async (_description, fields, expectedField) => {
    const vet = await createPendingVet(server);

    const response = await vet.put('/me/availability', { rules: [MORNING, { ...EVENING, ...fields }] });

    expect(response).toMatchObject({
      status: 400,
      body: { fieldErrors: { [expectedField]: expect.any(String) } },
    });
  });

  it('keeps the rules of one request when two arrive concurrently', async () => {
    const vet = await createPendingVet(server);

    await Promise.all([
      vet.put('/me/availability', { rules: [MORNING] }),
      vet.put('/me/availability', { rules: [EVENING] }),
    ]);

    expect((await vet.get('/me/availability')).body.rules).toHaveLength(1);
  });

  it('returns 403 for an owner', async () => {
    const owner = await createTestOwner(server);

    expect(await owner.put('/me/availability', { rules: [MORNING] })).toMatchObject({ status: 403 });
  });

  it('returns 404 for a vet without a profile', async () => {
    const vet = await createVetWithoutProfile(server);

    expect(await vet.put('/me/availability', { rules: [MORNING] })).toMatchObject({ status: 404 });
  });
});
