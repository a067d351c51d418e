import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';

import { AppIcon } from '../images/app-icon';
import { Row } from '../layout/flex';
import type { IconSize } from '../theme';

export const STAR_VALUES = [1, 2, 3, 4, 5];

type StarsProps = { value: number; size?: IconSize };

export function Stars({ value, size = 'xs' }: StarsProps): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${value} out of ${STAR_VALUES.length} stars`} gap="xxs">
      {STAR_VALUES.map((starValue) => (
        <AppIcon
          key={starValue}
          icon={StarIcon}
          size={size}
          weight="fill"
          color={starValue <= Math.round(value) ? 'rating' : 'inputBorder'}
        />
      ))}
    </Row>
  );
}
