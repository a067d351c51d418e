import { expect, test } from './support';
import { createAcceptedBooking } from './support/bookings';

test("the owner adds the vet's visit summary to the record with one tap", async ({
  actors,
  openApp,
  server,
}) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  const booking = await createAcceptedBooking(owner, vet);
  await server.setTime(booking.endsAt);
  const ownerPage = await openApp(owner, `/bookings/${booking.id}`);
  const vetPage = await openApp(vet, `/visits/${booking.id}`);

  await test.step('the vet completes the visit with a summary', async () => {
    await vetPage.getByRole('button', { name: 'Mark completed' }).click();
    await vetPage.getByLabel('Note for the owner').fill('Healthy and in good shape.');
    await vetPage.getByLabel('Weight (optional)').fill('12,4');
    await vetPage.getByRole('button', { name: 'Add a vaccination' }).click();
    await vetPage.getByRole('radio', { name: 'Rabies' }).click();
    await vetPage.getByRole('radio', { name: '1 year' }).click();
    await vetPage.getByRole('button', { name: 'Add to summary' }).click();
    await vetPage.getByRole('button', { name: 'Complete visit' }).click();
    await expect(vetPage.getByText("The owner hasn't added this to the record yet")).toBeVisible();
  });

  await test.step('the owner adds it', async () => {
    await expect(ownerPage.getByText('Healthy and in good shape.')).toBeVisible();
    await ownerPage.getByRole('button', { name: 'Add to health record' }).click();
    await ownerPage.getByRole('button', { name: 'Open the health record' }).click();
  });

  await test.step("the record has the vet's vaccination and its reminder", async () => {
    await expect(ownerPage.getByRole('button', { name: /^Rabies booster/ })).toBeVisible();
    await ownerPage.getByRole('button', { name: /^Rabies Next due 6 Apr 2028/ }).click();
    await expect(ownerPage.getByRole('dialog', { name: 'Rabies' })).toContainText(vet.name);
  });
});
