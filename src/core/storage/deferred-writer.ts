import { focusManager } from '@tanstack/react-query';

export const WRITE_DELAY_MS = 1000;

interface DeferredWriter<Value> {
  /** Replaces the pending value. It is written within `WRITE_DELAY_MS`, or when the app leaves the foreground. */
  scheduleWrite: (value: Value) => void;
  cancelWrite: () => void;
}

export function createDeferredWriter<Value>(writeValue: (value: Value) => void): DeferredWriter<Value> {
  let pendingValue: Value | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromFocus: (() => void) | undefined;

  function cancelWrite(): void {
    pendingValue = undefined;
    clearTimeout(timeoutId);
    unsubscribeFromFocus?.();
  }

  function flushWrite(): void {
    const value = pendingValue;
    cancelWrite();
    if (value !== undefined) writeValue(value);
  }

  function scheduleWrite(value: Value): void {
    if (pendingValue === undefined) {
      timeoutId = setTimeout(flushWrite, WRITE_DELAY_MS);
      unsubscribeFromFocus = focusManager.subscribe(flushWrite);
    }
    pendingValue = value;
  }

  return { scheduleWrite, cancelWrite };
}
