import { expect, getPositionAtDistance, test } from './support';
import { createCompletedBooking } from './support/bookings';

test('the nearest verified vet is listed first and a pending vet is absent', async ({ actors, openApp }) => {
  await actors.createVerifiedVet({ name: 'Dr Tomas Lind', ...getPositionAtDistance(8) });
  await actors.createVerifiedVet({ name: 'Dr Amara Okafor', ...getPositionAtDistance(2) });
  await actors.createPendingVet({ name: 'Dr Sam Whitlock', ...getPositionAtDistance(1) });
  const page = await openApp(await actors.createOwner({ city: 'Manchester, England' }));

  await page.getByRole('tab', { name: 'Vets' }).click();

  await expect(page.getByRole('button', { name: /^Dr / })).toHaveText([
    /Dr Amara Okafor.* 2\skm/,
    /Dr Tomas Lind.* 8\skm/,
  ]);
});

test('Soonest lists the vet with the earliest free slot first', async ({ actors, openApp }) => {
  const nearVet = await actors.createVerifiedVet(getPositionAtDistance(2));
  await nearVet.api.PUT('/me/blocked-dates/{date}', { params: { path: { date: '2027-04-05' } } });
  await actors.createVerifiedVet({ name: 'Dr Tomas Lind', ...getPositionAtDistance(8) });
  const page = await openApp(await actors.createOwner(), '/vets');

  await page.getByRole('button', { name: 'Nearest first' }).click();
  await page.getByRole('radio', { name: 'Soonest' }).click();

  // The list moves its rows without reordering the DOM, so the assertion compares positions.
  await expect(
    page.locator('button:has-text("Dr Tomas Lind"):above(:text("Dr Amara Okafor"))'),
  ).toBeVisible();
});

test('an owner who denied location finds vets around a chosen city', async ({ actors, openApp }) => {
  await actors.createVerifiedVet({ name: 'Dr Helen Marsh', lat: 51.3878, lng: -2.3651 });
  const page = await openApp(await actors.createOwner(), '/vets', { permissions: { location: 'denied' } });

  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('searchbox', { name: 'Town or city' }).fill('bath');
  await page.getByRole('button', { name: 'Bath, England' }).click();

  await expect(page.getByRole('button', { name: /^Dr Helen Marsh/ })).toBeVisible();
});

test('a saved vet appears in My vets', async ({ actors, openApp }) => {
  await actors.createVerifiedVet();
  const page = await openApp(await actors.createOwner(), '/vets');
  await page.getByRole('button', { name: /^Dr Amara Okafor/ }).click();

  await page.getByRole('button', { name: 'Save Dr Amara Okafor' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'My vets', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Book with Dr Amara Okafor' })).toBeVisible();
});

test('Book again opens the form with the pet of the last visit', async ({ actors, openApp, server }) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet({ name: 'Miso', species: 'cat' });
  await owner.api.POST('/pets', { body: { name: 'Biscuit', species: 'dog' } });
  await createCompletedBooking(server, owner, vet);
  const page = await openApp(owner, '/my-vets');

  await page.getByRole('button', { name: 'Book again with Dr Amara Okafor' }).click();

  await expect(page.getByRole('radio', { name: 'Miso' })).toBeChecked();
});
