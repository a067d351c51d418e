import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, updated every `intervalMs` and on return to the foreground. Call it per screen, not per row. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const intervalId = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
