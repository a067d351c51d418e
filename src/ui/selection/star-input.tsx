import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../images/app-icon';
import { STAR_VALUES } from '../indicators/stars';
import { Row } from '../layout/flex';
import { PressableScale } from '../motion/pressable-scale';
import { spacing } from '../theme';

type StarInputProps = {
  /** The selected star count, or 0 before a selection. */
  value: number;
  onChange: (value: number) => void;
};

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Rating" justify="center">
      {STAR_VALUES.map((starValue) => (
        <PressableScale
          key={starValue}
          role="radio"
          label={starValue === 1 ? '1 star' : `${starValue} stars`}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          hasSelectionHaptic
          style={styles.star}
        >
          <AppIcon
            icon={StarIcon}
            size="xl"
            color={starValue <= value ? 'rating' : 'iconMuted'}
            weight={starValue <= value ? 'fill' : 'regular'}
          />
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.sm },
});
