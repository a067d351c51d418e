import { expect, test } from './support';

test('an unknown link offers the way back to Home', async ({ actors, openApp }) => {
  const page = await openApp(await actors.createOwner(), '/no-such-screen');

  await page.getByRole('button', { name: 'Back to Tailwell' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
