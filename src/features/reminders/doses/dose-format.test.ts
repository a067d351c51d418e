import { buildDoseLog } from '@dev/in-memory-api/routes/doses';

import { formatLogStart } from './dose-format';

it.each([
  ['2026-06-01', 'from 12 Jan'],
  ['2027-01-12', null],
])('for a course from %s, formats a log that starts on 12 January as %j', (startOn, expectedText) => {
  const log = buildDoseLog({ startOn, doses: [{ dueAt: '2027-01-12T08:00:00.000Z', status: 'given' }] });

  expect(formatLogStart(log)).toBe(expectedText);
});
