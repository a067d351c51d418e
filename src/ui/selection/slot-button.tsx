import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { colors, radii, sizes, spacing } from '../theme';
import { ChoiceCard } from './choice-card';

type SlotButtonProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** When given, the slot is an outlined radio button. When omitted, it is a soft button. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SlotButton({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  style,
}: SlotButtonProps): ReactElement {
  if (isSelected === undefined) {
    return (
      <PressableScale label={accessibilityLabel} onPress={onPress} style={[styles.soft, style]}>
        <AppText variant="label" color="primary" align="center">
          {label}
        </AppText>
      </PressableScale>
    );
  }
  return (
    <ChoiceCard
      label={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      padding="none"
      style={style}
    >
      <AppText
        variant={isSelected ? 'label' : 'option'}
        color={isSelected ? 'primary' : 'text'}
        align="center"
      >
        {label}
      </AppText>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  soft: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.primarySoft,
  },
});
