import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useUpdateAccount } from '@/core/queries/account';
import { useIsOnline } from '@/core/queries/use-is-online';
import { getDateTimeLocale, useDeviceTimeZone } from '@/core/time';

import { useOptionalAccount } from './account-context';

/** Copies the phone's time zone and locale to the account, checking on each return to the foreground or network. */
export function useTimeSettingsSync(): void {
  const account = useOptionalAccount();
  const timeZone = useDeviceTimeZone();
  const locale = useSyncExternalStore(focusManager.subscribe, getDateTimeLocale);
  const isOnline = useIsOnline();
  const { mutate: updateAccount } = useUpdateAccount();
  const isOutdated = account !== null && (account.timeZone !== timeZone || account.locale !== locale);

  useEffect(() => {
    if (isOnline && isOutdated) updateAccount({ timeZone, locale });
  }, [isOnline, isOutdated, locale, timeZone, updateAccount]);
}
