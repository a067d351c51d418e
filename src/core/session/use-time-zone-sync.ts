import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useUpdateAccount } from '@/core/queries/account';
import { useIsOnline } from '@/core/queries/use-is-online';
import { getDeviceTimeZone } from '@/core/time';

import { useOptionalAccount } from './account-context';

/** Keeps the account's time zone equal to the phone's, checking on each return to the foreground or network. */
export function useTimeZoneSync(): void {
  const accountTimeZone = useOptionalAccount()?.timeZone;
  const deviceTimeZone = useSyncExternalStore(focusManager.subscribe, getDeviceTimeZone);
  const isOnline = useIsOnline();
  const { mutate: updateAccount } = useUpdateAccount();

  useEffect(() => {
    if (isOnline && accountTimeZone !== undefined && accountTimeZone !== deviceTimeZone) {
      updateAccount({ timeZone: deviceTimeZone });
    }
  }, [accountTimeZone, deviceTimeZone, isOnline, updateAccount]);
}
