import { screen } from '@testing-library/react-native';

import { BRISTOL } from '@dev/in-memory-api/routes/cities';
import { flushRequests, renderApp } from '@dev/testing';

async function openOwnerSetup() {
  const app = await renderApp({ email: 'maya@example.com' });
  await app.user.press(screen.getByRole('button', { name: /I'm a pet owner/ }));
  return app;
}

async function searchCities(user, text) {
  await user.press(screen.getByRole('button', { name: /^City/ }));
  await user.paste(screen.getByLabelText('Town or city'), text);
}

async function fillForm(user) {
  await user.paste(screen.getByLabelText('Name'), ' Maya Rossi ');
  await searchCities(user, 'bris');
  await user.press(await screen.findByRole('button', { name: BRISTOL.label }));
}

async function submitForm(user) {
  await user.press(screen.getByRole('button', { name: 'Get started' }));
  await flushRequests();
}

it('creates the account and opens Home', async () => {
  const { api, user } = await openOwnerSetup();
  await fillForm(user);

  await submitForm(user);

  expect(api.accounts).toMatchObject([
    { role: 'owner', name: 'Maya Rossi', phone: null, city: BRISTOL.label },
  ]);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('names each missing required field', async () => {
  const { user } = await openOwnerSetup();

  await submitForm(user);

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your city.')).toBeOnTheScreen();
});

it('refuses a phone number that contains letters', async () => {
  const { user } = await openOwnerSetup();
  await user.paste(screen.getByLabelText('Phone (optional)'), 'call 07700 900123');

  await submitForm(user);

  expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
});

it('says when no city matches', async () => {
  const { user } = await openOwnerSetup();

  await searchCities(user, 'Atlantis');

  expect(await screen.findByText('No matching city')).toBeOnTheScreen();
});

it('keeps the input when saving fails offline', async () => {
  const { user, setOnline } = await openOwnerSetup();
  await fillForm(user);
  await setOnline(false);

  await submitForm(user);

  expect(screen.getByText(/Your changes stay here/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Rossi');
});

it('stores a name that was corrected after the first response was lost', async () => {
  const { api, user } = await openOwnerSetup();
  await fillForm(user);
  api.setCondition('lostResponse');
  await submitForm(user);
  api.setCondition('online');
  await user.paste(screen.getByLabelText('Name'), 'Mia Rossi');

  await submitForm(user);

  expect(screen.getByRole('heading', { name: 'Good afternoon, Mia' })).toBeOnTheScreen();
});

it('asks before Back discards typed text', async () => {
  const { user, getPathname } = await openOwnerSetup();
  await user.paste(screen.getByLabelText('Name'), 'Maya');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(getPathname()).toBe('/setup/owner');
});

it('returns to the role choice on Discard', async () => {
  const { user, getPathname } = await openOwnerSetup();
  await user.paste(screen.getByLabelText('Name'), 'Maya');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  await user.press(screen.getByRole('button', { name: 'Discard' }));

  expect(getPathname()).toBe('/setup');
});
