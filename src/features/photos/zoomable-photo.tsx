import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText, sizes } from '@/ui';

import { type Photo, usePhotoSource } from './photo';
import { useZoom, type ZoomState } from './use-zoom';

interface ZoomablePhotoProps extends ZoomState {
  photo: Photo;
  label: string;
}

export function ZoomablePhoto({ photo, label, ...zoomState }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { gesture, zoomStyle } = useZoom(zoomState);
  const thumbnailProps = usePhotoSource(photo, 'thumbnail');
  const fullSizeProps = usePhotoSource(photo, 'full');
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.page, { width, height }]}>
        {hasFailed && (
          <AppText color="onPrimaryMuted" align="center">
            {"We couldn't load this photo."}
          </AppText>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {/* The cached thumbnail shows while the full size loads, and offline. */}
          <Image
            {...thumbnailProps}
            accessibilityLabel=""
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <Image
            {...fullSizeProps}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', overflow: 'hidden', padding: sizes.pageMargin },
});
