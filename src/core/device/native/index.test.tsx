import { getNativeModule } from '@dev/testing/native-modules';

import { renderRouter, screen } from 'expo-router/testing-library';
import { Storage } from 'expo-sqlite/kv-store';

import { AdaptersContext } from '../adapters';
import { nativeAdapters } from '.';

function NativeAdaptersProvider({ children }) {
  return <AdaptersContext value={nativeAdapters}>{children}</AdaptersContext>;
}

it('starts a new installation on Welcome with the production adapters', async () => {
  getNativeModule('ExpoSecureStore').getValueWithKeyAsync.mockResolvedValue(null);
  getNativeModule('ExpoNetwork').getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  jest.spyOn(Storage, 'getItemSync').mockReturnValue(null);
  jest.spyOn(Storage, 'setItemAsync').mockResolvedValue();

  const router = renderRouter('app', { wrapper: NativeAdaptersProvider });
  await screen.findByRole('heading', { name: /A good vet/ });

  expect(router.getPathname()).toBe('/welcome');
});
