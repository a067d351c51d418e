import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '../motion/pressable-scale';
import { colors, radii, shadows, sizes, spacing, type SpacingName } from '../theme';

type CardProps = {
  variant?: 'outlined' | 'highlighted' | 'muted' | 'focus';
  gap?: SpacingName;
  padding?: SpacingName;
  /** Makes the whole card one button, so `children` must not contain another control. */
  onPress?: () => void;
  /** The accessible name of a pressable card. It defaults to the card's text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  variant = 'outlined',
  gap = 'md',
  padding = 'lg',
  onPress,
  label,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = StyleSheet.flatten([
    styles.card,
    styles[variant],
    { gap: spacing[gap], padding: spacing[padding] },
    style,
  ]);
  if (onPress) {
    return (
      <PressableScale label={label ?? null} onPress={onPress} style={cardStyle}>
        {children}
      </PressableScale>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

/** The single dark card of a screen. Its content uses the `onPrimary` colours. */
export function FocusCard(props: Omit<CardProps, 'variant' | 'padding'>): ReactElement {
  return <Card {...props} variant="focus" padding="xl" />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.background, overflow: 'hidden' },
  outlined: { borderWidth: sizes.border, borderColor: colors.border, boxShadow: shadows.card },
  highlighted: { borderWidth: sizes.border, borderColor: colors.primary, boxShadow: shadows.card },
  muted: { borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  focus: { borderRadius: radii.focusCard, backgroundColor: colors.primary },
});
