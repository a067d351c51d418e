import { expect, readData, test } from './support';
import { signInWithCode } from './support/sign-up';
import { fillVetSetup } from './support/vet-setup';

test('a new vet signs up and waits for verification', async ({ openApp, server }) => {
  const page = await openApp(null);
  await signInWithCode(page, server, 'amara@example.com');

  await page.getByRole('button', { name: "I'm a vet" }).click();
  await fillVetSetup(page);
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page.getByRole('heading', { name: "We're checking your licence" })).toBeVisible();
});

test('the clinic takes the time zone of its pin, not of the phone', async ({ actors, openApp }) => {
  const vet = await actors.createVetWithoutProfile();
  const page = await openApp(vet);

  await fillVetSetup(page, '9 Elm Dr, CA 90210');
  await page.getByRole('button', { name: 'Send for review' }).click();
  await page.getByRole('tab', { name: 'Schedule' }).waitFor();

  expect(await readData(vet.api.GET('/me/vet-profile'))).toMatchObject({ timeZone: 'America/Los_Angeles' });
});
