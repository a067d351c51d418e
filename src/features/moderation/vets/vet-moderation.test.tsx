import { screen } from '@testing-library/react-native';

import { buildVetSubmission } from '@dev/in-memory-api/routes/vet-submissions';
import { buildOwnerAccount, createInMemoryApi, pressButton, renderApp } from '@dev/testing';

async function openModerationTab(status = 'pending') {
  const api = createInMemoryApi();
  const vet = buildVetSubmission({ name: 'Dr Sam Carter', licenceNo: 'VR 555', status });
  api.vetSubmissions.push(vet);
  const app = await renderApp({ url: '/moderation', api, account: buildOwnerAccount({ isModerator: true }) });
  return { ...app, vet };
}

async function openSubmission() {
  const app = await openModerationTab();
  await pressButton(/Dr Sam Carter/);
  return app;
}

it('verifies a pending vet and returns to the queue', async () => {
  const { vet } = await openSubmission();

  await pressButton('Verify');

  expect(vet.status).toBe('verified');
  expect(screen.getByText('No vets to verify')).toBeOnTheScreen();
});

it('shows the new details when the vet changed them before Verify', async () => {
  const { vet } = await openSubmission();
  Object.assign(vet, { bio: 'A new bio', version: 'second' });

  await pressButton('Verify');

  expect(screen.getByText(/has just changed their details/)).toBeOnTheScreen();
  expect(screen.getByText('A new bio')).toBeOnTheScreen();
});

describe('when a background refetch has replaced the details', () => {
  async function openReplacedSubmission() {
    const app = await openSubmission();
    Object.assign(app.vet, { licenceNo: 'VR 999', version: 'second' });
    await app.setOnline(false);
    await app.setOnline(true);
    await screen.findByText('VR 999');
    return app;
  }

  it('refuses the first Verify', async () => {
    const { vet } = await openReplacedSubmission();

    await pressButton('Verify');

    expect(vet.status).toBe('pending');
  });

  it('accepts the second Verify', async () => {
    const { vet } = await openReplacedSubmission();
    await pressButton('Verify');

    await pressButton('Verify');

    expect(vet.status).toBe('verified');
  });
});

it('requires a reason to reject', async () => {
  await openSubmission();

  await pressButton('Reject');
  await pressButton('Reject vet');

  expect(screen.getByText('Give the vet a reason.')).toBeOnTheScreen();
});

it('rejects with a suggested reason', async () => {
  const { vet } = await openSubmission();

  await pressButton('Reject');
  await pressButton('The licence has expired.');
  await pressButton('Reject vet');

  expect(vet).toMatchObject({ status: 'rejected', rejectionReason: 'The licence has expired.' });
});

it('finds a verified vet and revokes the verification', async () => {
  const { user, vet } = await openModerationTab('verified');
  await pressButton('Find a verified vet');
  await user.paste(screen.getByRole('searchbox'), 'Carter');
  await pressButton(/Dr Sam Carter/);

  await pressButton('Revoke verification');
  await user.paste(screen.getByLabelText('Reason'), 'Struck off');
  await pressButton('Revoke verification');

  expect(vet).toMatchObject({ status: 'rejected', rejectionReason: 'Struck off' });
});

it('has no cached submission after an offline restart', async () => {
  const { vet, setOnline, restartApp } = await openSubmission();
  await setOnline(false);

  await restartApp(`/moderation/vets/${vet.id}`);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('VR 555')).not.toBeOnTheScreen();
});
