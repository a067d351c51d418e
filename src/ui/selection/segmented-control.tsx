import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Row } from '../layout/flex';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { colors, radii, shadows, sizes, spacing } from '../theme';

// Segments divide this share of the track equally. Long labels take the rest, then wrap to another line.
const SHARED_WIDTH_PERCENTAGE = 98;

export type Option<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. It is not displayed. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const widthStyle: ViewStyle = { minWidth: `${SHARED_WIDTH_PERCENTAGE / options.length}%` };
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" padding="xs" isWrapping style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hasSelectionHaptic
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={[styles.segment, widthStyle, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'label' : 'option'}
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.chip,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
  selected: { backgroundColor: colors.background, boxShadow: shadows.raised },
});
