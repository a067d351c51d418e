import { expect, test } from './support';
import { completeOwnerSetup, signInWithCode } from './support/sign-up';
import { fillVetSetup } from './support/vet-setup';

test('a new owner books a new vet, who accepts', async ({ actors, openApp, server }) => {
  test.slow();
  const vetPage = await openApp(null);
  const ownerPage = await openApp(null);

  await test.step('the vet signs up', async () => {
    await signInWithCode(vetPage, server, 'amara@example.com');
    await vetPage.getByRole('button', { name: "I'm a vet" }).click();
    await fillVetSetup(vetPage);
    await vetPage.getByRole('button', { name: 'Send for review' }).click();
    await expect(vetPage.getByRole('heading', { name: "We're checking your licence" })).toBeVisible();
  });

  await test.step('a moderator verifies the vet', async () => {
    const moderatorPage = await openApp(await actors.createModerator());
    await moderatorPage.getByRole('tab', { name: 'Moderation' }).click();
    await moderatorPage.getByRole('button', { name: 'Dr Amara Okafor' }).click();
    await moderatorPage.getByRole('button', { name: 'Verify' }).click();
    await expect(vetPage.getByRole('heading', { name: "We're checking your licence" })).toBeHidden();
  });

  await test.step('the vet sets hours', async () => {
    await vetPage.getByRole('button', { name: 'Set hours' }).click();
    await vetPage.getByRole('button', { name: 'Use standard hours' }).click();
    await expect(vetPage.getByText('Hours saved')).toBeVisible();
    await vetPage.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('the owner signs up and adds a pet', async () => {
    await signInWithCode(ownerPage, server, 'maya@example.com');
    await completeOwnerSetup(ownerPage, 'Maya Rossi');
    await ownerPage.getByRole('button', { name: 'Add pet' }).click();
    await ownerPage.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
    await ownerPage.getByRole('radio', { name: 'Dog' }).click();
    await ownerPage.getByRole('button', { name: 'Save' }).click();
  });

  await test.step('the owner finds the vet and books', async () => {
    await ownerPage.getByRole('tab', { name: 'Vets' }).click();
    await ownerPage.getByRole('button', { name: 'Elm Street Vets' }).click();
    await ownerPage.getByRole('button', { name: 'Book', exact: true }).click();
    await ownerPage.getByRole('radio', { name: /^Tue 6/ }).click();
    await ownerPage.getByRole('radio', { name: '10:30' }).click();
    await ownerPage.getByRole('textbox', { name: 'Reason' }).fill('Limping on back leg');
    await ownerPage.getByRole('button', { name: 'Request Tue 6 Apr, 10:30' }).click();
    await expect(ownerPage.getByText('Waiting for the vet')).toBeVisible();
  });

  await test.step('the vet accepts', async () => {
    await expect(vetPage.getByText('Maya Rossi · Limping on back leg')).toBeVisible();
    await vetPage.getByRole('button', { name: 'Accept' }).click();
  });

  await expect(ownerPage.getByText('Vet confirmed')).toBeVisible();
});
