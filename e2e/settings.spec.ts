import { readFile } from 'node:fs/promises';

import { expect, goOffline, test } from './support';
import { createAcceptedBooking, transitionBooking } from './support/bookings';
import { signInWithCode } from './support/sign-up';

test("an owner exports the account's data as one zip file", async ({ actors, openApp }) => {
  const page = await openApp(await actors.createOwnerWithPet(), '/settings');
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('tailwell-data-2027-04-05.zip');
  // The server stores the zip entries without compression.
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*data\.json.*"name": "Biscuit"/s);
});

test('an owner deletes the account and the vet sees an anonymous cancellation', async ({
  actors,
  openApp,
}) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  const { id } = await createAcceptedBooking(owner, vet);
  const page = await openApp(owner, '/settings');
  const responseStatuses: number[] = [];
  page.on('response', (response) => responseStatuses.push(response.status()));

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect(responseStatuses).not.toContain(401);
  await expect(owner.api.GET('/me')).rejects.toMatchObject({ status: 401 });
  await expect(vet.api.GET('/bookings/{id}', { params: { path: { id } } })).resolves.toMatchObject({
    data: { status: 'cancelled', owner: null, pet: null },
  });
});

test('a vet can delete the account only after cancelling future accepted bookings', async ({
  actors,
  openApp,
}) => {
  const vet = await actors.createVerifiedVet();
  const booking = await createAcceptedBooking(await actors.createOwnerWithPet(), vet);
  const page = await openApp(vet, '/settings/delete-account');
  await expect(page.getByRole('button', { name: 'Biscuit' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await transitionBooking(vet, booking.id, 'cancelled');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
});

test('after a sign-out, the next account finds nothing of the first one offline', async ({
  actors,
  openApp,
  server,
}) => {
  const firstOwner = await actors.createOwnerWithPet();
  const secondOwner = await actors.createOwnerWithPet({ name: 'Pepper' }, { name: 'Daniel Price' });
  await firstOwner.api.POST('/reminders', {
    body: { title: 'Worming', dueAt: '2027-04-05T19:00:00Z', repeat: 'none' },
  });
  const page = await openApp(firstOwner, '/profile');
  await expect(page.getByRole('button', { name: 'Biscuit' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 due' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await server.advanceClock({ minutes: 1 });
  await signInWithCode(page, server, secondOwner.email);
  await expect(page.getByRole('button', { name: 'Pepper' })).toBeVisible();
  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Pepper' })).toBeVisible();
  await expect(page.getByText(/Maya|Biscuit|Worming/)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Maya|Biscuit|Worming/);
});
