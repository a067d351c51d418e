import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useStoredValue } from '@/core/storage/use-stored-value';

const deviceTokenSchema = z.string();

/** A random token that lasts as long as the session. No push gateway issues it. */
export function useDeviceToken(): string {
  const storedToken = useStoredValue('deviceToken', deviceTokenSchema);
  const [deviceToken] = useState(() => storedToken.readValue() ?? randomUUID());

  useEffect(() => {
    storedToken.writeValue(deviceToken);
  }, [deviceToken, storedToken]);

  return deviceToken;
}
