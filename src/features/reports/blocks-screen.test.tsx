import { screen } from '@testing-library/react-native';

import { buildBlock } from '@dev/in-memory-api/routes/blocks';
import { buildOwnerAccount, createInMemoryApi, renderApp } from '@dev/testing';

it('unblocks an account after a confirmation', async () => {
  const api = createInMemoryApi();
  api.blocks.push(buildBlock({ name: 'Daniel' }));
  const { user } = await renderApp({ url: '/settings/blocks', api, account: buildOwnerAccount() });

  await user.press(screen.getByRole('button', { name: 'Unblock Daniel' }));
  await user.press(screen.getByRole('button', { name: 'Unblock account' }));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
