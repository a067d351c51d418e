import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageSource } from '@/core/queries/images';
import type { Pet } from '@/core/queries/pets';
import { useIsPhotoAccessDenied } from '@/features/photos/photo-permission';
import { Chip, colors, radii, sizes, spacing, SpeciesArtwork, speciesTints, useScreenInsets } from '@/ui';

const ARTWORK_SIZE = 184;
const ARTWORK_HERO_HEIGHT = 176;
const PHOTO_HERO_HEIGHT = 224;

interface PetHeroProps {
  /** Absent while the record is loading. */
  pet?: Pet;
  onAddPhoto?: () => void;
}

export function PetHero({ pet, onAddPhoto }: PetHeroProps): ReactElement {
  const insets = useScreenInsets();
  const isPhotoAccessDenied = useIsPhotoAccessDenied();
  const coverProps = useImageSource(pet?.coverPhotoPath, 'full');
  const hasCover = coverProps.source !== null;
  const height = insets.top + (hasCover ? PHOTO_HERO_HEIGHT : ARTWORK_HERO_HEIGHT);

  return (
    <View style={[styles.hero, { height }, pet && { backgroundColor: speciesTints[pet.species] }]}>
      {pet && <SpeciesArtwork species={pet.species} size={ARTWORK_SIZE} />}
      {hasCover && (
        <>
          <Image {...coverProps} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          {/* Keeps the dark status bar readable over a dark photo. */}
          <LinearGradient
            colors={[colors.background, colors.transparent]}
            style={[styles.statusBarBackdrop, { height: insets.top + spacing.xxl }]}
          />
        </>
      )}
      {onAddPhoto && !hasCover && !isPhotoAccessDenied && (
        <View style={styles.action}>
          <Chip label="Add photo" icon={CameraIcon} onPress={onAddPhoto} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.8 },
  action: { position: 'absolute', right: sizes.pageMargin, bottom: radii.sheet + spacing.md },
});
