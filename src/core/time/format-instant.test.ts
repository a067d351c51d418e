import {
  formatRelativeDateTime,
  formatTimeAgo,
  formatTimeOfDay,
  formatTimeZoneLabel,
} from './format-instant';

const NOW = new Date('2027-01-12T09:00:00Z');

describe('formatRelativeDateTime', () => {
  it.each([
    ['2027-01-12T20:00:00Z', 'Today, 20:00'],
    ['2027-01-13T10:30:00Z', 'Tomorrow, 10:30'],
    ['2027-01-14T09:00:00Z', 'Thu 14 Jan, 09:00'],
    ['2028-01-14T09:00:00Z', '14 Jan 2028, 09:00'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatRelativeDateTime(instant, NOW)).toBe(expectedText);
  });

  it('determines the day in the given time zone', () => {
    expect(formatRelativeDateTime('2027-01-13T01:00:00Z', NOW, 'America/Los_Angeles')).toBe('Today, 17:00');
  });
});

describe('formatTimeAgo', () => {
  it.each([
    ['2027-01-12T09:00:20Z', 'just now'],
    ['2027-01-12T08:55:00Z', '5 min ago'],
    ['2027-01-12T06:30:00Z', '2 h ago'],
    ['2027-01-11T20:00:00Z', '13 h ago'],
    ['2027-01-09T20:00:00Z', '3 days ago'],
    ['2026-11-02T08:00:00Z', '2 Nov 2026'],
  ])('formats %s as "%s"', (instant, expectedText) => {
    expect(formatTimeAgo(instant, NOW)).toBe(expectedText);
  });
});

describe('formatTimeZoneLabel', () => {
  it('names a zone whose offset differs from the device zone', () => {
    expect(formatTimeZoneLabel(NOW, 'America/New_York')).toBe('New York time');
  });

  it('returns null for another zone with the same offset', () => {
    expect(formatTimeZoneLabel(NOW, 'Europe/Lisbon')).toBeNull();
  });
});

describe('formatTimeOfDay', () => {
  it('applies no zone offset', () => {
    expect(formatTimeOfDay('08:00')).toBe('08:00');
  });

  it("follows the phone's 12-hour setting in a 24-hour locale", () => {
    jest
      .spyOn(jest.requireMock('expo-localization'), 'getCalendars')
      .mockReturnValueOnce([{ uses24hourClock: false }]);

    expect(formatTimeOfDay('14:30')).toBe('2:30\u00A0pm');
  });
});
