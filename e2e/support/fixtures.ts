import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { Actors, type Session } from './actors';
import { createDevice, type DeviceOptions } from './device';
import { collectPageErrors } from './page-errors';
import { startServerProcess } from './server-process';
import { TestServer, type InitialData } from './test-server';

/** The first start after a new migration builds the template database. */
const SERVER_START_TIMEOUT_MS = 240_000;

export interface OpenAppOptions extends DeviceOptions {
  /** Runs before the app loads, for example to intercept its first requests with `page.route`. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a new phone, signed in with `session`, or signed out when it is null. */
export type OpenApp = (session: Session | null, url?: string, options?: OpenAppOptions) => Promise<Page>;

interface TestFixtures {
  initialData: InitialData;
  server: TestServer;
  actors: Actors;
  openApp: OpenApp;
}

export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>({
  initialData: ['empty', { option: true }],

  workerServer: [
    async ({ browser }, provide) => {
      const serverProcess = await startServerProcess();
      await provide(new TestServer(serverProcess.controlUrl, browser));
      await serverProcess.stopServer();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  server: [
    async ({ workerServer, initialData }, provide) => {
      await workerServer.resetState(initialData);
      await provide(workerServer);
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  actors: ({ server }, provide) => provide(new Actors(server)),

  openApp: async ({ browser, server }, provide) => {
    const devices: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (session, url = '/', { beforeLoad, ...deviceOptions } = {}) => {
      const device = await createDevice(browser, server, session?.token, deviceOptions);
      devices.push(device);
      collectPageErrors(device, pageErrors);
      const page = await device.newPage();
      await beforeLoad?.(page);
      await page.goto(url);
      return page;
    });

    await Promise.all(devices.map((device) => device.close()));
    expect(pageErrors, 'uncaught exceptions, console errors and console warnings').toEqual([]);
  },
});
