import { screen } from '@testing-library/react-native';

import { buildOwnerAccount, flushRequests, renderApp } from '@dev/testing';
import { renderPetRoute } from '@dev/testing/render-pet-route';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function renderFilledForm() {
  const app = await renderApp({ url: '/pets/new', account: buildOwnerAccount() });
  await app.user.paste(screen.getByLabelText('Name'), ' Miso ');
  await app.user.press(screen.getByRole('radio', { name: 'Cat' }));
  return app;
}

it('asks for a name and a species', async () => {
  const { user } = await renderApp({ url: '/pets/new', account: buildOwnerAccount() });

  await user.press(getSaveButton());

  expect(await screen.findByText("Enter your pet's name.")).toBeOnTheScreen();
  expect(screen.getByText('Choose a species.')).toBeOnTheScreen();
});

it('normalizes typed values', async () => {
  const { api, user } = await renderFilledForm();

  await user.paste(screen.getByLabelText('Weight'), ' 4,5 ');
  await user.paste(screen.getByLabelText('Microchip number'), '985 112 004 567 321');
  await user.press(getSaveButton());
  await flushRequests();

  expect(api.pets).toMatchObject([{ name: 'Miso', weightKg: 4.5, microchipNo: '985112004567321' }]);
});

it('creates one pet when Save is repeated after a lost response', async () => {
  const { api, user } = await renderFilledForm();
  api.setCondition('lostResponse');
  await user.press(getSaveButton());
  await screen.findByText(/You're offline/);

  api.setCondition('online');
  await user.press(getSaveButton());
  await screen.findByText('Pet added');

  expect(api.pets).toHaveLength(1);
});

it.each([
  ['-1', 'Enter a weight above 0 kg, such as 4.5.'],
  ['4500', 'Enter a weight of at most 2,000 kg.'],
  ['', 'Enter a weight. To remove one, open the weight history.'],
])('refuses to change a stored weight to "%s"', async (weightText, expectedMessage) => {
  const { user } = await renderPetRoute('/edit', { pet: { weightKg: 12.4 } });

  await user.paste(screen.getByLabelText('Weight'), weightText);
  await user.press(getSaveButton());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('when another device changes the weight during an edit', () => {
  async function renderEditedForm() {
    const app = await renderPetRoute('/edit', { pet: { weightKg: 12.4 } });
    await app.setOnline(false);
    await app.user.paste(screen.getByLabelText('Breed'), 'Beagle');
    app.api.pets[0].weightKg = 13;
    await app.setOnline(true);
    return app;
  }

  it('saves the edit without reverting the weight', async () => {
    const { api, user } = await renderEditedForm();

    await user.press(getSaveButton());
    await screen.findByText('Changes saved');

    expect(api.pets).toMatchObject([{ breed: 'Beagle', weightKg: 13 }]);
  });

  it('still asks before discarding the edit', async () => {
    const { user } = await renderEditedForm();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText(/^Discard .*\?$/)).toBeOnTheScreen();
  });
});
