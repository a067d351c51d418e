import { getNativeModule } from '@dev/testing/native-modules';

import { nativeNetwork } from './network';

const networkModule = getNativeModule('ExpoNetwork');

jest.useFakeTimers();

it('reports the initial connectivity', async () => {
  networkModule.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const listener = jest.fn();

  nativeNetwork.subscribeToConnectivity(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

it('ignores an initial state that arrives after a change', async () => {
  networkModule.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  nativeNetwork.subscribeToConnectivity(listener);

  networkModule.emit('onNetworkStateChanged', { isConnected: true });
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports nothing after unsubscribing', async () => {
  networkModule.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const listener = jest.fn();
  const unsubscribe = nativeNetwork.subscribeToConnectivity(listener);

  unsubscribe();
  networkModule.emit('onNetworkStateChanged', { isConnected: false });
  await jest.runAllTimersAsync();

  expect(listener).not.toHaveBeenCalled();
});
