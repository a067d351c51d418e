import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Badge, colors, IconButton, Row, sizes, useScreenInsets } from '@/ui';

import { getPhotoKey, type Photo } from './photo';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps<Item extends Photo> {
  photos: Item[];
  initialIndex?: number;
  onClose: () => void;
  /** Actions for the visible photo. The viewer covers sheets and toasts, so an action closes it first. */
  renderFooter?: (photo: Item) => ReactNode;
}

/** A full-screen pager with zoom. It is open while mounted. */
export function PhotoViewer<Item extends Photo>({
  photos,
  initialIndex = 0,
  onClose,
  renderFooter,
}: PhotoViewerProps<Item>): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useScreenInsets();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const visiblePhoto = photos[visibleIndex];

  return (
    <Modal
      aria-label="Photo viewer"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <FlatList
          horizontal
          pagingEnabled
          tabIndex={0}
          data={photos}
          extraData={isZoomed}
          keyExtractor={getPhotoKey}
          initialScrollIndex={initialIndex}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index }) => (
            <ZoomablePhoto
              photo={item}
              label={`Photo ${index + 1}`}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
        />
        <Row justify="space-between" style={[styles.bar, { top: insets.top }]}>
          <IconButton icon={XIcon} label="Close" variant="raised" onPress={onClose} />
          {photos.length > 1 && <Badge tone="neutral" label={`${visibleIndex + 1} of ${photos.length}`} />}
        </Row>
        {visiblePhoto && (
          <View style={[styles.bar, { bottom: insets.bottom }]}>{renderFooter?.(visiblePhoto)}</View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  bar: { position: 'absolute', left: sizes.pageMargin, right: sizes.pageMargin },
});
