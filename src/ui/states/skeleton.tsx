import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii, spacing, type RadiusName } from '../theme';

const MIN_PULSE_OPACITY = 0.4;
const INFINITE_REPEAT_COUNT = -1;

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: RadiusName };

export function Skeleton({ width = '100%', height = 14, radius = 'tile' }: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radii[radius] }]} />;
}

/** Pulses the Skeleton blocks inside it, and exposes them to screen readers as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(MIN_PULSE_OPACITY, { duration: durationsMs.pulse }), INFINITE_REPEAT_COUNT, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  group: { gap: spacing.lg },
});
