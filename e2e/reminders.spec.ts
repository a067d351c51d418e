import { expect, pickDate, readData, test } from './support';

test('a vaccine reminder arrives at 09:00 and moves to the next year', async ({
  actors,
  openApp,
  server,
}) => {
  const owner = await actors.createOwnerWithPet();
  const page = await openApp(owner, `/pets/${owner.pet.id}`);
  await page.getByRole('button', { name: 'Add vaccination' }).click();
  await page.getByRole('textbox', { name: 'Vaccine' }).fill('Rabies');
  await pickDate(page.getByRole('button', { name: /^Next due/ }), '2027-04-06');
  await expect(page.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Rabies booster.*Tomorrow, 09:00/ })).toBeVisible();

  await server.setTime('2027-04-06T08:00:00Z');
  await server.runJobs();
  await page.getByTestId('system-banner').filter({ hasText: "Biscuit's vaccination is due." }).click();

  await expect(page.getByRole('heading', { name: 'Rabies booster' })).toBeVisible();
  await expect(page.getByText('Next alert: 6 Apr 2028, 09:00')).toBeVisible();
});

test.describe('after the phone moves from London to New York', () => {
  const DAILY_REMINDER = { title: 'Ear drops', dueAt: '2027-04-06T08:00:00Z', repeat: 'daily' } as const;

  test('reminders can follow the phone', async ({ actors, openApp }) => {
    const owner = await actors.createOwner();
    await readData(owner.api.POST('/reminders', { body: DAILY_REMINDER }));
    const page = await openApp(owner, '/reminders', { timeZone: 'America/New_York' });

    await page.getByRole('button', { name: 'Use local time' }).click();

    await expect(page.getByRole('button', { name: /Ear drops.*Tomorrow, 09:00/ })).toBeVisible();
  });

  test('reminders can keep home time, and the app does not ask again', async ({ actors, openApp }) => {
    const owner = await actors.createOwner();
    await readData(owner.api.POST('/reminders', { body: DAILY_REMINDER }));
    const page = await openApp(owner, '/reminders', { timeZone: 'America/New_York' });

    await page.getByRole('button', { name: 'Keep London time' }).click();
    await page.reload();
    await page.getByRole('button', { name: /Ear drops.*Tomorrow, 04:00/ }).click();

    await expect(page.getByText('Keeps London time')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
