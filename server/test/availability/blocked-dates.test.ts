import { describe, expect, it } from 'vitest';
import { MAX_BLOCKED_PERIOD_COUNT } from '../../src/modules/availability/blocked-periods.service.js';
import { addDays } from '../../src/platform/local-time.js';
import { createBookableVet, listSlotStarts } from '../support/availability.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();
const TUESDAY = '2027-04-06';

describe('PUT /me/blocked-dates/{date}', () => {
  it('removes the slots of the date', async () => {
    const vet = await createBookableVet(server);

    await vet.put(`/me/blocked-dates/${TUESDAY}`);

    expect(await listSlotStarts(vet, TUESDAY)).toEqual([]);
  });

  it('stores one period when the request is repeated', async () => {
    const vet = await createBookableVet(server);
    await vet.put(`/me/blocked-dates/${TUESDAY}`);

    await vet.put(`/me/blocked-dates/${TUESDAY}`);

    expect((await vet.get('/me/blocked-periods')).body.items).toMatchObject([
      { startDate: TUESDAY, start: '00:00', endDate: TUESDAY, end: '24:00' },
    ]);
  });

  it.each(['2027-04-04', '2027-02-30', 'tomorrow'])('returns 400 for the date %s', async (date) => {
    const vet = await createBookableVet(server);

    expect(await vet.put(`/me/blocked-dates/${date}`)).toMatchObject({ status: 400 });
  });

  it('returns 409 past the limit of current periods', async () => {
    const vet = await createBookableVet(server);
    await Promise.all(
      Array.from({ length: MAX_BLOCKED_PERIOD_COUNT }, (_value, index) =>
        vet.put(`/me/blocked-dates/${addDays(TUESDAY, index + 1)}`),
      ),
    );

    const response = await vet.put(`/me/blocked-dates/${TUESDAY}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'blocked_period_limit_reached' } });
  });
});

describe('DELETE /me/blocked-dates/{date}', () => {
  it('offers the slots of the date again', async () => {
    const vet = await createBookableVet(server);
    await vet.put(`/me/blocked-dates/${TUESDAY}`);

    await vet.delete(`/me/blocked-dates/${TUESDAY}`);

    expect(await listSlotStarts(vet, TUESDAY)).toHaveLength(16);
  });

  it('keeps the other days of a longer period', async () => {
    const vet = await createBookableVet(server);
    await vet.post('/me/blocked-periods', {
      startDate: TUESDAY,
      start: '13:00',
      endDate: '2027-04-09',
      end: '24:00',
    });

    await vet.delete('/me/blocked-dates/2027-04-07');

    expect((await vet.get('/me/blocked-periods')).body.items).toMatchObject([
      { startDate: TUESDAY, start: '13:00', endDate: TUESDAY, end: '24:00' },
      { startDate: '2027-04-08', start: '00:00', endDate: '2027-04-09', end: '24:00' },
    ]);
  });
});

describe('GET /me/blocked-periods', () => {
  it('omits a period that ended before today', async () => {
    const vet = await createBookableVet(server);
    await vet.put(`/me/blocked-dates/${TUESDAY}`);

    server.clock.setTime('2027-04-07T00:00+02:00');

    expect((await vet.get('/me/blocked-periods')).body.items).toEqual([]);
  });
});

describe('DELETE /me/blocked-periods/{id}', () => {
  async function createVetWithBlockedDate() {
    const vet = await createBookableVet(server);
    await vet.put(`/me/blocked-dates/${TUESDAY}`);
    return { vet, periodId: (await vet.get('/me/blocked-periods')).body.items[0].id };
  }

  it('offers the slots of the period again', async () => {
    const { vet, periodId } = await createVetWithBlockedDate();

    await vet.delete(`/me/blocked-periods/${periodId}`);

    expect(await listSlotStarts(vet, TUESDAY)).toHaveLength(16);
  });

  it('keeps the period of another vet', async () => {
    const { vet, periodId } = await createVetWithBlockedDate();
    const otherVet = await createBookableVet(server);

    await otherVet.delete(`/me/blocked-periods/${periodId}`);

    expect(await listSlotStarts(vet, TUESDAY)).toEqual([]);
  });
});
