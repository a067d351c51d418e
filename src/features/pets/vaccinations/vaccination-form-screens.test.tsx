import { screen } from '@testing-library/react-native';

import { createFakeDevice, flushRequests } from '@dev/testing';
import { renderPetRoute } from '@dev/testing/render-pet-route';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function renderFilledForm() {
  const device = createFakeDevice({ notifications: 'undetermined' });
  const app = await renderPetRoute('/vaccinations/new', { pet: { species: 'rabbit' }, device });
  await app.user.press(screen.getByRole('radio', { name: 'Myxomatosis' }));
  await app.user.press(screen.getByRole('radio', { name: '1 year' }));
  return app;
}

it('saves a suggested vaccine with a yearly reminder by default', async () => {
  const { api, user } = await renderFilledForm();

  await user.press(getSaveButton());
  await flushRequests();

  expect(api.petRecords.vaccinations).toMatchObject([
    { name: 'Myxomatosis', givenOn: '2027-01-12', nextDueOn: '2028-01-12', reminderRepeat: 'yearly' },
  ]);
});

it('requests the notification permission after saving with a reminder', async () => {
  const { device, user } = await renderFilledForm();

  await user.press(getSaveButton());
  await flushRequests();

  expect(device.permissions.requestPermission).toHaveBeenCalledWith('notifications');
});

it('saves no reminder when the offer is declined', async () => {
  const { api, user } = await renderFilledForm();

  await user.press(screen.getByRole('switch', { name: 'Remind me' }));
  await user.press(getSaveButton());
  await flushRequests();

  expect(api.petRecords.vaccinations).toMatchObject([{ reminderRepeat: null }]);
});

it('keeps a declined reminder off when editing', async () => {
  await renderPetRoute('/vaccinations/rabies', { vaccinations: [{ id: 'rabies', nextDueOn: '2027-06-01' }] });

  expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
});

it('refuses a next due date that equals the date given', async () => {
  const { user } = await renderFilledForm();

  await user.press(screen.getByRole('button', { name: /^Next due/ }));
  await user.paste(screen.getByLabelText('Selected date'), '2027-01-12');
  await user.press(getSaveButton());

  expect(await screen.findByText('The next dose must be due after this one was given.')).toBeOnTheScreen();
});
