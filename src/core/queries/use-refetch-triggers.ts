import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/core/device/adapters';

/** Reports the foreground and network state to TanStack Query, which refetches when either returns. */
export function useRefetchTriggers(): void {
  const { network } = useAdapters();

  useEffect(
    () => network.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
