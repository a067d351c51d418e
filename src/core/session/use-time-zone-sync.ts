import { useEffect } from 'react';

import { useUpdateAccount } from '@/core/queries/account';
import { useIsOnline } from '@/core/queries/use-is-online';
import { useDeviceTimeZone } from '@/core/time';

import { useOptionalAccount } from './account-context';

/** Keeps the account's time zone equal to the phone's, checking on each return to the foreground or network. */
export function useTimeZoneSync(): void {
  const accountTimeZone = useOptionalAccount()?.timeZone;
  const deviceTimeZone = useDeviceTimeZone();
  const isOnline = useIsOnline();
  const { mutate: updateAccount } = useUpdateAccount();

  useEffect(() => {
    if (isOnline && accountTimeZone !== undefined && accountTimeZone !== deviceTimeZone) {
      updateAccount({ timeZone: deviceTimeZone });
    }
  }, [accountTimeZone, deviceTimeZone, isOnline, updateAccount]);
}
