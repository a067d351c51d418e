import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageSource } from '@/core/queries/images';
import type { PetRecord } from '@/core/queries/pets';
import { colors, radii, sizes, spacing, SpeciesArtwork, speciesTints, useScreenInsets } from '@/ui';

import { HeroPhotoButton } from './hero-photo-button';
import type { PhotoHandlers } from './photos-section';

const ARTWORK_SIZE = 184;
const ARTWORK_HERO_HEIGHT = 176;
const PHOTO_HERO_HEIGHT = 224;

interface PetHeroProps extends PhotoHandlers {
  /** Absent while it is loading. */
  record?: PetRecord;
}

export function PetHero({ record, ...photoHandlers }: PetHeroProps): ReactElement {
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
          <HeroPhotoButton {...photoHandlers} photoCount={record.photos.length} />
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
