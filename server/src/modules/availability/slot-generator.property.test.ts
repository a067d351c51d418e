import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../platform/clock.js';
import { addDays, getLocalDate } from '../../platform/local-time.js';
import { createWholeDayPeriod } from './local-period.js';
import { findSlot, generateNextSlots, generateSlotDays } from './slot-generator.js';

fc.configureGlobal({ seed: 20270405, numRuns: 40 });

// Each date is a few days before a DST change in its zone.
const zoneArbitrary = fc.constantFrom(
  { timeZone: 'Europe/Berlin', date: '2027-03-24' },
  { timeZone: 'Europe/Berlin', date: '2027-10-27' },
  { timeZone: 'America/New_York', date: '2027-11-03' },
  { timeZone: 'America/Santiago', date: '2027-09-01' },
  { timeZone: 'Africa/Cairo', date: '2027-04-26' },
  { timeZone: 'Australia/Lord_Howe', date: '2027-09-29' },
);

const rangesArbitrary = fc.subarray(
  [
    { start: '00:00', end: '02:30' },
    { start: '03:00', end: '05:10' },
    { start: '09:05', end: '12:30' },
    { start: '22:00', end: '24:00' },
  ],
  { minLength: 1 },
);

const scenarioArbitrary = fc
  .record({
    zone: zoneArbitrary,
    minuteOfDay: fc.nat(1439),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 3 }),
    ranges: rangesArbitrary,
    slotMinutes: fc.constantFrom(15, 20, 30, 60),
    blockedDayOffsets: fc.array(fc.nat(10), { maxLength: 3 }),
    bookingMinuteOffsets: fc.array(fc.nat(10_000), { minLength: 10, maxLength: 50 }),
  })
  .map(({ zone, minuteOfDay, weekdays, ranges, slotMinutes, blockedDayOffsets, bookingMinuteOffsets }) => {
    const now = new Date(Date.parse(zone.date) + minuteOfDay * MINUTE_MS);
    const calendar = {
      timeZone: zone.timeZone,
      rules: weekdays.flatMap((weekday) => ranges.map((range) => ({ weekday, ...range, slotMinutes }))),
      blockedPeriods: blockedDayOffsets.map((dayOffset) =>
        createWholeDayPeriod(addDays(zone.date, dayOffset)),
      ),
      bookedRanges: bookingMinuteOffsets.map((minuteOffset) => ({
        startMs: now.getTime() + minuteOffset * MINUTE_MS,
        endMs: now.getTime() + (minuteOffset + 30) * MINUTE_MS,
      })),
    };
    const slots = generateSlotDays(calendar, now).flatMap((day) => day.slots);
    return { now, calendar, slotMinutes, slots };
  });

it('lists slots in order without overlap', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ slots }) => {
      const boundaries = slots.flatMap((slot) => [slot.startsAt.getTime(), slot.endsAt.getTime()]);

      expect(boundaries).toEqual(boundaries.toSorted((first, second) => first - second));
    }),
  );
});

it('gives each slot the length of its rule', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ slots, slotMinutes }) => {
      expect(
        slots.filter((slot) => slot.endsAt.getTime() - slot.startsAt.getTime() !== slotMinutes * MINUTE_MS),
      ).toEqual([]);
    }),
  );
});

it('lists no slot within 1 hour', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ slots, now }) => {
      expect(slots.filter((slot) => slot.startsAt.getTime() - now.getTime() < HOUR_MS)).toEqual([]);
    }),
  );
});

it('lists no slot that overlaps a booking', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ slots, calendar }) => {
      const bookedSlots = slots.filter((slot) =>
        calendar.bookedRanges.some(
          (range) => range.startMs < slot.endsAt.getTime() && slot.startsAt.getTime() < range.endMs,
        ),
      );

      expect(bookedSlots).toEqual([]);
    }),
  );
});

it('lists no slot on a blocked date', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ slots, calendar }) => {
      const slotDates = new Set(slots.map((slot) => getLocalDate(slot.startsAt, calendar.timeZone)));

      expect(calendar.blockedPeriods.filter((period) => slotDates.has(period.startDate))).toEqual([]);
    }),
  );
});

it('finds every listed slot by its start', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ slots, calendar, now }) => {
      expect(slots.map((slot) => findSlot(calendar, now, slot.startsAt))).toEqual(slots);
    }),
  );
});

it('returns the first listed slots as the next slots', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.integer({ min: 1, max: 50 }), ({ slots, calendar, now }, slotCount) => {
      expect(generateNextSlots(calendar, now, slotCount)).toEqual(slots.slice(0, slotCount));
    }),
  );
});
