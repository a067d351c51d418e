import { act, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '@dev/in-memory-api/routes/auth';
import { buildOwnerAccount, flushRequests, renderApp } from '@dev/testing';

const EMAIL = 'maya@example.com';

async function requestCode(user, email = EMAIL) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  await flushRequests();
}

async function enterCode(user, code) {
  await user.paste(screen.getByLabelText('Sign-in code'), code);
  await flushRequests();
}

describe('Welcome', () => {
  it('shows a field error for a malformed email address', async () => {
    const { user } = await renderApp();

    await requestCode(user, 'maya@');

    expect(screen.getByText('Enter an email address like you@example.com.')).toBeOnTheScreen();
  });

  it('requests the code for the trimmed, lower-cased address', async () => {
    const { api, user } = await renderApp();

    await requestCode(user, ' Maya@Example.com ');

    expect([...api.auth.codesByEmail.keys()]).toEqual([EMAIL]);
  });

  it('keeps the address when the request fails offline', async () => {
    const { user, setOnline } = await renderApp();
    await setOnline(false);

    await requestCode(user);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('opens the code screen when a code was sent moments ago', async () => {
    const { user } = await renderApp();
    await requestCode(user);
    await user.press(screen.getByRole('button', { name: 'Back' }));

    await requestCode(user);

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });
});

describe('code screen', () => {
  it('signs an existing account in when the code is pasted with a space', async () => {
    const { api, user } = await renderApp();
    api.accounts.push(buildOwnerAccount({ email: EMAIL }));
    await requestCode(user);

    await enterCode(user, '123 456');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps a plus sign in the address', async () => {
    const { api, user } = await renderApp();
    await requestCode(user, 'maya+pets@example.com');

    await enterCode(user, SIGN_IN_CODE);

    expect([...api.auth.emailsByToken.values()]).toEqual(['maya+pets@example.com']);
  });

  it('opens the role choice for a new address', async () => {
    const { user, getPathname } = await renderApp();
    await requestCode(user);

    await enterCode(user, SIGN_IN_CODE);

    expect(getPathname()).toBe('/setup');
  });

  it('clears a wrong code and says that it is wrong', async () => {
    const { user } = await renderApp();
    await requestCode(user);

    await enterCode(user, '000000');

    expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('asks for a new code after five failed attempts', async () => {
    const { api, user } = await renderApp();
    await requestCode(user);
    api.auth.codesByEmail.get(EMAIL).failedAttemptCount = 5;

    await enterCode(user, SIGN_IN_CODE);

    expect(screen.getByText(/Too many wrong attempts/)).toBeOnTheScreen();
  });

  it('retries the same code after a network failure', async () => {
    const { user, setOnline, getPathname } = await renderApp();
    await requestCode(user);
    await setOnline(false);
    await enterCode(user, SIGN_IN_CODE);
    await setOnline(true);

    await user.press(screen.getByRole('button', { name: 'Try again' }));
    await flushRequests();

    expect(getPathname()).toBe('/setup');
  });

  it('disables resending for 30 seconds', async () => {
    const { user } = await renderApp();

    await requestCode(user);

    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('resends the code after 30 seconds', async () => {
    const { user } = await renderApp();
    await requestCode(user);
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  });
});
