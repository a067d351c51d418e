import { buildVet } from '@dev/in-memory-api/routes/vets';

import { formatOpeningStatus } from './opening-status';

const MONDAY_10_AM = new Date('2027-04-05T10:00:00-04:00');

const NEW_YORK_VET = buildVet({
  timeZone: 'America/New_York',
  openingHours: [{ weekday: 1, start: '09:00', end: '17:00', slotMinutes: 30 }],
  openRangesToday: [
    { opensAt: '2027-04-05T09:00:00-04:00', closesAt: '2027-04-05T12:30:00-04:00' },
    { opensAt: '2027-04-05T13:30:00-04:00', closesAt: '2027-04-05T17:00:00-04:00' },
  ],
});

it.each([
  ['2027-04-05T08:59:00-04:00', 'Opens at 09:00'],
  ['2027-04-05T09:00:00-04:00', 'Open until 12:30'],
  ['2027-04-05T12:30:00-04:00', 'Opens at 13:30'],
  ['2027-04-05T17:00:00-04:00', 'Closed now'],
])('formats %s in the zone of the clinic as "%s"', (now, expectedStatus) => {
  expect(formatOpeningStatus(NEW_YORK_VET, new Date(now))).toBe(expectedStatus);
});

it('returns "Closed today" on a day without open ranges', () => {
  expect(formatOpeningStatus({ ...NEW_YORK_VET, openRangesToday: [] }, MONDAY_10_AM)).toBe('Closed today');
});

it('returns null without opening hours', () => {
  expect(formatOpeningStatus(buildVet({ openingHours: [] }), MONDAY_10_AM)).toBeNull();
});
