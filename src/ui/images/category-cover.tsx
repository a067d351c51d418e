import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { categorySources, type CategoryName } from './artwork-sources';
import { PhotoOverlay, type PhotoProps } from './photo-overlay';

type CategoryCoverProps = PhotoProps & {
  category: CategoryName;
  /** `wide` fills the parent's width at 16:9; `thumbnail` has the fixed size of a list row's image. */
  variant?: 'wide' | 'thumbnail';
};

/** An article's cover photo, or its category's illustration. */
export function CategoryCover({
  category,
  variant = 'wide',
  source,
  cachePolicy,
}: CategoryCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.cover, styles[variant]]}>
      <Image accessibilityLabel="" source={categorySources[category]} style={StyleSheet.absoluteFill} />
      <PhotoOverlay source={source} cachePolicy={cachePolicy} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  wide: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
  thumbnail: { width: 104, height: 84, borderRadius: radii.control },
});
