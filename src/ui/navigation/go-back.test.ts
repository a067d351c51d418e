import { router } from 'expo-router';

import { goBack } from './go-back';

jest.mock('expo-router', () => ({ router: { canGoBack: jest.fn(), back: jest.fn(), replace: jest.fn() } }));

it('pops the current screen when there is history', () => {
  jest.mocked(router.canGoBack).mockReturnValue(true);

  goBack('/profile');

  expect(router.back).toHaveBeenCalledTimes(1);
});

it('opens fallbackHref when there is no history', () => {
  jest.mocked(router.canGoBack).mockReturnValue(false);

  goBack('/profile');

  expect(router.replace).toHaveBeenCalledWith('/profile');
});
