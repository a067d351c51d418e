import { join } from 'node:path';

import type { Locator } from '@playwright/test';

export const PHOTO_PATH = join(__dirname, 'photo.jpg');

/** Taps `trigger`, which opens the photo library or the camera, and chooses `photoCount` photos there. */
export async function pickPhotos(trigger: Locator, photoCount = 1): Promise<void> {
  const [fileChooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(Array.from({ length: photoCount }, () => PHOTO_PATH));
}

/** `date` has the format YYYY-MM-DD. */
export async function pickDate(field: Locator, date: string): Promise<void> {
  await pickValue(field, 'Selected date', date);
}

/** `time` has the format HH:mm. */
export async function pickTime(field: Locator, time: string): Promise<void> {
  await pickValue(field, 'Selected time', time);
}

async function pickValue(field: Locator, inputLabel: string, value: string): Promise<void> {
  const page = field.page();
  const input = page.getByLabel(inputLabel);
  await field.click();
  await input.fill(value);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await input.waitFor({ state: 'hidden' });
}
