import { screen } from '@testing-library/react-native';

import { buildVetProfile } from '@dev/in-memory-api/routes/vet-profiles';
import { buildVetAccount, createInMemoryApi, renderApp } from '@dev/testing';

it('shows a rejected vet the reason', async () => {
  const account = buildVetAccount({ vetStatus: 'rejected' });
  const api = createInMemoryApi();
  api.vetProfiles.push(buildVetProfile(account, { rejectionReason: 'The photo is blurred.' }));

  await renderApp({ url: '/schedule', api, account });

  expect(screen.getByText('The photo is blurred.')).toBeOnTheScreen();
});

it('disappears when the vet is verified', async () => {
  const account = buildVetAccount({ vetStatus: 'pending' });
  const { emitRealtimeEvent } = await renderApp({ url: '/schedule', account });
  const heading = screen.getByText("We're checking your licence");
  account.vetStatus = 'verified';

  await emitRealtimeEvent('account:updated');

  expect(heading).not.toBeOnTheScreen();
});
