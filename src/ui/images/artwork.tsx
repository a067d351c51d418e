import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  brandSources,
  speciesSources,
  stateSources,
  type ArtworkName,
  type SpeciesName,
} from './artwork-sources';

const STATE_ASPECT_RATIO = 240 / 160;
const WELCOME_ASPECT_RATIO = 390 / 330;

type ArtworkProps = { name: ArtworkName; width?: number };

export function Artwork({ name, width = 240 }: ArtworkProps): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={stateSources[name]}
      contentFit="contain"
      style={{ width, height: width / STATE_ASPECT_RATIO }}
    />
  );
}

type SpeciesArtworkProps = { species: SpeciesName; size: number };

/** The uncropped square illustration. Its background colour is `speciesTints[species]`. */
export function SpeciesArtwork({ species, size }: SpeciesArtworkProps): ReactElement {
  return (
    <Image accessibilityLabel="" source={speciesSources[species]} style={{ width: size, height: size }} />
  );
}

export function WelcomeArtwork(): ReactElement {
  return (
    <Image accessibilityLabel="" source={brandSources.welcome} contentFit="contain" style={styles.welcome} />
  );
}

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={brandSources.logo}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}

const styles = StyleSheet.create({
  welcome: { width: '100%', aspectRatio: WELCOME_ASPECT_RATIO },
});
