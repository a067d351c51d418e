import fc from 'fast-check';

import { addToDate } from './calendar-date';
import { formatPetAge } from './pet-age';

const RUN_OPTIONS = { seed: 20270109, numRuns: 1000 };

const birthDateArbitrary = fc.nat(40 * 365).map((dayCount) => addToDate('1990-01-01', dayCount, 'day'));

function parseMonthCount(age: string) {
  const yearCount = Number(/(\d+) year/.exec(age)?.[1] ?? 0);
  const monthCount = Number(/(\d+) month/.exec(age)?.[1] ?? 0);
  return yearCount * 12 + monthCount;
}

it('counts n months on the nth monthly anniversary', () => {
  const property = fc.property(
    birthDateArbitrary,
    fc.integer({ min: 1, max: 600 }),
    (birthDate, monthCount) => {
      const anniversary = addToDate(birthDate, monthCount, 'month');

      expect(parseMonthCount(formatPetAge(birthDate, anniversary))).toBe(monthCount);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

it('counts n - 1 months on the day before the nth monthly anniversary', () => {
  const property = fc.property(
    birthDateArbitrary,
    fc.integer({ min: 1, max: 600 }),
    (birthDate, monthCount) => {
      const previousDay = addToDate(addToDate(birthDate, monthCount, 'month'), -1, 'day');

      expect(parseMonthCount(formatPetAge(birthDate, previousDay))).toBe(monthCount - 1);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

it('counts days during the first four weeks', () => {
  const property = fc.property(birthDateArbitrary, fc.integer({ min: 2, max: 27 }), (birthDate, dayCount) => {
    expect(formatPetAge(birthDate, addToDate(birthDate, dayCount, 'day'))).toBe(`${dayCount} days`);
  });

  fc.assert(property, RUN_OPTIONS);
});
