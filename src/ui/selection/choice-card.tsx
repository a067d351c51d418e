import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '../motion/pressable-scale';
import { radii, sizes, spacing, type SpacingName } from '../theme';
import { selectionStyles } from './selection-styles';

type ChoiceCardProps = {
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  padding?: SpacingName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A radio button in the shape of a card, with centred content. */
export function ChoiceCard({
  label,
  isSelected,
  onPress,
  isDisabled = false,
  padding = 'sm',
  style,
  children,
}: ChoiceCardProps): ReactElement {
  return (
    <PressableScale
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      hasSelectionHaptic
      style={[
        styles.card,
        { padding: spacing[padding] },
        selectionStyles.option,
        style,
        isSelected && selectionStyles.selected,
      ]}
    >
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
});
