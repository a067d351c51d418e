import { countSlots, getInitialDayHours, listRangeErrors } from './day-hours';

const MORNING = { start: '09:00', end: '12:30' };

it('counts only the slots that end within their range', () => {
  expect(countSlots({ ranges: [MORNING, { start: '22:30', end: '24:00' }], slotMinutes: 60 })).toBe(4);
});

it('starts a closed weekday with the hours of the first open one', () => {
  const rules = [{ weekday: 2, ...MORNING, slotMinutes: 20 }];

  expect(getInitialDayHours(rules, 6)).toEqual({ ranges: [MORNING], slotMinutes: 20 });
});

it.each([
  ['12:30', '17:00', undefined],
  ['12:00', '17:00', 'This overlaps 09:00 – 12:30.'],
  ['17:00', '14:00', 'The end must be after the start.'],
  ['14:00', '14:20', 'This is too short for a 30-minute visit.'],
])('validates a second range from %s to %s', (start, end, expectedError) => {
  expect(listRangeErrors({ ranges: [MORNING, { start, end }], slotMinutes: 30 })).toEqual([
    undefined,
    expectedError,
  ]);
});
