import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildOwnerAccount, flushRequests, renderApp } from '@dev/testing';

async function renderCrashingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderScreen = jest.fn(() => {
    throw new Error('Render failure');
  });
  const routes = { '(account)/crash': () => renderScreen() };
  return { renderScreen, ...(await renderApp({ url: '/crash', account: buildOwnerAccount(), routes })) };
}

it('replaces a screen that throws while rendering', async () => {
  await renderCrashingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the screen again on Retry', async () => {
  const { user, renderScreen } = await renderCrashingScreen();
  renderScreen.mockReturnValue(<Text>Recovered</Text>);

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await flushRequests();

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
