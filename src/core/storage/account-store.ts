import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '@/core/device/types/storage';

/** Small values of the signed-in account, such as drafts, by key. They survive a restart but not a sign-out. */
export type AccountStore = StoreApi<Record<string, unknown>>;

export function createAccountStore(keyValueStore: KeyValueStore): AccountStore {
  return createStore(
    persist<Record<string, unknown>>(() => ({}), {
      name: 'account-values',
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
