import { EventEmitter, once } from 'node:events';

import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

// context.setOffline() would also block the app's own bundle, fonts and artwork, which a phone has installed.
// This module disconnects only the API, so that page.reload() is a cold start without a network.

const OFFLINE_STORAGE_KEY = 'tailwell.e2e.offline';

interface Network {
  isOnline: boolean;
  events: EventEmitter;
  sockets: WebSocketRoute[];
}

const networks = new WeakMap<BrowserContext, Network>();

export async function installNetwork(context: BrowserContext, apiUrl: string): Promise<void> {
  const network: Network = { isOnline: true, events: new EventEmitter(), sockets: [] };
  networks.set(context, network);

  await context.addInitScript((storageKey) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(storageKey) !== 'true' });
  }, OFFLINE_STORAGE_KEY);
  await context.route(`${apiUrl}/**`, (route) =>
    network.isOnline ? route.continue() : route.abort('internetdisconnected'),
  );
  await context.routeWebSocket(/\/socket\.io\//, async (socket) => {
    // A route cannot raise the error event after which Socket.IO retries, so the attempt stays pending.
    if (!network.isOnline) await once(network.events, 'online');
    network.sockets.push(socket.connectToServer());
  });
}

export async function goOffline(page: Page): Promise<void> {
  await setOnline(page, false);
  await Promise.all(
    getNetwork(page)
      .sockets.splice(0)
      .map((socket) => socket.close()),
  );
}

export async function goOnline(page: Page): Promise<void> {
  await setOnline(page, true);
  getNetwork(page).events.emit('online');
}

async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  getNetwork(page).isOnline = isOnline;
  await page.evaluate(
    ({ storageKey, isOffline }) => {
      localStorage.setItem(storageKey, String(isOffline));
      window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    },
    { storageKey: OFFLINE_STORAGE_KEY, isOffline: !isOnline },
  );
}

function getNetwork(page: Page): Network {
  const network = networks.get(page.context());
  if (!network) throw new Error('page was not created by openApp');
  return network;
}
