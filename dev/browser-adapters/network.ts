import type { NetworkAdapter, Unsubscribe } from '@/core/device/types/network';

function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const subscription = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: subscription.signal });
  window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
  listener(navigator.onLine);
  return () => subscription.abort();
}

export const browserNetwork: NetworkAdapter = { subscribeToConnectivity };
