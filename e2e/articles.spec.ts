import { expect, test } from './support';

test('a published article is listed under its category with a link to its author', async ({
  actors,
  openApp,
}) => {
  const vet = await actors.createVerifiedVet();
  await vet.api.POST('/articles', {
    body: { title: 'Bath time', category: 'grooming', body: 'Brush first.', status: 'published' },
  });
  const vetPage = await openApp(vet, '/articles/new');
  await vetPage.getByRole('textbox', { name: 'Title' }).fill('Changing food safely');
  await vetPage.getByRole('radio', { name: 'Nutrition' }).click();
  await vetPage.getByRole('textbox', { name: 'Text' }).fill('Take a week over it.');
  await vetPage.getByRole('button', { name: 'Publish' }).click();
  await expect(vetPage.getByText('Article published')).toBeVisible();

  const ownerPage = await openApp(await actors.createOwner(), '/articles');
  await ownerPage.getByRole('radio', { name: 'Nutrition' }).click();

  await expect(ownerPage.getByRole('button', { name: 'Changing food safely' })).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: 'Bath time' })).toHaveCount(0);
  await ownerPage.getByRole('link', { name: vet.name }).click();
  await expect(ownerPage.getByRole('heading', { name: vet.name })).toBeVisible();
});
