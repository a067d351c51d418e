import { basename, join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = join(__dirname, '../../../screenshots');
const STABLE_DURATION_MS = 600;
const LOAD_TIMEOUT_MS = 45_000;
const MAX_FULL_HEIGHT = 3000;
/** These rules are about web pages and hardware keyboards, and have no equivalent on a phone. */
const BROWSER_ONLY_AXE_RULES = ['document-title', 'scrollable-region-focusable'];

function getLoadingIndicators(page: Page) {
  return page.getByRole('progressbar', { name: /^Loading/ });
}

/** Waits until the page shows content, and nothing has loaded or moved for STABLE_DURATION_MS. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await expect(async () => {
    await expect(page.locator('#root')).not.toHaveText('');
    await expect(getLoadingIndicators(page)).toHaveCount(0);
    const previousContent = await page.content();
    await page.waitForTimeout(STABLE_DURATION_MS);
    await page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
    );
    expect((await page.content()) === previousContent, 'the page has stopped changing').toBe(true);
  }).toPass({ intervals: [0], timeout: LOAD_TIMEOUT_MS });
}

/** Writes screenshots/<feature>/<name>.png, where <feature> is the name of the running .screens.ts file. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const [testFile = ''] = test.info().titlePath;
  await page.screenshot({
    path: join(SCREENSHOT_DIRECTORY, basename(testFile, '.screens.ts'), `${name}.png`),
  });
}

/** Grows the viewport until the scroll view at its centre shows all of its content. */
export async function expandViewport(page: Page): Promise<void> {
  const { width, height } = await page.evaluate(() => {
    const hiddenHeights = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .map((element) => element.scrollHeight - element.clientHeight);
    return { width: innerWidth, height: innerHeight + Math.max(...hiddenHeights) };
  });
  await page.setViewportSize({ width, height: Math.min(height, MAX_FULL_HEIGHT) });
}

export async function checkAccessibility(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_AXE_RULES).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`));
  expect(descriptions, 'serious and critical axe violations').toEqual([]);
}
