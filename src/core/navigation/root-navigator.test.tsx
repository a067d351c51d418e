import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { buildOwnerAccount, buildVetAccount, flushRequests, renderApp } from '@dev/testing';

const routes = {
  '(owner)/owner-example': () => <Text>Owner example</Text>,
  '(owner)/owner-form': () => <Text>Owner form</Text>,
  '(vet)/vet-example': () => <Text>Vet example</Text>,
  '(moderator)/moderator-example': () => <Text>Moderator example</Text>,
  '(account)/account-example': () => <Text>Account example</Text>,
  '(public)/public-example': () => <Text>Public example</Text>,
  'setup/vet': () => <Text>Vet setup</Text>,
};

it.each([
  ['an owner', buildOwnerAccount(), ['Home', 'Vets', 'Consult', 'Articles', 'Profile']],
  ['a vet', buildVetAccount(), ['Schedule', 'Questions', 'Articles', 'Profile']],
  [
    'a moderator',
    buildVetAccount({ isModerator: true }),
    ['Schedule', 'Questions', 'Articles', 'Profile', 'Moderation'],
  ],
])('shows the tabs of %s', async (_description, account, expectedLabels) => {
  await renderApp({ account });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

it.each([
  ['a signed-out user', '/account-example', '/welcome', undefined],
  ['a signed-out user', '/public-example', '/public-example', undefined],
  ['an owner', '/owner-example', '/owner-example', buildOwnerAccount()],
  ['an owner', '/vet-example', '/', buildOwnerAccount()],
  ['an owner', '/moderator-example', '/', buildOwnerAccount()],
  ['an owner', '/welcome', '/', buildOwnerAccount()],
  ['a vet', '/', '/schedule', buildVetAccount()],
  ['a vet', '/owner-example', '/schedule', buildVetAccount()],
  ['a vet without a profile', '/', '/setup/vet', buildVetAccount({ vetStatus: null })],
])('routes %s from %s to %s', async (_description, url, expectedPathname, account) => {
  const { getPathname } = await renderApp({ url, account, routes });

  expect(getPathname()).toBe(expectedPathname);
});

it('goes back across route groups', async () => {
  await renderApp({ url: '/owner-example', account: buildOwnerAccount(), routes });
  act(() => router.push('/account-example'));

  act(() => router.back());

  expect(screen.getByText('Owner example')).toBeOnTheScreen();
});

it.each([
  ['within a route group', '/account-example', '/owner-example'],
  ['across route groups', '/public-example', '/account-example'],
])('goes back to the screen before a replace %s', async (_description, previousUrl, replacementUrl) => {
  const { getPathname } = await renderApp({ account: buildOwnerAccount(), routes });
  act(() => router.push(previousUrl));
  act(() => router.push('/owner-form'));
  act(() => router.replace(replacementUrl));

  act(() => router.back());

  expect(getPathname()).toBe(previousUrl);
});

it('goes back past the whole route group that a replace left', async () => {
  const { getPathname } = await renderApp({ url: '/owner-example', account: buildOwnerAccount(), routes });
  act(() => router.push('/owner-form'));
  act(() => router.replace('/account-example'));

  act(() => router.back());

  expect(getPathname()).toBe('/');
});

it("goes back from a deep link to the account's first tab", async () => {
  const { getPathname } = await renderApp({ url: '/account-example', account: buildVetAccount(), routes });

  act(() => router.back());
  await flushRequests();

  expect(getPathname()).toBe('/schedule');
});

it('leads a signed-out user from an unknown URL to Welcome', async () => {
  const { user, getPathname } = await renderApp({ url: '/unknown/page' });

  await user.press(screen.getByRole('button', { name: 'Back to Tailwell' }));

  expect(getPathname()).toBe('/welcome');
});
