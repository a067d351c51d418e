import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, AppText, colors, PressableScale, radii, sizes, spacing } from '@/ui';

import { useIsPhotoAccessDenied } from './photo-permission';

interface AddPhotoTileProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function AddPhotoTile({ label, onPress }: AddPhotoTileProps): ReactElement {
  const isDisabled = useIsPhotoAccessDenied();
  const color = isDisabled ? 'iconMuted' : 'primary';
  return (
    <PressableScale label={label} onPress={onPress} disabled={isDisabled} style={styles.tile}>
      <AppIcon icon={CameraIcon} size="lg" color={color} />
      <AppText variant="footnoteBold" color={color} align="center">
        Add photo
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
