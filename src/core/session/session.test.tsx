import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { FormTextField, useFormDraft } from '@/core/forms';
import { useSignOut } from '@/core/queries/auth';
import { Button } from '@/ui';
import { buildOwnerAccount, createInMemoryApi, flushRequests, readStoredText, renderApp } from '@dev/testing';

import { SESSION_TOKEN_KEY } from './session';

function DraftScreen() {
  const signOut = useSignOut();
  const form = useForm({ defaultValues: { title: '' } });
  const { clearDraft } = useFormDraft('example', form);
  return (
    <>
      <FormTextField control={form.control} name="title" label="Title" />
      <Button label="Clear draft" onPress={clearDraft} />
      <Button label="Sign out" onPress={() => signOut.mutate()} />
    </>
  );
}

function renderDraftScreen() {
  return renderApp({
    url: '/draft',
    account: buildOwnerAccount(),
    routes: { '(account)/draft': DraftScreen },
  });
}

async function signOut(user) {
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await flushRequests();
}

describe('start-up', () => {
  it('opens Home from the cache with no network', async () => {
    const { setOnline, restartApp } = await renderApp({ account: buildOwnerAccount() });
    await setOnline(false);

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('loads an uncached account on Retry', async () => {
    const api = createInMemoryApi();
    api.setCondition('offline');
    const { user } = await renderApp({ api, account: buildOwnerAccount() });
    api.setCondition('online');

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await flushRequests();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it("updates the account's time zone to the device's", async () => {
    const account = buildOwnerAccount({ timeZone: 'America/New_York' });

    await renderApp({ account });

    expect(account.timeZone).toBe('Europe/London');
  });
});

describe('drafts', () => {
  it('restores a draft after a restart', async () => {
    const { user, restartApp } = await renderDraftScreen();
    await user.paste(screen.getByLabelText('Title'), 'Itchy paws');

    await restartApp('/draft');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Itchy paws');
  });

  it('restores a draft after an app update', async () => {
    const { user, restartApp } = await renderDraftScreen();
    await user.paste(screen.getByLabelText('Title'), 'Itchy paws');
    jest.replaceProperty(jest.requireActual('@/core/storage/app-version'), 'appVersion', '99.0.0');

    await restartApp('/draft');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Itchy paws');
  });

  it('does not restore a field whose type has changed', async () => {
    const { device, restartApp } = await renderDraftScreen();
    const state = { 'draft:example': { id: 'draft', values: { title: ['Itchy paws'] } } };
    device.keyValueStore.setItem('account-values', JSON.stringify({ state }));

    await restartApp('/draft');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('does not restore a cleared draft', async () => {
    const { user, restartApp } = await renderDraftScreen();
    await user.paste(screen.getByLabelText('Title'), 'Itchy paws');
    await user.press(screen.getByRole('button', { name: 'Clear draft' }));

    await restartApp('/draft');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('sign-out', () => {
  it('revokes the token on the server', async () => {
    const { api, user } = await renderDraftScreen();

    await signOut(user);

    expect(api.auth.emailsByToken.size).toBe(0);
  });

  it('revokes the token when the network returns', async () => {
    const { api, user, setOnline } = await renderDraftScreen();
    await setOnline(false);
    await signOut(user);

    await setOnline(true);

    expect(api.auth.emailsByToken.size).toBe(0);
  });

  it('revokes the token at the next start after a server error', async () => {
    const { api, user, restartApp } = await renderDraftScreen();
    api.setCondition('serverError');
    await signOut(user);
    api.setCondition('online');

    await restartApp();

    expect(api.auth.emailsByToken.size).toBe(0);
  });

  it('does not revoke a later session on a retry', async () => {
    const { api, device, user, restartApp } = await renderDraftScreen();
    api.setCondition('serverError');
    await signOut(user);
    api.setCondition('online');
    const laterToken = api.auth.createSession(api.accounts[0].email);
    await device.secureStore.setItem(SESSION_TOKEN_KEY, laterToken);

    await restartApp();

    expect([...api.auth.emailsByToken.keys()]).toEqual([laterToken]);
  });

  it('stays signed out after a restart when it happened offline', async () => {
    const { user, setOnline, restartApp, getPathname } = await renderDraftScreen();
    await setOnline(false);
    await signOut(user);

    await restartApp();

    expect(getPathname()).toBe('/welcome');
  });

  it('removes the cached account and the drafts from storage', async () => {
    const { device, user } = await renderDraftScreen();
    await user.paste(screen.getByLabelText('Title'), 'Itchy paws');

    await signOut(user);

    expect(await readStoredText(device)).not.toMatch(/Maya Rossi|Itchy paws/);
  });

  it('cancels the scheduled notifications', async () => {
    const { device, user } = await renderDraftScreen();
    const notification = { id: 'reminder-1', title: 'Worming tablet', body: '', data: {} };
    await device.notifications.scheduleNotification(notification, new Date('2030-01-01T20:00:00Z'));

    await signOut(user);

    expect(device.notifications.scheduled.size).toBe(0);
  });

  it('clears the image cache', async () => {
    const { device, user } = await renderDraftScreen();

    await signOut(user);

    expect(device.photos.clearImageCache).toHaveBeenCalled();
  });
});

describe('a 401 response', () => {
  it('opens Welcome with the reason', async () => {
    const { api, emitRealtimeEvent } = await renderDraftScreen();
    api.auth.emailsByToken.clear();

    await emitRealtimeEvent('account:updated');

    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });
});
