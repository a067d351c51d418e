import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { z } from 'zod';

import { useRegisterDeviceToken } from '@/core/queries/notifications';
import { useIsOnline } from '@/core/queries/use-is-online';
import { useStoredValue } from '@/core/storage/use-stored-value';

const deviceTokenSchema = z.string();

/** The server pushes only to sessions with a device token. The token is random: no push gateway issues it. */
export function useDeviceTokenRegistration(): void {
  const storedToken = useStoredValue('deviceToken', deviceTokenSchema);
  const isOnline = useIsOnline();
  const { mutate: registerDeviceToken } = useRegisterDeviceToken();

  useEffect(() => {
    if (!isOnline) return;
    const deviceToken = storedToken.readValue() ?? randomUUID();
    storedToken.writeValue(deviceToken);
    registerDeviceToken(deviceToken);
  }, [isOnline, registerDeviceToken, storedToken]);
}
