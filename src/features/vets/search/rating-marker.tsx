import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, AppText, colors, radii, Row, sizes, spacing } from '@/ui';

interface RatingMarkerProps {
  average: number | null;
  isSelected: boolean;
  /** Omits the star, which halves the width. */
  isCompact: boolean;
}

export function RatingMarker({ average, isSelected, isCompact }: RatingMarkerProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Row gap="xs" style={[styles.marker, isCompact && styles.compact, isSelected && styles.selected]}>
      {average !== null && !isCompact && <AppIcon icon={StarIcon} size="xs" weight="fill" color={color} />}
      <AppText variant={isCompact ? 'footnoteBold' : 'label'} color={color}>
        {average?.toFixed(1) ?? 'New'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  compact: { minWidth: sizes.chip, paddingHorizontal: spacing.xs, justifyContent: 'center' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
