import { expect, test } from './support';

test('a new owner is prompted to add a first pet and has no sample records', async ({ actors, openApp }) => {
  const owner = await actors.createOwner();

  const page = await openApp(owner);

  await expect(page.getByRole('heading')).toHaveText(['Good morning, Maya', 'Add your first pet']);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'No pets yet' })).toBeVisible();
});
