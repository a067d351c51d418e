import { expect, test } from './support';

test('the second tap of a double tap does not reach the next step', async ({ actors, openApp }) => {
  const page = await openApp(await actors.signInAs(), '/setup/vet');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dr Amara Okafor');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Twelve years with dogs and cats.');
  await page.getByRole('button', { name: /^Specialty/ }).click();
  await page.getByRole('radio', { name: 'Small animals' }).click();
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  // With a running clock, a slow machine could turn the double tap into two single taps.
  await page.clock.pauseAt('2027-04-05T07:10:00Z');

  await page.getByRole('button', { name: 'Continue' }).dblclick({ delay: 100 });

  await expect(page.getByRole('textbox', { name: 'Licence number' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
