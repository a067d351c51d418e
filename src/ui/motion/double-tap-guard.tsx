import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

const DOUBLE_TAP_INTERVAL_MS = 400;
const OVERLAY_SIZE = 64;

/** A press from a keyboard or a screen reader has no coordinates. */
type TapPosition = { left?: number; top?: number };
type TapRecorder = (position: TapPosition) => void;

const TapRecorderContext = createContext<TapRecorder>(() => {});

/**
 * Covers the position of each recorded tap with a transparent overlay for `DOUBLE_TAP_INTERVAL_MS`.
 * The second tap of a double tap then reaches neither the same control nor the one that has replaced it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [tapPosition, setTapPosition] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (!tapPosition) {
      return undefined;
    }
    const timeout = setTimeout(() => setTapPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [tapPosition]);

  return (
    <TapRecorderContext value={setTapPosition}>
      {children}
      {tapPosition?.left !== undefined && <View collapsable={false} style={[styles.overlay, tapPosition]} />}
    </TapRecorderContext>
  );
}

export function useTapRecorder(): TapRecorder {
  return use(TapRecorderContext);
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
    margin: -OVERLAY_SIZE / 2,
    // On Android, gestures such as a tap on a sheet's backdrop pass through a view that has no background.
    backgroundColor: colors.transparent,
  },
});
