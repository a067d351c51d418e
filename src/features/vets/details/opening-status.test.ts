import { formatOpeningStatus } from './opening-status';

const MONDAY_HOURS = [
  { weekday: 1, start: '09:00', end: '12:30', slotMinutes: 30 },
  { weekday: 1, start: '13:30', end: '17:00', slotMinutes: 30 },
];

it.each([
  ['2027-04-05T08:59:00-04:00', 'Opens at 09:00'],
  ['2027-04-05T09:00:00-04:00', 'Open until 12:30'],
  ['2027-04-05T12:30:00-04:00', 'Opens at 13:30'],
  ['2027-04-05T17:00:00-04:00', 'Closed now'],
  ['2027-04-06T10:00:00-04:00', 'Closed now'],
])('formats %s in the zone of the clinic as "%s"', (now, expectedStatus) => {
  const vet = { openingHours: MONDAY_HOURS, timeZone: 'America/New_York' };

  expect(formatOpeningStatus(vet, new Date(now))).toBe(expectedStatus);
});

it('returns null without opening hours', () => {
  expect(formatOpeningStatus({ openingHours: [], timeZone: 'Europe/London' }, new Date())).toBeNull();
});
