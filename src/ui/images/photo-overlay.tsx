import { Image, type ImageProps, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { durationsMs } from '../theme';

export type PhotoProps = {
  source?: ImageSource | null;
  cachePolicy?: ImageProps['cachePolicy'];
};

/** Covers its parent with a photo. The parent's content stays visible while `source` loads, or if it fails. */
export function PhotoOverlay({ source, cachePolicy }: PhotoProps): ReactElement | null {
  if (!source) {
    return null;
  }
  return (
    <Image
      accessibilityLabel=""
      source={source}
      cachePolicy={cachePolicy}
      recyclingKey={source.uri}
      transition={durationsMs.toggle}
      style={StyleSheet.absoluteFill}
    />
  );
}
