import { screen } from '@testing-library/react-native';

import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

function renderHome({ pets = [], reminders = [] } = {}) {
  const api = createInMemoryApi();
  api.pets.push(...pets);
  api.reminders.push(...reminders);
  return renderApp({ api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
}

it('replaces the prompt with the pet after the first pet is added', async () => {
  const { user } = await renderHome();

  await user.press(screen.getByRole('button', { name: 'Add pet' }));
  await user.paste(screen.getByLabelText('Name'), 'Miso');
  await user.press(screen.getByRole('radio', { name: 'Cat' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await flushRequests();

  expect(screen.getByRole('button', { name: 'Miso' })).toBeOnTheScreen();
  expect(screen.queryByText('Add your first pet')).not.toBeOnTheScreen();
});

it('shows a due reminder to an owner without pets', async () => {
  await renderHome({ reminders: [buildReminder({ title: 'Buy a carrier' })] });

  expect(screen.getByText('Buy a carrier')).toBeOnTheScreen();
});

it('opens a pet from its chip', async () => {
  const pet = buildPet({ name: 'Miso' });
  const { user, getPathname } = await renderHome({ pets: [pet] });

  await user.press(screen.getByRole('button', { name: 'Miso' }));
  await flushRequests();

  expect(getPathname()).toBe(`/pets/${pet.id}`);
});

it('shows the cached content under a banner after an offline start', async () => {
  const { setOnline, restartApp } = await renderHome({ pets: [buildPet({ name: 'Miso' })] });
  await setOnline(false);

  await restartApp();

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Miso' })).toBeOnTheScreen();
});
