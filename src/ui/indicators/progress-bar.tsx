import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '../theme';

type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  /** A fraction, clamped to the range 0 to 1. */
  value: number;
  color?: ColorName;
};

export function ProgressBar({ label, value, color = 'primary' }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexShrink: 1, width: '100%', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill },
});
