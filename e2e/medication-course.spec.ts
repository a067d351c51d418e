import { expect, pickDate, pickTime, test } from './support';

test("a medication course's doses are given, skipped or missed, and the log shows each", async ({
  actors,
  openApp,
  server,
}) => {
  const owner = await actors.createOwnerWithPet();
  const page = await openApp(owner, `/pets/${owner.pet.id}`);

  await test.step('add a prescription with two dose times', async () => {
    await page.getByRole('button', { name: 'Add prescription' }).click();
    await page.getByRole('textbox', { name: 'Medicine' }).fill('Meloxicam');
    await page.getByRole('textbox', { name: 'Dose' }).fill('1.5 ml');
    await page.getByRole('textbox', { name: 'How often' }).fill('Twice a day');
    await pickDate(page.getByRole('button', { name: /^Last day/ }), '2027-04-11');
    await pickTime(page.getByRole('button', { name: 'Add a time' }), '08:00');
    await pickTime(page.getByRole('button', { name: 'Add a time' }), '20:00');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('heading', { name: 'Prescriptions' })).toBeVisible();
  });

  await test.step("give one of today's doses on Home and skip the other", async () => {
    await page.goto('/');
    await page.getByRole('checkbox', { name: 'Meloxicam at 08:00 given' }).click();
    await page.getByRole('button', { name: /Meloxicam.*Today, 20:00/ }).click();
    await page.getByRole('menuitem', { name: 'Mark as skipped' }).click();
    await expect(page.getByRole('button', { name: /Today, 20:00 · Skipped/ })).toBeVisible();
  });

  await test.step("open the log from the notification of the next morning's dose, five hours late", async () => {
    await server.setTime('2027-04-06T12:00:00Z');
    await server.runJobs();
    await page.getByTestId('system-banner').click();
  });

  await expect(page.getByRole('button', { name: /^08:00\s*Missed/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Yesterday, 08:00 Given' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Yesterday, 20:00 Skipped' })).toBeVisible();
});
