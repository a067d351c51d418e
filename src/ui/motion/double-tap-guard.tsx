import { createContext, use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colors, sizes } from '../theme';

// Android's double-tap timeout.
const DOUBLE_TAP_INTERVAL_MS = 300;
// The overlay also blocks a scroll that starts on it, and a larger one would cover part of the adjacent controls.
const OVERLAY_SIZE = sizes.touchTarget;

type TapPosition = { left: number; top: number };

const ShowOverlayContext = createContext<(position: TapPosition) => void>(() => {});

/**
 * Covers the position of each tap with a transparent overlay for `DOUBLE_TAP_INTERVAL_MS`.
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
    <ShowOverlayContext value={setTapPosition}>
      {children}
      {tapPosition && <View collapsable={false} style={[styles.overlay, tapPosition]} />}
    </ShowOverlayContext>
  );
}

/** Returns a press handler that shows DoubleTapGuard's overlay, and calls `onPress` once for a double tap. */
export function useGuardedPress(onPress: () => void): (event?: GestureResponderEvent) => void {
  const showOverlay = use(ShowOverlayContext);
  const lastTapTimeMsRef = useRef(-Infinity);

  return (event) => {
    // A press from a keyboard or TalkBack has no coordinates.
    if (event?.nativeEvent.pageX) {
      const { pageX, pageY, timestamp } = event.nativeEvent;
      // The overlay is below a Modal, and a phone can dispatch the second tap before a slow render has mounted it.
      if (timestamp - lastTapTimeMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastTapTimeMsRef.current = timestamp;
      showOverlay({ left: pageX, top: pageY });
    }
    onPress();
  };
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
    margin: -OVERLAY_SIZE / 2,
    // On Android, gestures such as a tap on a sheet's backdrop pass through a view that has no background.
    // The keyword 'transparent' sets no background there, but the theme's transparent white does.
    backgroundColor: colors.transparent,
  },
});
