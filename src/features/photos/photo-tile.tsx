import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, colors, PressableScale, ProgressBar, radii, shadows, sizes, spacing } from '@/ui';

import { type Photo, usePhotoSource } from './photo';

interface PhotoTileProps {
  photo: Photo;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  onRemove?: () => void;
  /** Set while the photo is uploading. */
  uploadFraction?: number;
  badge?: ReactNode;
}

/** A square thumbnail that takes the width of its Grid cell. */
export function PhotoTile({
  photo,
  label,
  onPress,
  onRemove,
  uploadFraction,
  badge,
}: PhotoTileProps): ReactElement {
  const sourceProps = usePhotoSource(photo, 'thumbnail');
  const isUploading = uploadFraction !== undefined;
  return (
    <View>
      <PressableScale label={label} onPress={onPress} disabled={isUploading} style={styles.tile}>
        <AppIcon icon={ImageIcon} size="lg" color="iconMuted" />
        <Image {...sourceProps} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        <View style={styles.badge}>{badge}</View>
      </PressableScale>
      {isUploading && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <ProgressBar label="Uploading photo" value={uploadFraction} color="verified" />
        </View>
      )}
      {onRemove && !isUploading && (
        <PressableScale
          label={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <AppIcon icon={XIcon} size="xs" weight="bold" />
          </View>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  progress: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
});
