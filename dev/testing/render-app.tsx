import { focusManager } from '@tanstack/react-query';
import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Account } from '@/core/api';
import { type Adapters, AdaptersContext } from '@/core/device/adapters';
import type { RealtimeEventName } from '@/core/realtime/events';
import { SESSION_TOKEN_KEY } from '@/core/session/session';
import { WRITE_DELAY_MS } from '@/core/storage/deferred-writer';

import { createInMemoryApi, type InMemoryApi } from '../in-memory-api';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { FakeSocket } from './fake-socket';

/** Enough for a chain of dependent requests, such as the account, then a screen's data, then a section's. */
const FLUSH_ROUND_COUNT = 6;
const FLUSH_ROUND_DURATION_MS = 5;
const DEFAULT_START_TIME = '2027-01-09T14:00:00Z';

interface RenderAppOptions {
  url?: string;
  /** Stores the account in the API and signs it in. Omit it to start signed out. */
  account?: Account;
  /** Signs in an address that has no account yet, which opens setup. */
  email?: string;
  api?: InMemoryApi;
  device?: FakeDevice;
  /** The ISO 8601 instant at which the fake clock starts. */
  now?: string;
  /** Extra screens by route file, such as `{ '(account)/example': ExampleScreen }`. */
  routes?: Record<string, () => ReactElement | null>;
}

/** Renders the whole app, with fake timers, and resolves once the first screen has loaded. */
export async function renderApp({
  url = '/',
  account,
  email = account?.email,
  api = createInMemoryApi(),
  device = createFakeDevice(),
  now = DEFAULT_START_TIME,
  routes = {},
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (account !== undefined && !api.accounts.includes(account)) api.accounts.push(account);
  if (email !== undefined) await device.secureStore.setItem(SESSION_TOKEN_KEY, api.auth.createSession(email));

  const socket = new FakeSocket();
  device.photos.uploadPhoto.mockImplementation(api.fetch);
  const adapters: Adapters = {
    ...device,
    apiUrl: 'https://api.test',
    fetch: api.fetch,
    createSocket: () => socket,
  };

  function AdaptersProvider({ children }: PropsWithChildren) {
    return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  }

  async function startApp(initialUrl: string) {
    const view = renderRouter(
      { appDir: 'app', overrides: routes },
      { initialUrl, wrapper: AdaptersProvider },
    );
    await flushRequests();
    return view;
  }

  let view = await startApp(url);

  return {
    api,
    device,
    socket,
    user: userEvent.setup(),
    getPathname: () => view.getPathname(),
    /** A cold start: only the device's storage and the API's state carry over. */
    async restartApp(initialUrl = '/') {
      view.unmount();
      // An app leaves the foreground before it is terminated, which writes the cache.
      focusManager.setFocused(false);
      focusManager.setFocused(true);
      view = await startApp(initialUrl);
    },
    async setOnline(isOnline: boolean) {
      api.setCondition(isOnline ? 'online' : 'offline');
      act(() => device.network.setOnline(isOnline));
      await flushRequests();
    },
    async emitRealtimeEvent(eventName: RealtimeEventName, payload?: unknown) {
      act(() => socket.receiveEvent(eventName, payload));
      await flushRequests();
    },
  };
}

/** Completes the requests in flight, and the requests that rendering their responses starts. */
export async function flushRequests() {
  for (let roundIndex = 0; roundIndex < FLUSH_ROUND_COUNT; roundIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_ROUND_DURATION_MS));
  }
}

/** Returns everything in the device's key-value store, once the pending cache write has run. */
export async function readStoredText(device: FakeDevice) {
  await act(() => jest.advanceTimersByTimeAsync(WRITE_DELAY_MS));
  return [...device.keyValueStore.items.values()].join();
}
