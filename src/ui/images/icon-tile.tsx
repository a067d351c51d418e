import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from '../theme';
import { AppIcon, type IconComponent } from './app-icon';

type IconTileProps = { icon: IconComponent; tone?: Tone };

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppIcon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
