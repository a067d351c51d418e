import { getCalendars } from 'expo-localization';

/** The phone's IANA zone. It is read on each call because it changes when the user travels. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
