import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from './projection';

interface MapOverlayProps {
  centre: Point;
  zIndex?: number;
  children: ReactNode;
}

/** The outer view has no size, so the inner view overflows it equally on every side. */
export function MapOverlay({ centre, zIndex, children }: MapOverlayProps): ReactElement {
  return (
    <View style={[styles.overlay, { left: centre.x, top: centre.y, zIndex }]}>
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
