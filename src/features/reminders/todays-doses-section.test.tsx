import { screen } from '@testing-library/react-native';

import { buildDoseLog } from '@dev/in-memory-api/routes/doses';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

const CHECKBOX = { name: 'Meloxicam at 08:00 given' };

/** Loads Home on 12 January, when the 08:00 dose has been given, and starts the app offline at `restartTime`. */
async function restartOffline(restartTime: string) {
  const api = createInMemoryApi();
  api.pets.push(buildPet());
  api.doseLogs.push(buildDoseLog({ doses: [{ dueAt: '2027-01-12T08:00:00.000Z', status: 'given' }] }));
  const app = await renderApp({ api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
  await app.setOnline(false);
  jest.setSystemTime(new Date(restartTime));
  await app.restartApp();
  return app;
}

it('lists the cached doses offline on the same day', async () => {
  await restartOffline('2027-01-12T22:00:00Z');

  expect(screen.getByRole('checkbox', CHECKBOX)).toBeChecked();
});

describe('offline on the next day', () => {
  const NEXT_MORNING = '2027-01-13T09:00:00Z';

  it("shows an error in place of yesterday's doses", async () => {
    await restartOffline(NEXT_MORNING);

    expect(screen.getByText("We couldn't check today's doses.")).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', CHECKBOX)).not.toBeOnTheScreen();
  });

  it('opens a dose log that was never opened online', async () => {
    const { user } = await restartOffline(NEXT_MORNING);

    await user.press(screen.getByRole('button', { name: /Open the dose log/ }));
    await flushRequests();

    expect(screen.getByRole('button', { name: 'Yesterday, 08:00 Given' })).toBeOnTheScreen();
  });
});
