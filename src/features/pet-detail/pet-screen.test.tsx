import { screen } from '@testing-library/react-native';

import { flushRequests } from '@dev/testing';
import { renderPetRoute } from '@dev/testing/render-pet-route';

it('offers Book only for a vaccination that is due within 14 days', async () => {
  await renderPetRoute('', {
    vaccinations: [
      { name: 'Rabies', nextDueOn: '2027-01-26' },
      { name: 'DHP', nextDueOn: '2027-01-27' },
    ],
  });

  expect(screen.getByRole('button', { name: 'Book Rabies' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book DHP' })).not.toBeOnTheScreen();
});

it('shows ended prescriptions on request', async () => {
  const { user } = await renderPetRoute('', {
    prescriptions: [{ drug: 'Meloxicam' }, { drug: 'Ear drops', endOn: '2027-01-11' }],
  });
  expect(screen.queryByText(/Ear drops/)).not.toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Show 1 ended prescription' }));

  expect(screen.getByText(/Ear drops/)).toBeOnTheScreen();
});

it('links to the dose log of a prescription whose dose times were removed', async () => {
  const { user } = await renderPetRoute('', { prescriptions: [{ doseTimes: [], hasDoseLog: true }] });

  await user.press(screen.getByText(/Meloxicam/));

  expect(screen.getByRole('button', { name: 'Open the dose log' })).toBeOnTheScreen();
});

it("fills in the vaccine's name when recording the next dose", async () => {
  const { user } = await renderPetRoute('', { vaccinations: [{ name: 'Flu & enteritis' }] });

  await user.press(screen.getByText('Flu & enteritis'));
  await user.press(screen.getByRole('button', { name: 'Record the next dose' }));
  await flushRequests();

  expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Flu & enteritis');
});

it('deletes a vaccination after a confirmation', async () => {
  const { user } = await renderPetRoute('', { vaccinations: [{ name: 'Rabies' }] });

  await user.press(screen.getByText('Rabies'));
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(screen.getByRole('button', { name: 'Delete vaccination' }));
  await flushRequests();

  expect(screen.getByText('No vaccinations yet')).toBeOnTheScreen();
});

it('returns to Profile after deleting the pet', async () => {
  const { api, user, getPathname } = await renderPetRoute('');

  await user.press(screen.getByRole('button', { name: 'More options' }));
  await user.press(screen.getByRole('menuitem', { name: 'Delete pet' }));
  await user.press(screen.getByRole('button', { name: 'Delete pet' }));
  await flushRequests();

  expect(api.pets).toEqual([]);
  expect(getPathname()).toBe('/profile');
});
