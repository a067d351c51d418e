import { expect, test } from './support';
import { completeOwnerSetup, signInWithCode } from './support/sign-up';

test('a new owner signs up with an emailed code and reaches Home', async ({ openApp, server }) => {
  const page = await openApp(null);

  await signInWithCode(page, server, 'maya@example.com');
  await completeOwnerSetup(page, 'Maya Rossi');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an interrupted setup resumes at the next start', async ({ openApp, server }) => {
  const page = await openApp(null);
  const roleChoiceHeading = page.getByRole('heading', { name: 'What brings you here?' });
  await signInWithCode(page, server, 'maya@example.com');
  await roleChoiceHeading.waitFor();

  await page.goto('/');

  await expect(roleChoiceHeading).toBeVisible();
});

test('a revoked session returns to Welcome, which says why', async ({ actors, openApp }) => {
  const owner = await actors.createOwner();
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await owner.api.POST('/auth/sign-out');

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});
