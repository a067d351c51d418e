import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppIcon, type IconComponent, type IconWeight } from '../images/app-icon';
import { PressableScale } from '../motion/pressable-scale';
import { colors, radii, shadows, sizes, type ColorName } from '../theme';

const VARIANTS = {
  muted: { foreground: 'text', style: { backgroundColor: colors.surfaceMuted } },
  plain: { foreground: 'textMuted', style: { backgroundColor: colors.transparent } },
  raised: { foreground: 'text', style: { backgroundColor: colors.background, boxShadow: shadows.raised } },
  onPrimary: { foreground: 'onPrimary', style: { backgroundColor: colors.onPrimarySurface } },
} as const satisfies Record<string, { foreground: ColorName; style: ViewStyle }>;

export type IconButtonProps = {
  icon: IconComponent;
  iconWeight?: IconWeight;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Draws the icon filled, in the primary colour. Change `label` with it. */
  isActive?: boolean;
  /** Draws the unread dot. Mention the unread state in `label`. */
  hasDot?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  iconWeight = 'regular',
  label,
  onPress,
  variant = 'muted',
  isActive = false,
  hasDot = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { foreground, style } = VARIANTS[variant];
  const enabledColor = isActive ? 'primary' : foreground;
  return (
    <PressableScale label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, style]}>
      <AppIcon
        icon={icon}
        color={isDisabled ? 'inputBorder' : enabledColor}
        weight={isActive ? 'fill' : iconWeight}
      />
      {hasDot && <View style={styles.dot} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.unread,
  },
});
