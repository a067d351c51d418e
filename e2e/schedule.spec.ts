import { expect, pickDate, pickTime, test } from './support';
import { createAcceptedBooking, requestBooking } from './support/bookings';

test('a vet changes weekly hours and sees the booking that falls outside them', async ({
  actors,
  openApp,
}) => {
  const vet = await actors.createVerifiedVet();
  await createAcceptedBooking(await actors.createOwnerWithPet(), vet);
  const page = await openApp(vet, '/schedule');

  await page.getByRole('button', { name: 'Hours' }).click();
  await page.getByRole('button', { name: /^Monday/ }).click();
  await pickTime(page.getByRole('button', { name: /^Start time/ }), '12:00');
  await page.getByRole('button', { name: 'Copy to other days' }).click();
  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Tuesday, 12:00 – 17:00' })).toBeVisible();
  await expect(page.getByText('1 visit outside your hours')).toBeVisible();
});

test("time off cancels a booking, and the owner's notice leads to other slots", async ({
  actors,
  openApp,
}) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  await createAcceptedBooking(owner, vet);
  const vetPage = await openApp(vet, '/time-off');

  await vetPage.getByRole('button', { name: 'Add time off' }).click();
  await pickDate(vetPage.getByRole('button', { name: /^First day/ }), '2027-04-06');
  await vetPage.getByRole('button', { name: 'Continue' }).click();
  await vetPage.getByLabel('Message to owners').fill('I am unwell');
  await vetPage.getByRole('button', { name: 'Cancel 1 booking and save' }).click();
  await expect(vetPage.getByRole('button', { name: 'Remove Tue 6 Apr' })).toBeVisible();

  const ownerPage = await openApp(owner, '/notifications');
  await ownerPage.getByRole('button', { name: /I am unwell/ }).click();

  await expect(ownerPage.getByRole('heading', { name: 'Other times' })).toBeVisible();
});

test('with instant confirmation on, a new booking is accepted at once', async ({ actors, openApp }) => {
  const vet = await actors.createVerifiedVet();
  const page = await openApp(vet, '/hours');

  await page.getByRole('switch', { name: 'Instant confirmation' }).click();
  await expect(page.getByRole('switch', { name: 'Instant confirmation', checked: true })).toBeEnabled();

  expect(await requestBooking(await actors.createOwnerWithPet(), vet)).toMatchObject({ status: 'accepted' });
});
