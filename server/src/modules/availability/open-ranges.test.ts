import { describe, expect, it } from 'vitest';
import { getLocalTime } from '../../platform/local-time.js';
import { listOpenRanges } from './open-ranges.js';

const MONDAY = '2027-04-05';
const TIME_ZONE = 'Europe/Berlin';
const FULL_DAY = { start: '09:00', end: '17:00' };

type LocalRange = typeof FULL_DAY;

function listLocalOpenRanges(openingHours: LocalRange[], blockedHours: LocalRange[]) {
  const calendar = {
    timeZone: TIME_ZONE,
    rules: openingHours.map((range) => ({ ...range, weekday: 1, slotMinutes: 30 as const })),
    blockedPeriods: blockedHours.map((range) => ({ ...range, startDate: MONDAY, endDate: MONDAY })),
    bookedRanges: [],
  };
  return listOpenRanges(calendar, MONDAY).map(
    ({ startMs, endMs }) =>
      `${getLocalTime(new Date(startMs), TIME_ZONE)}-${getLocalTime(new Date(endMs), TIME_ZONE)}`,
  );
}

describe('listOpenRanges', () => {
  it.each([
    { start: '00:00', end: '24:00', expected: [] },
    { start: '08:00', end: '10:15', expected: ['10:15-17:00'] },
    { start: '12:00', end: '13:00', expected: ['09:00-12:00', '13:00-17:00'] },
    { start: '18:00', end: '19:00', expected: ['09:00-17:00'] },
  ])('returns $expected for 09:00-17:00 with $start-$end blocked', ({ start, end, expected }) => {
    expect(listLocalOpenRanges([FULL_DAY], [{ start, end }])).toEqual(expected);
  });

  it.each([
    { start: '17:00', expected: ['09:00-20:00'] },
    { start: '18:00', expected: ['09:00-17:00', '18:00-20:00'] },
  ])('returns $expected for 09:00-17:00 and $start-20:00', ({ start, expected }) => {
    expect(listLocalOpenRanges([FULL_DAY, { start, end: '20:00' }], [])).toEqual(expected);
  });
});
