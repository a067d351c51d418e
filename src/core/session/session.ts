import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { createStore, type StoreApi } from 'zustand';

import type { Account } from '@/core/api';
import type { Adapters } from '@/core/device/adapters';
import { queryKeys } from '@/core/queries/query-keys';
import type { AccountStore } from '@/core/storage/account-store';
import { createQueryPersistence } from '@/core/storage/query-persistence';

import { hasRecentDeletionAttempt, recordDeletionAttempt } from './deletion-attempt';

export const SESSION_TOKEN_KEY = 'session-token';

type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface Session {
  isRestored: boolean;
  token: string | null;
  /** Why the previous session ended, if it ended since the app started. */
  endReason: SessionEndReason | null;
  isDeletingAccount: boolean;
  /** Loads the token and the persisted cache. Needs no network. */
  restoreSession: () => Promise<void>;
  startSession: (token: string, account: Account | null) => Promise<void>;
  /** Removes the token and everything that the device holds of the account. */
  endSession: (reason: SessionEndReason) => Promise<void>;
  /** Ends the session after the server has answered its token with 401. */
  endRefusedSession: () => Promise<void>;
  /** Calls `sendRequest`, which deletes the account on the server, and ends the session if it succeeds. */
  deleteAccount: (sendRequest: () => Promise<unknown>) => Promise<void>;
}

export function createSessionStore(
  { keyValueStore, notifications, photos, secureStore }: Adapters,
  queryClient: QueryClient,
  accountStore: AccountStore,
): StoreApi<Session> {
  const persistence = createQueryPersistence(queryClient, keyValueStore);

  async function clearAccountData(): Promise<void> {
    queryClient.clear();
    accountStore.setState({}, true);
    await persistence.persister.removeClient();
    const scheduledIds = await notifications.listScheduledIds();
    await Promise.all([
      ...scheduledIds.map((id) => notifications.cancelScheduled(id)),
      notifications.dismissAll(),
      photos.clearImageCache(),
    ]);
  }

  return createStore<Session>((set, get) => ({
    isRestored: false,
    token: null,
    endReason: null,
    isDeletingAccount: false,

    async restoreSession() {
      // An unreadable keychain entry or a corrupt cache must not keep the app on its splash screen.
      const [token] = await Promise.allSettled([
        secureStore.getItem(SESSION_TOKEN_KEY),
        persistQueryClientRestore(persistence),
      ]);
      await queryClient.invalidateQueries({ refetchType: 'none' });
      persistQueryClientSubscribe(persistence);
      set({ isRestored: true, token: token.status === 'fulfilled' ? token.value : null });
    },

    async startSession(token, account) {
      // The app may have been terminated while the previous session was ending.
      await clearAccountData();
      await secureStore.setItem(SESSION_TOKEN_KEY, token);
      queryClient.setQueryData(queryKeys.account, account);
      set({ token, endReason: null });
    },

    async endSession(endReason) {
      set({ token: null, endReason });
      await Promise.all([secureStore.removeItem(SESSION_TOKEN_KEY), clearAccountData()]);
    },

    endRefusedSession() {
      return get().endSession(hasRecentDeletionAttempt(accountStore) ? 'accountDeleted' : 'expired');
    },

    async deleteAccount(sendRequest) {
      recordDeletionAttempt(accountStore);
      set({ isDeletingAccount: true });
      try {
        await sendRequest();
        await get().endSession('accountDeleted');
      } finally {
        set({ isDeletingAccount: false });
      }
    },
  }));
}
