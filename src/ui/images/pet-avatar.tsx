import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarSizes, radii, speciesTints, type AvatarSize } from '../theme';
import { SpeciesArtwork } from './artwork';
import type { SpeciesName } from './artwork-sources';
import { PhotoOverlay, type PhotoProps } from './photo-overlay';

type PetAvatarProps = PhotoProps & { species: SpeciesName; size?: AvatarSize };

/** A pet's photo or species illustration. It is decorative: show the name next to it. */
export function PetAvatar({ species, size = 'md', source, cachePolicy }: PetAvatarProps): ReactElement {
  const diameter = avatarSizes[size];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor: speciesTints[species] }]}
    >
      <SpeciesArtwork species={species} size={diameter} />
      <PhotoOverlay source={source} cachePolicy={cachePolicy} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, overflow: 'hidden' },
});
