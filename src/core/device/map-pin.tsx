import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/ui';

export const MAP_PIN_SIZE = 48;

/** The tip of the pin is at the centre of the bottom edge. */
export function MapPin(): ReactElement {
  return (
    <Svg width={MAP_PIN_SIZE} height={MAP_PIN_SIZE} viewBox="0 0 48 48">
      <Path
        d="M24 2a17 17 0 0 0-17 17c0 13 17 27 17 27s17-14 17-27A17 17 0 0 0 24 2Z"
        fill={colors.primary}
        stroke={colors.background}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={19} r={6} fill={colors.background} />
    </Svg>
  );
}
