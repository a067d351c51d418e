import { screen } from '@testing-library/react-native';

import { useSignOut } from '@/core/queries/auth';
import { Button } from '@/ui';
import { SIGN_IN_CODE } from '@dev/in-memory-api/routes/auth';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildOwnerAccount, createInMemoryApi, flushRequests, readStoredText, renderApp } from '@dev/testing';

function SignOutScreen() {
  const signOut = useSignOut();
  return <Button label="Sign out" onPress={() => signOut.mutate()} />;
}

it('holds no notification or reminder of the previous account when the next one is offline', async () => {
  const api = createInMemoryApi();
  const nextAccount = buildOwnerAccount({ name: 'Daniel Price' });
  api.accounts.push(nextAccount);
  api.reminders.push(buildReminder({ title: 'Worming', dueAt: '2027-01-12T20:00:00.000Z' }));
  const { device, setOnline, user } = await renderApp({
    url: '/sign-out',
    routes: { '(account)/sign-out': SignOutScreen },
    api,
    account: buildOwnerAccount(),
    now: '2027-01-12T19:00:00Z',
  });
  expect(device.notifications.scheduled.size).toBe(1);

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await flushRequests();
  // The in-memory API holds the reminders of one account.
  api.reminders.length = 0;
  await user.paste(await screen.findByLabelText('Email'), nextAccount.email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  await user.paste(await screen.findByLabelText('Sign-in code'), SIGN_IN_CODE);
  await flushRequests();
  await setOnline(false);

  expect(device.notifications.scheduled.size).toBe(0);
  expect(await readStoredText(device)).not.toContain('Worming');
});
