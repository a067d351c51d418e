import { useMemo } from 'react';
import type { ZodType } from 'zod';

import { useServices } from '@/core/services';

interface StoredValue<Value> {
  /** Returns undefined when nothing is stored, or the stored value does not match the schema. */
  readValue: () => Value | undefined;
  writeValue: (value: Value) => void;
  clearValue: () => void;
}

/** A JSON value that survives a restart and is removed when the session ends. `schema` must be a constant. */
export function useStoredValue<Value>(key: string, schema: ZodType<Value>): StoredValue<Value> {
  const { accountStore } = useServices();
  return useMemo(
    () => ({
      readValue: () => schema.safeParse(accountStore.getState()[key]).data,
      writeValue: (value) => accountStore.setState({ [key]: value }),
      clearValue: () => accountStore.setState({ [key]: undefined }),
    }),
    [accountStore, key, schema],
  );
}
