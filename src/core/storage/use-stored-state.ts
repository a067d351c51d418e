import type { ZodType } from 'zod';
import { useStore } from 'zustand';

import { useServices } from '@/core/services';

/** Like useStoredValue, but a change renders every component that uses `key`. Undefined clears the value. */
export function useStoredState<Value>(
  key: string,
  schema: ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const { accountStore } = useServices();
  const storedValue = useStore(accountStore, (values) => values[key]);
  return [schema.safeParse(storedValue).data, (value) => accountStore.setState({ [key]: value })];
}
