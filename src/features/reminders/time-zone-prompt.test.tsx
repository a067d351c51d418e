import { screen } from '@testing-library/react-native';

import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildOwnerAccount, createInMemoryApi, renderApp } from '@dev/testing';

const PROMPT_TITLE = "You're in a new time zone";

function setDeviceTimeZone(timeZone: string) {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getCalendars')
    .mockReturnValue([{ timeZone, uses24hourClock: true }]);
}

function renderInTimeZone(timeZone: string) {
  setDeviceTimeZone(timeZone);
  const api = createInMemoryApi();
  api.reminders.push(buildReminder({ timeZone: 'Europe/London' }));
  return renderApp({ api, account: buildOwnerAccount() });
}

it("does not ask in a zone that has the reminders' offset", async () => {
  await renderInTimeZone('Europe/Lisbon');

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

it('asks again on a second trip to the same zone', async () => {
  const { restartApp, user } = await renderInTimeZone('America/New_York');
  await user.press(screen.getByRole('button', { name: 'Keep London time' }));
  setDeviceTimeZone('Europe/London');
  await restartApp();

  setDeviceTimeZone('America/New_York');
  await restartApp();

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
});
