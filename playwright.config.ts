import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEFAULT_TIME_ZONE } from './e2e/support/defaults';
import type { InitialData } from './e2e/support/test-server';

const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when PATH has no Chromium, which selects the browser of `npx playwright install`. */
function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => join(directory, command)))
    .find(existsSync);
}

export default defineConfig<{ initialData: InitialData }>({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: DEFAULT_TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2, initialData: 'demo' } },
    { name: 'benchmark', testMatch: '*.benchmark.ts', workers: 1, timeout: 1_200_000 },
  ],
});
