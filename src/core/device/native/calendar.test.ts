import { getNativeModule } from '@dev/testing/native-modules';

import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

const calendarModule = getNativeModule('ExpoCalendar');

const EVENT = {
  title: 'Biscuit at the vet',
  startsAt: new Date('2027-04-06T09:00:00Z'),
  endsAt: new Date('2027-04-06T09:30:00Z'),
  location: '14 Elm Street',
};

it('prefills the event editor', async () => {
  await nativeCalendar.addEvent(EVENT);

  expect(calendarModule.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Biscuit at the vet',
    startDate: '2027-04-06T09:00:00.000Z',
    endDate: '2027-04-06T09:30:00.000Z',
    location: '14 Elm Street',
    notes: '',
  });
});

it.each(
  Platform.select({
    ios: [
      ['16.4', 1],
      ['17.0', 0],
    ],
    android: [[34, 0]],
  }),
)('on system version %s requests the permission %i times', async (systemVersion, expectedRequestCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);

  await nativeCalendar.addEvent(EVENT);

  expect(calendarModule.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedRequestCount);
});
