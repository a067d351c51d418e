import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableScale } from '../motion/pressable-scale';
import { ListRowContent, type ListRowContentProps } from '../surfaces/list-row-content';
import { colors, durationsMs, radii, shadows, sizes, spacing } from '../theme';

const TRACK_WIDTH = 48;
const THUMB_DIAMETER = 24;
const THUMB_MAX_OFFSET = TRACK_WIDTH - THUMB_DIAMETER - 2 * spacing.xxs;

type SwitchStateProps = {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

type SwitchProps = SwitchStateProps & {
  /** The accessible name. */
  label: string;
  hint?: string;
  /** Non-interactive content before the track, which also toggles the switch. */
  children?: ReactElement;
};

export function Switch({
  label,
  hint,
  isOn,
  onChange,
  isDisabled = false,
  children,
}: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_MAX_OFFSET : 0, { duration: durationsMs.toggle }) }],
  }));
  return (
    <PressableScale
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      hasSelectionHaptic
      style={styles.pressable}
    >
      {children}
      <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

type SwitchRowProps = SwitchStateProps &
  Pick<ListRowContentProps, 'title' | 'icon' | 'iconTone'> & { subtitle?: string };

export function SwitchRow({ title, subtitle, icon, iconTone, ...stateProps }: SwitchRowProps): ReactElement {
  return (
    <Switch {...stateProps} label={title} hint={subtitle}>
      <ListRowContent title={title} subtitle={subtitle} icon={icon} iconTone={iconTone} />
    </Switch>
  );
}

const styles = StyleSheet.create({
  pressable: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
});
