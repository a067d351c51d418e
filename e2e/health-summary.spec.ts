import { expect, goOffline, test } from './support';

test("an offline owner shares a health summary that prints the pet's name as text", async ({
  actors,
  openApp,
}) => {
  const owner = await actors.createOwnerWithPet({ name: '<b>Biscuit</b>', allergies: 'penicillin' });
  const page = await openApp(owner, `/pets/${owner.pet.id}`);
  const shareButton = page.getByRole('button', { name: 'Share as PDF' });
  await shareButton.waitFor();
  await goOffline(page);

  const [documentPage] = await Promise.all([page.waitForEvent('popup'), shareButton.click()]);

  await expect(documentPage.getByText('<b>Biscuit</b>')).toBeVisible();
  await expect(documentPage.getByText('Allergies: penicillin')).toBeVisible();
});

test('a long health summary prints on several A4 pages', async ({ actors, openApp }) => {
  const owner = await actors.createOwnerWithPet();
  const params = { path: { id: owner.pet.id } };
  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      owner.api.POST('/pets/{id}/vaccinations', {
        params,
        body: { name: `Vaccine ${index}`, givenOn: '2026-06-01' },
      }),
    ),
  );
  const page = await openApp(owner, `/pets/${owner.pet.id}`);

  const [documentPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Share as PDF' }).click(),
  ]);
  await documentPage.getByRole('contentinfo').waitFor();
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });

  // A4 is 595 by 842 points. Chromium rounds each side by less than a point.
  const a4Pages = pdf.toString('latin1').match(/\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/g);
  expect(a4Pages).toHaveLength(2);
});
