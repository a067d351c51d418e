import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/ui';

export function PositionDot(): ReactElement {
  return (
    <Svg width={40} height={40} viewBox="-20 -20 40 40">
      <Circle r={20} fill={colors.primary} fillOpacity={0.18} />
      <Circle r={8.5} fill={colors.primary} stroke={colors.background} strokeWidth={3} />
    </Svg>
  );
}
