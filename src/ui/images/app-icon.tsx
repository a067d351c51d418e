import type { Icon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, iconSizes, type ColorName, type IconSize } from '../theme';

export type { Icon as IconComponent, IconWeight };

type AppIconProps = {
  icon: Icon;
  size?: IconSize;
  color?: ColorName;
  weight?: IconWeight;
};

/** A decorative Phosphor icon. Screen readers skip it, so the adjacent text or the parent carries the label. */
export function AppIcon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  weight = 'regular',
}: AppIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={colors[color]} weight={weight} />
    </View>
  );
}
