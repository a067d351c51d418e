import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { addMilliseconds } from '../../platform/clock.js';
import { addDays, getLocalDate, getLocalTime } from '../../platform/local-time.js';
import { findAdjacentOccurrences, findNextOccurrence, type Recurrence } from './recurrence.js';

describe('findNextOccurrence', () => {
  it.each([
    ['daily', '2027-03-27', '08:00', '2027-03-01T00:00Z', '2027-03-27T07:00Z'],
    ['daily', '2027-03-27', '08:00', '2027-03-27T07:00Z', '2027-03-28T06:00Z'],
    ['daily', '2027-03-01', '02:30', '2027-03-27T01:30Z', '2027-03-28T01:30Z'],
    ['daily', '2027-03-01', '02:30', '2027-03-28T01:30Z', '2027-03-29T00:30Z'],
    ['daily', '2027-03-01', '02:30', '2027-10-30T00:30Z', '2027-10-31T00:30Z'],
    ['daily', '2027-03-01', '02:30', '2027-10-31T00:30Z', '2027-11-01T01:30Z'],
    ['weekly', '2027-03-22', '08:00', '2027-03-22T07:00Z', '2027-03-29T06:00Z'],
    ['monthly', '2027-01-31', '09:00', '2027-01-31T08:00Z', '2027-02-28T08:00Z'],
    ['monthly', '2027-01-31', '09:00', '2027-02-28T08:00Z', '2027-03-31T07:00Z'],
    ['monthly', '2027-01-31', '09:00', '2027-03-31T07:00Z', '2027-04-30T07:00Z'],
    ['yearly', '2028-02-29', '09:00', '2028-02-29T08:00Z', '2029-02-28T08:00Z'],
    ['yearly', '2028-02-29', '09:00', '2031-02-28T08:00Z', '2032-02-29T08:00Z'],
  ] as const)(
    '%s from %s %s in Berlin follows %s with %s',
    (repeat, startOn, timeOfDay, instant, expected) => {
      const recurrence = { repeat, startOn, timeOfDay, timeZone: 'Europe/Berlin', endOn: null };

      expect(findNextOccurrence(recurrence, new Date(instant))).toEqual(new Date(expected));
    },
  );

  it.each([
    ['none', null],
    ['daily', '2027-04-11'],
  ] as const)('returns null after the last occurrence with repeat %s and endOn %s', (repeat, endOn) => {
    const recurrence = {
      repeat,
      startOn: '2027-04-05',
      timeOfDay: '08:00',
      timeZone: 'Europe/Berlin',
      endOn,
    };

    expect(findNextOccurrence(recurrence, new Date('2027-04-11T06:00Z'))).toBeNull();
  });
});

describe('an endless recurrence', () => {
  const OPTIONS = { seed: 20270405, numRuns: 300 };
  const recurrences = fc.record({
    startOn: fc.nat(3000).map((dayCount) => addDays('2024-01-01', dayCount)),
    // No zone below skips these times at a DST change.
    timeOfDay: fc.constantFrom('00:00', '08:00', '12:45', '23:59'),
    timeZone: fc.constantFrom(
      'Europe/Berlin',
      'America/Los_Angeles',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    repeat: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
    endOn: fc.constant(null),
  });
  const instants = fc.date({ min: new Date('2023-01-01'), max: new Date('2045-01-01'), noInvalidDate: true });

  function getNextOccurrence(recurrence: Recurrence, instant: Date) {
    const occurrence = findNextOccurrence(recurrence, instant);
    assert(occurrence);
    return occurrence;
  }

  it('has its adjacent occurrences on either side of an instant', () => {
    const property = fc.property(recurrences, instants, (recurrence, instant) => {
      const { latest, next } = findAdjacentOccurrences(recurrence, instant);

      expect(Number(latest)).toBeLessThanOrEqual(instant.getTime());
      expect(Number(next)).toBeGreaterThan(instant.getTime());
    });
    fc.assert(property, OPTIONS);
  });

  it('has no occurrence between two adjacent ones', () => {
    const property = fc.property(recurrences, instants, (recurrence, instant) => {
      const instantBeforeNext = addMilliseconds(getNextOccurrence(recurrence, instant), -1);

      expect(findAdjacentOccurrences(recurrence, instantBeforeNext)).toEqual(
        findAdjacentOccurrences(recurrence, instant),
      );
    });
    fc.assert(property, OPTIONS);
  });

  it('keeps its local time', () => {
    const property = fc.property(recurrences, instants, (recurrence, instant) => {
      const occurrence = getNextOccurrence(recurrence, instant);

      expect(getLocalTime(occurrence, recurrence.timeZone)).toBe(recurrence.timeOfDay);
    });
    fc.assert(property, OPTIONS);
  });

  it("keeps its day of the month, or takes the month's last day, when monthly", () => {
    const property = fc.property(recurrences, instants, (recurrence, instant) => {
      const occurrence = getNextOccurrence({ ...recurrence, repeat: 'monthly' }, instant);
      const date = new Date(getLocalDate(occurrence, recurrence.timeZone));
      const lastDay = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)).getUTCDate();

      expect(date.getUTCDate()).toBe(Math.min(new Date(recurrence.startOn).getUTCDate(), lastDay));
    });
    fc.assert(property, OPTIONS);
  });
});
