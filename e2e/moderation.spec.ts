import { expect, readData, test } from './support';
import type { Actors } from './support/actors';
import { createAcceptedBooking } from './support/bookings';
import { hidePost } from './support/moderation';

const ARTICLE_TITLE = 'Garlic cures fleas';

async function publishArticle(actors: Actors) {
  const vet = await actors.createVerifiedVet();
  const body = {
    title: ARTICLE_TITLE,
    category: 'nutrition',
    body: 'A clove a day.',
    status: 'published',
  } as const;
  const article = await readData(vet.api.POST('/articles', { body }));
  return { vet, target: { targetType: 'article', targetId: article.id } as const };
}

test('a reported article disappears when a moderator hides it', async ({ actors, openApp }) => {
  const { target } = await publishArticle(actors);
  const ownerPage = await openApp(await actors.createOwner(), `/articles/${target.targetId}`);
  await ownerPage.getByRole('button', { name: 'Options for this article' }).click();
  await ownerPage.getByRole('menuitem', { name: 'Report article' }).click();
  await ownerPage.getByRole('radio', { name: 'Unsafe advice' }).click();
  await ownerPage.getByRole('button', { name: 'Send report' }).click();
  await expect(ownerPage.getByText('Report sent')).toBeVisible();

  const moderatorPage = await openApp(await actors.createModerator(), '/moderation');
  await moderatorPage.getByRole('radio', { name: 'Reports · 1' }).click();
  await moderatorPage.getByRole('button', { name: 'Hide' }).click();
  await moderatorPage.getByRole('button', { name: 'Hide article' }).click();
  await expect(moderatorPage.getByText('No open reports')).toBeVisible();

  await ownerPage.reload();
  await expect(ownerPage.getByText('This is no longer available.')).toBeVisible();
});

test('a hidden article returns when a moderator restores it', async ({ actors, openApp }) => {
  const { target } = await publishArticle(actors);
  await hidePost(actors, target);
  const page = await openApp(await actors.createModerator(), '/moderation');

  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('tab', { name: 'Articles' }).click();

  await expect(page.getByRole('button', { name: ARTICLE_TITLE })).toBeVisible();
});

test("a blocked author's article leaves the list until Undo", async ({ actors, openApp }) => {
  const { vet } = await publishArticle(actors);
  const page = await openApp(await actors.createOwner(), '/articles');
  await page.getByRole('button', { name: ARTICLE_TITLE }).click();

  await page.getByRole('button', { name: 'Options for this article' }).click();
  await page.getByRole('menuitem', { name: `Block ${vet.name}` }).click();
  await expect(page.getByText(ARTICLE_TITLE)).toHaveCount(0);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: ARTICLE_TITLE })).toBeVisible();
});

test("revoking a vet's verification cancels their upcoming booking", async ({ actors, openApp }) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  const booking = await createAcceptedBooking(owner, vet);
  const moderatorPage = await openApp(await actors.createModerator(), '/moderation/vets');
  await moderatorPage.getByRole('searchbox').fill('okafor');
  await moderatorPage.getByRole('button', { name: vet.name }).click();

  await moderatorPage.getByRole('button', { name: 'Revoke verification' }).click();
  await moderatorPage.getByRole('button', { name: 'The licence is suspended.' }).click();
  await moderatorPage.getByRole('dialog').getByRole('button', { name: 'Revoke verification' }).click();
  await expect(moderatorPage.getByText('Verification revoked')).toBeVisible();

  const ownerPage = await openApp(owner, `/bookings/${booking.id}`);
  await expect(ownerPage.getByText('Cancelled', { exact: true }).first()).toBeVisible();
});
