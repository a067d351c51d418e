import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from './projection';

interface MapOverlayProps {
  center: Point;
  zIndex?: number;
  children: ReactNode;
}

/** The outer view has no size, so the inner view overflows it equally on every side. */
export function MapOverlay({ center, zIndex, children }: MapOverlayProps): ReactElement {
  return (
    <View style={[styles.overlay, { left: center.x, top: center.y, zIndex }]}>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 0,
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
