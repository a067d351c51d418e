import { buildDoseLog } from '@dev/in-memory-api/routes/doses';

import { formatCourseDates, formatLogStart } from './dose-format';

it.each([
  ['2026-06-01', 'from 12 Jan'],
  ['2027-01-12', null],
])('for a course from %s, formats a log that starts on 12 January as %j', (startOn, expectedText) => {
  const log = buildDoseLog({ startOn, doses: [{ dueAt: '2027-01-12T08:00:00.000Z', status: 'given' }] });

  expect(formatLogStart(log)).toBe(expectedText);
});

it.each([
  ['2027-04-03', '2027-04-12', '3 Apr to 12 Apr 2027'],
  ['2026-04-03', '2027-04-12', '3 Apr 2026 to 12 Apr 2027'],
  ['2027-04-03', null, 'From 3 Apr 2027'],
])('formats a course from %s to %s as "%s"', (startOn, endOn, expectedText) => {
  expect(formatCourseDates({ startOn, endOn })).toBe(expectedText);
});
