import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getDeviceTimeZone } from './time-zone';

/** The phone's IANA zone, read again on each return to the foreground. */
export function useDeviceTimeZone(): string {
  return useSyncExternalStore(focusManager.subscribe, getDeviceTimeZone);
}
