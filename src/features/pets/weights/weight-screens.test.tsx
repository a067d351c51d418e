import { screen } from '@testing-library/react-native';

import { flushRequests } from '@dev/testing';
import { renderPetRoute } from '@dev/testing/render-pet-route';

it('shows an added weight below one kilogram in grams', async () => {
  const { user } = await renderPetRoute('');

  await user.press(screen.getByRole('button', { name: 'Add weight' }));
  await user.paste(screen.getByLabelText('Weight'), '0,035');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await flushRequests();

  expect(screen.getByText('35 g')).toBeOnTheScreen();
});

it('warns that a weight replaces the one of the same date', async () => {
  await renderPetRoute('/weights/new', { weights: [{ measuredOn: '2027-01-12', weightKg: 12.4 }] });

  expect(screen.getByText('This replaces the 12.4 kg saved for that day.')).toBeOnTheScreen();
});

it('deletes a weight from the history after a confirmation', async () => {
  const { user } = await renderPetRoute('/weights', {
    weights: [{ measuredOn: '2027-01-05', weightKg: 124 }],
  });

  await user.press(screen.getByRole('button', { name: 'Delete the weight of 5 Jan 2027' }));
  await user.press(screen.getByRole('button', { name: 'Delete weight' }));
  await flushRequests();

  expect(screen.getByText('No weights yet')).toBeOnTheScreen();
});
