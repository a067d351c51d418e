import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/core/services';

import type { RealtimeEventName, RealtimeListener } from './events';

/** Calls `onEvent` for each such event while mounted. To refetch queries, extend `realtimeEvents` instead. */
export function useRealtimeEvent(eventName: RealtimeEventName, onEvent: (payload: unknown) => void): void {
  const { realtimeListeners } = useServices();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener: RealtimeListener = (receivedName, payload) => {
      if (receivedName === eventName) handleEvent(payload);
    };
    realtimeListeners.add(listener);
    return () => {
      realtimeListeners.delete(listener);
    };
  }, [eventName, realtimeListeners]);
}
