import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkAdapter, Unsubscribe } from '../types/network';

// `isInternetReachable` is not used: Android reports false on a local network that can reach the server.
function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  let isInitialStateStale = false;

  const subscription = addNetworkStateListener((state) => {
    isInitialStateStale = true;
    listener(state.isConnected === true);
  });
  void getNetworkStateAsync().then((state) => {
    if (!isInitialStateStale) {
      listener(state.isConnected === true);
    }
  });

  return () => {
    isInitialStateStale = true;
    subscription.remove();
  };
}

export const nativeNetwork: NetworkAdapter = { subscribeToConnectivity };
