import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter, CalendarEvent } from '../types/external-apps';

/** The event editor runs outside the app's process on Android and from iOS 17, and then needs no permission. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

async function addEvent({ title, startsAt, endsAt, location, notes = '' }: CalendarEvent): Promise<void> {
  if (isPermissionRequired()) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({ title, startDate: startsAt, endDate: endsAt, location, notes });
}

export const nativeCalendar: CalendarAdapter = { addEvent };
