import type { Page } from '@playwright/test';

import type { Actors, Session } from '../../support/actors';
import type { DeviceOptions } from '../../support/device';
import { test, type OpenApp, type OpenAppOptions } from '../../support/fixtures';
import { goOffline } from '../../support/network';
import type { TestServer } from '../../support/test-server';
import { failRequests, lengthenNames, stallRequests } from './api-faults';
import { checkAccessibility, expandViewport, saveScreenshot, waitUntilSettled } from './capture';

const SMALL_VIEWPORT = { width: 320, height: 568 };

export interface Fixtures {
  server: TestServer;
  actors: Actors;
  openApp: OpenApp;
}

interface Scenario extends DeviceOptions {
  /** Creates the session, with any data that the screen needs. Without it, the app opens signed out. */
  signIn?: (fixtures: Fixtures) => Promise<Session>;
  url: string;
  /** Runs after the screen has opened, for example to open a sheet or to submit an invalid form. */
  preparePage?: (page: Page, fixtures: Fixtures) => Promise<unknown>;
}

type StateOpener = (scenario: Scenario, fixtures: Fixtures) => Promise<Page>;

const STATE_OPENERS = {
  content: openSettledScreen,
  loading: openLoadingScreen,
  error: openErrorScreen,
  offline: openOfflineScreen,
  small: openSmallScreen,
  full: openFullHeightScreen,
} satisfies Record<string, StateOpener>;

type ScreenState = keyof typeof STATE_OPENERS;

const DEFAULT_STATES: ScreenState[] = ['content', 'loading', 'error', 'offline', 'small'];

interface ScreenScenario extends Scenario {
  /** A screen that loads no data has no `loading` or `error` state. */
  states?: ScreenState[];
  /** Adds the `full` state, which shows a scrolling screen at its full height. */
  isScrollable?: boolean;
}

/** Declares one screenshot, `<name>-<state>.png`, for each state of a screen. */
export function captureScreen(
  name: string,
  { states = DEFAULT_STATES, isScrollable, ...scenario }: ScreenScenario,
): void {
  const allStates: ScreenState[] = isScrollable ? [...states, 'full'] : states;
  for (const state of allStates) {
    declareScreenshot(`${name}-${state}`, scenario, STATE_OPENERS[state]);
  }
}

/** Declares the single screenshot `<name>.png`. */
export function captureState(name: string, scenario: Scenario): void {
  declareScreenshot(name, scenario, STATE_OPENERS.content);
}

function declareScreenshot(name: string, scenario: Scenario, openState: StateOpener): void {
  test(name, async ({ server, actors, openApp }) => {
    const page = await openState(scenario, { server, actors, openApp });
    await saveScreenshot(page, name);
    await checkAccessibility(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

async function openScreen(
  { signIn, url, preparePage, ...deviceOptions }: Scenario,
  fixtures: Fixtures,
  beforeLoad?: OpenAppOptions['beforeLoad'],
): Promise<Page> {
  const session = signIn ? await signIn(fixtures) : null;
  const page = await fixtures.openApp(session, url, { ...deviceOptions, beforeLoad });
  await preparePage?.(page, fixtures);
  return page;
}

async function openSettledScreen(
  scenario: Scenario,
  fixtures: Fixtures,
  beforeLoad?: OpenAppOptions['beforeLoad'],
): Promise<Page> {
  const page = await openScreen(scenario, fixtures, beforeLoad);
  await waitUntilSettled(page);
  return page;
}

async function openLoadingScreen(scenario: Scenario, fixtures: Fixtures): Promise<Page> {
  const page = await openScreen(scenario, fixtures, (page) => stallRequests(page, fixtures.server.apiUrl));
  await page
    .getByRole('progressbar', { name: /^Loading(?! your account)/ })
    .first()
    .waitFor();
  return page;
}

function openErrorScreen(scenario: Scenario, fixtures: Fixtures): Promise<Page> {
  return openSettledScreen(scenario, fixtures, (page) => failRequests(page, fixtures.server.apiUrl));
}

async function openOfflineScreen(scenario: Scenario, fixtures: Fixtures): Promise<Page> {
  const page = await openSettledScreen(scenario, fixtures);
  await goOffline(page);
  await waitUntilSettled(page);
  return page;
}

function openSmallScreen(scenario: Scenario, fixtures: Fixtures): Promise<Page> {
  return openSettledScreen(scenario, fixtures, async (page) => {
    await page.setViewportSize(SMALL_VIEWPORT);
    await lengthenNames(page, fixtures.server.apiUrl);
  });
}

async function openFullHeightScreen(scenario: Scenario, fixtures: Fixtures): Promise<Page> {
  const page = await openSettledScreen(scenario, fixtures);
  await expandViewport(page);
  await waitUntilSettled(page);
  return page;
}
