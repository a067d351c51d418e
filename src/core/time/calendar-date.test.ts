import { addToDate, convertToInstant, countDaysBetween, getCalendarDate, getWeekday } from './calendar-date';

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['America/Los_Angeles', '2027-09-10'],
  ['Europe/Berlin', '2027-09-11'],
])('returns the calendar date of an instant in %s', (timeZone, expectedDate) => {
  expect(getCalendarDate('2027-09-11T04:00:00Z', timeZone)).toBe(expectedDate);
});

it.each([
  ['Asia/Kathmandu', '2027-04-05', '09:30', '2027-04-05T03:45:00Z'],
  ['America/New_York', '2027-03-14', '05:00', '2027-03-14T09:00:00Z'],
  ['Pacific/Auckland', '2027-04-03', '20:00', '2027-04-03T07:00:00Z'],
])('after the phone moves to %s, converts %s %s to %s', (timeZone, date, timeOfDay, expectedInstant) => {
  jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars').mockReturnValue([{ timeZone }]);

  expect(convertToInstant(date, timeOfDay)).toEqual(new Date(expectedInstant));
});

it('clamps a month addition to the last day of a shorter month', () => {
  expect(addToDate('2027-01-31', 1, 'month')).toBe('2027-02-28');
});

it('counts whole days across a daylight saving transition', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('numbers Sunday as weekday 7', () => {
  expect(getWeekday('2027-01-17')).toBe(7);
});
