import type { Page } from '@playwright/test';

import { expect, goOffline, pickDate, pickPhotos, readData, test } from './support';

async function fillRequiredFields(page: Page, name: string, species: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: species }).click();
}

test('two added pets appear in Profile, one with its computed age', async ({ actors, openApp }) => {
  const page = await openApp(await actors.createOwner(), '/profile');

  await page.getByRole('button', { name: 'Add pet' }).click();
  await fillRequiredFields(page, 'Miso', 'Cat');
  await pickDate(page.getByRole('button', { name: /^Birth date/ }), '2026-02-05');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add pet' }).click();
  await fillRequiredFields(page, 'Biscuit', 'Dog');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Miso' })).toContainText('1 year 2 months');
  await expect(page.getByRole('button', { name: 'Biscuit' })).toBeVisible();
});

test('a birth date of tomorrow blocks the save with an error', async ({ actors, openApp }) => {
  const owner = await actors.createOwner();
  const page = await openApp(owner, '/pets/new');

  await fillRequiredFields(page, 'Miso', 'Cat');
  await pickDate(page.getByRole('button', { name: /^Birth date/ }), '2027-04-06');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText("A birth date can't be in the future.")).toBeVisible();
  expect((await readData(owner.api.GET('/pets'))).items).toEqual([]);
});

test('editing the weight offline shows the notice and keeps the cached record', async ({
  actors,
  openApp,
}) => {
  const owner = await actors.createOwnerWithPet({ weightKg: 12.4 });
  const page = await openApp(owner, `/pets/${owner.pet.id}`);
  await expect(page.getByText('12.4 kg')).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'Edit pet' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('13');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText("You're offline. Your changes stay here")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('13');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('12.4 kg')).toBeVisible();
});

test('an offline cold start shows the vaccinations of a pet that was never opened', async ({
  actors,
  openApp,
}) => {
  const owner = await actors.createOwnerWithPet();
  await owner.api.POST('/pets/{id}/vaccinations', {
    params: { path: { id: owner.pet.id } },
    body: { name: 'Leptospirosis', givenOn: '2027-01-18' },
  });
  const page = await openApp(owner, '/profile');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Leptospirosis');

  await goOffline(page);
  await page.reload();
  await page.getByRole('button', { name: 'Biscuit' }).click();

  await expect(page.getByRole('button', { name: 'Leptospirosis' })).toContainText('Given 18 Jan 2027');
});

test('a photo from the library is uploaded and opens in the viewer', async ({ actors, openApp }) => {
  const owner = await actors.createOwnerWithPet();
  const page = await openApp(owner, `/pets/${owner.pet.id}`);

  await page.getByRole('button', { name: 'Add photo to the gallery' }).click();
  await pickPhotos(page.getByRole('menuitem', { name: 'Choose from library' }));
  await page.getByRole('button', { name: 'Photo 1' }).click();

  await expect(page.getByRole('img', { name: 'Photo 1' })).not.toHaveJSProperty('naturalWidth', 0);
});
