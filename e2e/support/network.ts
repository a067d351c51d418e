import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

// context.setOffline() would also block the app's own bundle, fonts and artwork, which a phone has installed.
// This module disconnects only the API, so that page.reload() is a cold start without a network.

const OFFLINE_STORAGE_KEY = 'tailwell.e2e.offline';

interface Network {
  isOnline: boolean;
  sockets: WebSocketRoute[];
}

const networks = new WeakMap<BrowserContext, Network>();

export async function installNetwork(context: BrowserContext, apiUrl: string): Promise<void> {
  const network: Network = { isOnline: true, sockets: [] };
  networks.set(context, network);

  await context.addInitScript((storageKey) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(storageKey) === null });
  }, OFFLINE_STORAGE_KEY);
  await context.route(`${apiUrl}/**`, (route) =>
    network.isOnline ? route.continue() : route.abort('internetdisconnected'),
  );
  await context.routeWebSocket(/\/socket\.io\//, (socket) => {
    if (network.isOnline) network.sockets.push(socket.connectToServer());
  });
}

/** The device stays offline until the test ends, also after a reload. */
export async function goOffline(page: Page): Promise<void> {
  const network = networks.get(page.context());
  if (!network) throw new Error('page was not created by openApp');

  network.isOnline = false;
  await page.evaluate((storageKey) => {
    localStorage.setItem(storageKey, 'true');
    window.dispatchEvent(new Event('offline'));
  }, OFFLINE_STORAGE_KEY);
  await Promise.all(network.sockets.map((socket) => socket.close()));
}
