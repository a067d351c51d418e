import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns `onPress`, ignoring calls for `DOUBLE_TAP_INTERVAL_MS` after each accepted one. Share it between rows
 * that disappear when pressed: the second tap of a double tap lands on the next row.
 */
export function useDoubleTapGuard<Item>(onPress: (item: Item) => void): (item: Item) => void {
  const lastPressTimeMs = useRef(-Infinity);

  return (item) => {
    if (performance.now() - lastPressTimeMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeMs.current = performance.now();
    onPress(item);
  };
}
