import type { Page, Route } from '@playwright/test';

import type { Schemas } from '@/core/api/types';

const LONG_NAME_SUFFIX = ' Featherstonehaugh-Montgomery';
const NAME_KEY_PATTERN = /^name$|Name$/;
const SERVER_ERROR: Schemas['ErrorResponse'] = {
  code: 'internal_error',
  message: 'Injected by failRequests',
};

export async function stallRequests(page: Page, apiUrl: string): Promise<void> {
  await routeScreenRequests(page, apiUrl, () => {});
}

export async function failRequests(page: Page, apiUrl: string): Promise<void> {
  await routeScreenRequests(page, apiUrl, (route) => route.fulfill({ status: 500, json: SERVER_ERROR }));
}

export async function lengthenNames(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, async (route) => {
    const response = await route.fetch();
    const isJson = response.headers()['content-type']?.startsWith('application/json');
    const json: unknown = isJson ? JSON.parse(await response.text(), lengthenName) : undefined;
    await route.fulfill({ response, json });
  });
}

function lengthenName(key: string, value: unknown): unknown {
  return NAME_KEY_PATTERN.test(key) && typeof value === 'string' ? value + LONG_NAME_SUFFIX : value;
}

/** Leaves /me alone, because the app shows no screen until it has the account. */
async function routeScreenRequests(
  page: Page,
  apiUrl: string,
  handler: (route: Route) => unknown,
): Promise<void> {
  await page.route((url) => url.origin === apiUrl && url.pathname !== '/me', handler);
}
