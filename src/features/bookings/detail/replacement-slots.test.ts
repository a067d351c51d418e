import { buildSlot } from '@dev/in-memory-api/routes/slots';

import { listReplacementSlots } from './replacement-slots';

function buildSlots(dates: string[]) {
  const days = dates.map((date) => ({
    date,
    isClosed: false,
    slots: [buildSlot(`${date}T09:00:00.000Z`), buildSlot(`${date}T14:00:00.000Z`)],
  }));
  return { timeZone: 'Europe/London', days };
}

it("returns one slot for each of the four days nearest to the booking's", () => {
  const slots = buildSlots([
    '2027-01-12',
    '2027-01-19',
    '2027-01-21',
    '2027-01-22',
    '2027-01-23',
    '2027-01-30',
  ]);

  expect(listReplacementSlots(slots, { startsAt: '2027-01-20T10:00:00.000Z' })).toMatchObject([
    { startsAt: '2027-01-19T09:00:00.000Z' },
    { startsAt: '2027-01-21T09:00:00.000Z' },
    { startsAt: '2027-01-22T09:00:00.000Z' },
    { startsAt: '2027-01-23T09:00:00.000Z' },
  ]);
});

it("omits the booking's own slot", () => {
  const slots = buildSlots(['2027-01-20']);

  expect(listReplacementSlots(slots, { startsAt: '2027-01-20T09:00:00.000Z' })).toMatchObject([
    { startsAt: '2027-01-20T14:00:00.000Z' },
  ]);
});
