import { formatDate } from './format-date';

jest.mock('@/core/format/locale', () => ({ deviceLocale: 'en-US' }));

describe('formatDate in en-US', () => {
  it('puts the month before the day', () => {
    expect(formatDate('2027-01-13', 'weekdayMedium')).toBe('Wed, Jan 13');
  });

  it('puts the weekday before a day without a month', () => {
    expect(formatDate('2027-01-13', 'weekdayDay')).toBe('Wed 13');
  });
});
