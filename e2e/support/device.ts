import type { Browser, BrowserContext } from '@playwright/test';

import type { Position } from '@/core/device/types/location';
import type { PermissionKind, PermissionStatus } from '@/core/device/types/permissions';
import { storageKeys } from '@dev/browser-adapters/storage-keys';

import { DEFAULT_POSITION, DEFAULT_TIME_ZONE } from './defaults';
import { installNetwork } from './network';
import type { TestServer } from './test-server';

/** Equals the key in src/core/session/session.ts, which Node.js cannot import. */
const SESSION_TOKEN_KEY = 'session-token';
const METRO_SOCKET_PATTERN = /\/(hot|message)(\?|$)/;

const DEFAULT_PERMISSIONS: Record<PermissionKind, PermissionStatus> = {
  camera: 'granted',
  location: 'granted',
  notifications: 'granted',
  photos: 'granted',
};

export interface DeviceOptions {
  permissions?: Partial<typeof DEFAULT_PERMISSIONS>;
  /** Null is a phone that gets no position although it has the permission. */
  position?: Position | null;
  timeZone?: string;
}

/** Creates a browser context that acts as one phone, with its own storage, permissions and network. */
export async function createDevice(
  browser: Browser,
  server: TestServer,
  sessionToken: string | undefined,
  { permissions, position = DEFAULT_POSITION, timeZone = DEFAULT_TIME_ZONE }: DeviceOptions,
): Promise<BrowserContext> {
  const { origin } = new URL(process.env.E2E_APP_URL ?? '');
  const localStorage = Object.entries<string>({ ...DEFAULT_PERMISSIONS, ...permissions }).map(
    ([kind, status]) => ({
      name: storageKeys.permissionPrefix + kind,
      value: status,
    }),
  );
  localStorage.push({ name: storageKeys.apiUrl, value: server.apiUrl });
  if (sessionToken) {
    localStorage.push({ name: storageKeys.secureStorePrefix + SESSION_TOKEN_KEY, value: sessionToken });
  }

  const context = await browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    timezoneId: timeZone,
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    permissions: position ? ['geolocation'] : [],
  });
  await context.clock.setSystemTime(server.now);
  // Keeps a running preview from reloading the page when a source file changes.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  await installNetwork(context, server.apiUrl);
  return context;
}
