import { formatExpiry } from './expiry';

it.each([
  ['2027-01-12T12:59:00Z', 'Expires in 3 h'],
  ['2027-01-12T10:00:00Z', 'Expires in 1 h'],
  ['2027-01-12T09:00:20Z', 'Expires in 1 min'],
  ['2027-01-12T09:00:00Z', 'Expired'],
])('formats %s at 09:00 as "%s"', (expiresAt, expectedText) => {
  expect(formatExpiry(expiresAt, new Date('2027-01-12T09:00:00Z'))).toBe(expectedText);
});
