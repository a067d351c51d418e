import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';

import { AppIcon } from '../images/app-icon';
import { Row } from '../layout/flex';
import { AppText } from '../text/app-text';
import { BoldText } from '../text/inline-text';
import type { TextVariant } from '../theme';

type RatingLabelProps = {
  average: number | null;
  count: number;
  /** Text after a separator dot, such as a distance. */
  suffix?: string;
  variant?: TextVariant;
};

/** Renders "4.5 (2)", or "New" when there are no reviews. */
export function RatingLabel({ average, count, suffix, variant = 'caption' }: RatingLabelProps): ReactElement {
  const suffixText = suffix ? ` · ${suffix}` : '';
  if (average === null || count === 0) {
    return (
      <AppText variant={variant} color="textMuted">
        <BoldText color="primary">New</BoldText>
        {suffixText}
      </AppText>
    );
  }
  return (
    <Row gap="xs">
      <AppIcon icon={StarIcon} size="xs" color="rating" weight="fill" />
      <AppText variant={variant} color="textMuted">
        <BoldText color="text">{average.toFixed(1)}</BoldText>
        {` (${count})${suffixText}`}
      </AppText>
    </Row>
  );
}
