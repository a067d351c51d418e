import { getDateTimeLocale } from './date-time-locale';

jest.mock('@/core/format/locale', () => ({ deviceLocale: 'en-US-u-fw-mon' }));

it.each([
  [true, 'en-US-u-hc-h23'],
  [false, 'en-US-u-hc-h12'],
  [null, 'en-US'],
])('with uses24hourClock %s, returns %s', (uses24hourClock, expectedLocale) => {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getCalendars')
    .mockReturnValueOnce([{ uses24hourClock }]);

  expect(getDateTimeLocale()).toBe(expectedLocale);
});
