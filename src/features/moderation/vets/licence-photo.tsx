import { Image } from 'expo-image';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useImageSource } from '@/core/queries/images';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { Card, IconLabel } from '@/ui';

export function LicencePhoto({ path }: { path: string }): ReactElement {
  const sourceProps = useImageSource(path, 'full', 'moderation');
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Card variant="muted" padding="sm" gap="sm" label="Licence photo" onPress={() => setIsViewerOpen(true)}>
        <Image {...sourceProps} accessibilityLabel="" contentFit="contain" style={styles.photo} />
        <IconLabel icon={MagnifyingGlassPlusIcon} label="Tap to zoom" isCentered />
      </Card>
      {isViewerOpen && (
        <PhotoViewer photos={[{ path, access: 'moderation' }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2 },
});
