import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageSource } from '@/core/queries/images';
import type { PetRecord } from '@/core/queries/pets';
import { colors, radii, sizes, spacing, SpeciesArtwork, speciesTints, useScreenInsets } from '@/ui';

import { HeroPhotoButton } from './hero-photo-button';

const ARTWORK_SIZE = 184;
const ARTWORK_HERO_HEIGHT = 176;
const PHOTO_HERO_HEIGHT = 224;

interface PetHeroProps {
  /** Absent while it is loading. */
  record?: PetRecord;
  onAddPhoto?: () => void;
}

export function PetHero({ record, onAddPhoto }: PetHeroProps): ReactElement {
  const insets = useScreenInsets();
  const pet = record?.pet;
  const coverProps = useImageSource(pet?.coverPhotoPath, 'full', 'record');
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
      {record && (
        <View style={styles.action}>
          <HeroPhotoButton photos={record.photos} onAddPhoto={onAddPhoto} />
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
