import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, type ColorName } from '../theme';

type DividerProps = { isVertical?: boolean; color?: ColorName };

export function Divider({ isVertical = false, color = 'border' }: DividerProps): ReactElement {
  return (
    <View style={[isVertical ? styles.vertical : styles.horizontal, { backgroundColor: colors[color] }]} />
  );
}

const styles = StyleSheet.create({
  horizontal: { alignSelf: 'stretch', height: sizes.border },
  vertical: { alignSelf: 'stretch', width: sizes.border },
});
