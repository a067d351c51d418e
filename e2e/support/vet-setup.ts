import { expect, type Page } from '@playwright/test';

import { pickPhotos } from './pickers';

export async function completePersonalStep(page: Page) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Dr Amara Okafor');
  await page.getByRole('button', { name: /^Specialty/ }).click();
  await page.getByRole('radio', { name: 'Small animals' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Twelve years with dogs, cats and rabbits.');
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function completeLicenceStep(page: Page) {
  await page.getByRole('textbox', { name: 'Licence number' }).fill('VR 7041200');
  await page.getByRole('button', { name: 'Add licence photo' }).click();
  await pickPhotos(page.getByRole('menuitem', { name: 'Choose from library' }));
  await expect(page.getByRole('button', { name: 'Add licence photo' })).toBeHidden();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function completeClinicStep(page: Page) {
  await page.getByRole('textbox', { name: 'Clinic name' }).fill('Elm Street Vets');
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Fills every step of vet setup for Dr Amara Okafor, and stops before "Send for review". */
export async function fillVetSetup(page: Page, address = '14 Elm Street, Bristol') {
  await completePersonalStep(page);
  await completeLicenceStep(page);
  await completeClinicStep(page);
  await page.getByRole('textbox', { name: 'Clinic address' }).fill(address);
  await expect(page.getByRole('group', { name: 'Clinic position' })).toBeVisible();
}
