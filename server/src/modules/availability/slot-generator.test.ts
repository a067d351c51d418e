import { describe, expect, it } from 'vitest';
import { getLocalTime } from '../../platform/local-time.js';
import type { AvailabilityRule } from './availability.schemas.js';
import { createWholeDayPeriod } from './local-period.js';
import { findSlot, generateNextSlots, generateSlotDays } from './slot-generator.js';
import type { VetCalendar } from './vet-calendar.js';

const MONDAY = '2027-04-05';
const MONDAY_MIDNIGHT = new Date('2027-04-05T00:00+02:00');

function createCalendar(fields: Partial<VetCalendar> = {}): VetCalendar {
  return {
    timeZone: 'Europe/Berlin',
    rules: createRules('09:00', '11:00'),
    blockedPeriods: [],
    bookedRanges: [],
    ...fields,
  };
}

function createRules(start: string, end: string, slotMinutes: AvailabilityRule['slotMinutes'] = 30) {
  return [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start, end, slotMinutes }));
}

function createMondayRange(start: string, end: string) {
  return { startMs: Date.parse(`${MONDAY}T${start}+02:00`), endMs: Date.parse(`${MONDAY}T${end}+02:00`) };
}

function listSlots(calendar: VetCalendar, date: string, now: Date) {
  return generateSlotDays(calendar, now).find((day) => day.date === date)?.slots;
}

function listMondayTimes(calendar: VetCalendar, now = MONDAY_MIDNIGHT) {
  return listSlots(calendar, MONDAY, now)?.map((slot) => getLocalTime(slot.startsAt, calendar.timeZone));
}

function listUtcStarts(calendar: VetCalendar, date: string, listedOn: string) {
  return listSlots(calendar, date, new Date(listedOn))?.map((slot) =>
    slot.startsAt.toISOString().slice(5, 16),
  );
}

describe('generateSlotDays', () => {
  it('lists today and the next 29 days in the zone of the clinic', () => {
    const days = generateSlotDays(
      createCalendar({ timeZone: 'Pacific/Auckland' }),
      new Date('2027-04-05T13:00Z'),
    );

    expect([days.length, days.at(0)?.date, days.at(-1)?.date]).toEqual([30, '2027-04-06', '2027-05-05']);
  });

  it('ends each slot within its range', () => {
    const rules = [...createRules('09:00', '12:30', 60), ...createRules('13:30', '17:00', 60)];

    expect(listMondayTimes(createCalendar({ rules }))).toEqual([
      '09:00',
      '10:00',
      '11:00',
      '13:30',
      '14:30',
      '15:30',
    ]);
  });

  it('offers the last slot of a range that ends at 24:00', () => {
    expect(listMondayTimes(createCalendar({ rules: createRules('23:00', '24:00') }))).toEqual([
      '23:00',
      '23:30',
    ]);
  });

  it('omits slots that start in less than 1 hour', () => {
    expect(listMondayTimes(createCalendar(), new Date('2027-04-05T09:00+02:00'))).toEqual(['10:00', '10:30']);
  });

  it('omits each slot that overlaps a booking of another length', () => {
    const calendar = createCalendar({
      rules: createRules('09:00', '11:00', 20),
      bookedRanges: [createMondayRange('10:00', '10:30')],
    });

    expect(listMondayTimes(calendar)).toEqual(['09:00', '09:20', '09:40', '10:40']);
  });

  it('omits each slot that overlaps a blocked part of the day', () => {
    const blockedPeriods = [{ startDate: MONDAY, start: '09:45', endDate: MONDAY, end: '10:30' }];

    expect(listMondayTimes(createCalendar({ blockedPeriods }))).toEqual(['09:00', '10:30']);
  });

  it.each([
    { date: '2027-07-04', expectedStarts: ['07-05T00:00'] },
    { date: '2027-07-05', expectedStarts: [] },
  ])('applies a blocked 5 July in the zone of the clinic on $date', ({ date, expectedStarts }) => {
    const calendar = createCalendar({
      timeZone: 'America/Los_Angeles',
      rules: createRules('17:00', '17:30'),
      blockedPeriods: [createWholeDayPeriod('2027-07-05')],
    });

    expect(listUtcStarts(calendar, date, '2027-07-01')).toEqual(expectedStarts);
  });

  it.each([
    { condition: 'has no rule', fields: { rules: [] }, isClosed: true },
    { condition: 'is blocked', fields: { blockedPeriods: [createWholeDayPeriod(MONDAY)] }, isClosed: true },
    {
      condition: 'is fully booked',
      fields: { bookedRanges: [createMondayRange('09:00', '11:00')] },
      isClosed: false,
    },
  ])('sets isClosed to $isClosed for a day that $condition', ({ fields, isClosed }) => {
    const [monday] = generateSlotDays(createCalendar(fields), MONDAY_MIDNIGHT);

    expect(monday).toEqual({ date: MONDAY, isClosed, slots: [] });
  });
});

describe('generateSlotDays around a DST change', () => {
  it.each([
    ['America/New_York', '2027-11-01', '09:00', '2027-10-25', '11-01T13:00'],
    ['America/New_York', '2027-11-08', '09:00', '2027-10-25', '11-08T14:00'],
    ['America/New_York', '2027-03-14', '12:30', '2027-03-01', '03-14T16:30'],
    ['America/New_York', '2027-11-07', '12:30', '2027-11-01', '11-07T17:30'],
    ['Africa/Cairo', '2027-04-30', '09:00', '2027-04-20', '04-30T06:00'],
    ['Africa/Cairo', '2027-04-30', '00:00', '2027-04-20', '04-29T22:00'],
    ['Australia/Lord_Howe', '2027-04-04', '09:00', '2027-04-01', '04-03T22:30'],
  ])('starts the day in %s on %s at %s local time', (timeZone, date, start, listedOn, expectedStart) => {
    const calendar = createCalendar({ timeZone, rules: createRules(start, '18:00') });

    expect(listUtcStarts(calendar, date, listedOn)?.at(0)).toBe(expectedStart);
  });

  it('offers no slot for the skipped hour', () => {
    const calendar = createCalendar({ rules: createRules('01:00', '04:00', 60) });

    expect(listUtcStarts(calendar, '2027-03-28', '2027-03-20')).toEqual(['03-28T00:00', '03-28T01:00']);
  });

  it('offers both occurrences of the repeated hour', () => {
    const calendar = createCalendar({ rules: createRules('02:00', '03:00', 60) });

    expect(listUtcStarts(calendar, '2027-10-31', '2027-10-20')).toEqual(['10-31T00:00', '10-31T01:00']);
  });

  it('offers no slot twice when a range ends in the skipped hour', () => {
    const calendar = createCalendar({
      rules: [...createRules('01:30', '02:30'), ...createRules('03:00', '04:00')],
    });

    expect(listUtcStarts(calendar, '2027-03-28', '2027-03-20')).toEqual([
      '03-28T00:30',
      '03-28T01:00',
      '03-28T01:30',
    ]);
  });

  it('blocks all 25 hours of a blocked date', () => {
    const calendar = createCalendar({
      rules: createRules('00:00', '24:00'),
      blockedPeriods: [createWholeDayPeriod('2027-10-31')],
    });

    expect(listUtcStarts(calendar, '2027-10-31', '2027-10-20')).toEqual([]);
  });
});

describe('generateNextSlots', () => {
  it('continues on the next open day', () => {
    const calendar = createCalendar({
      rules: [{ weekday: 7, start: '09:00', end: '10:00', slotMinutes: 30 }],
    });

    expect(generateNextSlots(calendar, MONDAY_MIDNIGHT, 3).map((slot) => slot.startsAt)).toEqual([
      new Date('2027-04-11T09:00+02:00'),
      new Date('2027-04-11T09:30+02:00'),
      new Date('2027-04-18T09:00+02:00'),
    ]);
  });
});

describe('findSlot', () => {
  const startsAt = new Date('2027-04-05T10:00+02:00');

  it('finds a slot that starts in exactly 1 hour', () => {
    expect(findSlot(createCalendar(), new Date('2027-04-05T09:00:00+02:00'), startsAt)).toEqual({
      startsAt,
      endsAt: new Date('2027-04-05T10:30+02:00'),
    });
  });

  it('finds no slot 1 second later', () => {
    expect(findSlot(createCalendar(), new Date('2027-04-05T09:00:01+02:00'), startsAt)).toBeUndefined();
  });

  it.each([
    ['2027-03-14T16:30Z', '2027-03-01'],
    ['2027-11-07T17:30Z', '2027-11-01'],
  ])('finds %s on the day of a DST change', (instant, now) => {
    const calendar = createCalendar({ timeZone: 'America/New_York', rules: createRules('12:30', '13:00') });

    expect(findSlot(calendar, new Date(now), new Date(instant))?.startsAt).toEqual(new Date(instant));
  });

  it.each([
    ['between two slot starts', '2027-04-05T10:10+02:00'],
    ['outside the hours', '2027-04-05T11:00+02:00'],
    ['on day 31', '2027-05-05T10:00+02:00'],
  ])('finds no slot %s', (_description, instant) => {
    expect(findSlot(createCalendar(), MONDAY_MIDNIGHT, new Date(instant))).toBeUndefined();
  });
});
