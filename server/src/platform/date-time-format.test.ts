import { expect, it } from 'vitest';
import { formatLocalDateTime } from './date-time-format.js';

it.each([
  ['en-GB', 'Tue 6 Apr, 09:30'],
  ['en-GB-u-hc-h12', 'Tue 6 Apr, 9:30 am'],
  ['en-US', 'Tue, Apr 6, 9:30 AM'],
  ['en-US-u-hc-h23', 'Tue, Apr 6, 09:30'],
])('formats an instant in %s as "%s"', (locale, expectedText) => {
  expect(formatLocalDateTime(new Date('2027-04-06T07:30Z'), 'Europe/Berlin', locale)).toBe(expectedText);
});
