import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { AppIcon, type IconComponent } from '../images/app-icon';
import { Column } from '../layout/flex';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { colors, radii, sizes, spacing, type ColorName } from '../theme';

export type Action = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Replaces `label` for screen readers where it is ambiguous alone, such as "Add". */
  accessibilityLabel?: string;
};

const VARIANTS = {
  primary: { foreground: 'onPrimary', style: { backgroundColor: colors.primary } },
  soft: { foreground: 'primary', style: { backgroundColor: colors.primarySoft } },
  outline: {
    foreground: 'text',
    style: { backgroundColor: colors.background, borderWidth: sizes.border, borderColor: colors.border },
  },
  danger: { foreground: 'onPrimary', style: { backgroundColor: colors.danger } },
  dangerSoft: { foreground: 'danger', style: { backgroundColor: colors.dangerSoft } },
  text: { foreground: 'primary', style: { paddingHorizontal: spacing.none } },
  dangerText: { foreground: 'danger', style: { paddingHorizontal: spacing.none } },
} as const satisfies Record<string, { foreground: ColorName; style: ViewStyle }>;

type ButtonProps = Action & {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  /** Cross-axis alignment in the parent. A button in a Column stretches by default. */
  align?: ViewStyle['alignSelf'];
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string | null;
};

export function Button({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  align,
  isLoading = false,
  disabledReason,
  isDisabled = Boolean(disabledReason),
}: ButtonProps): ReactElement {
  const { foreground, style } = VARIANTS[variant];
  const color = isDisabled ? 'textMuted' : foreground;
  const isFilled = 'backgroundColor' in style;
  return (
    <Column gap="sm" style={[styles.container, { alignSelf: align }]}>
      <PressableScale
        label={accessibilityLabel}
        onPress={onPress}
        disabled={isDisabled || isLoading}
        aria-busy={isLoading}
        style={[styles.button, styles[size], style, isDisabled && isFilled && styles.disabled]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!isLoading && icon && <AppIcon icon={icon} color={color} size={isFilled ? 'md' : 'sm'} />}
        <AppText variant={size === 'regular' && isFilled ? 'button' : 'label'} color={color} align="center">
          {label}
        </AppText>
      </PressableScale>
      {isDisabled && Boolean(disabledReason) && (
        <AppText variant="caption" color="textMuted" align="center">
          {disabledReason}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { backgroundColor: colors.border },
});
