import { act, screen } from '@testing-library/react-native';

import { buildNotification } from '@dev/in-memory-api/routes/notifications';
import { buildOwnerAccount, buildVetAccount, createFakeDevice, flushRequests, renderApp } from '@dev/testing';

const ACCOUNT_BUILDERS = { owner: buildOwnerAccount, vet: buildVetAccount };

it.each([
  ['booking_cancelled', 'owner', '/bookings/42'],
  ['booking_cancelled', 'vet', '/visits/42'],
  ['answer_new', 'owner', '/questions/42'],
  ['article_hidden', 'vet', '/articles/42'],
  ['vet_verified', 'vet', '/profile'],
  ['review_new', 'vet', '/vets/42/reviews'],
  ['reminder_due', 'owner', '/reminders/42'],
  ['dose_due', 'owner', '/doses/42'],
  ['future_kind', 'owner', '/notifications'],
] as const)('a tap on %s takes the %s to %s', async (kind, role, expectedPathname) => {
  const { device, getPathname } = await renderApp({ account: ACCOUNT_BUILDERS[role]() });

  act(() => device.notifications.tapNotification({ id: '1', kind, subjectId: '42' }));
  await flushRequests();

  expect(getPathname()).toBe(expectedPathname);
});

it.each([
  ['owner', '/bookings/42'],
  ['vet', '/visits/42'],
] as const)('the tap that launches the app takes the %s to %s', async (role, expectedPathname) => {
  const device = createFakeDevice();
  device.notifications.tapNotification(buildNotification({ kind: 'booking_cancelled', subjectId: '42' }));

  const { getPathname } = await renderApp({ account: ACCOUNT_BUILDERS[role](), device });

  expect(getPathname()).toBe(expectedPathname);
});

it('closes a sheet that would cover the subject', async () => {
  const { device, user } = await renderApp({ url: '/profile', account: buildOwnerAccount() });
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  const sheetTitle = screen.getByText('Sign out?');

  act(() =>
    device.notifications.tapNotification(buildNotification({ kind: 'booking_cancelled', subjectId: '42' })),
  );
  await flushRequests();

  expect(sheetTitle).not.toBeOnTheScreen();
});
