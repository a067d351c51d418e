import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, colors, Column, Logo, radii, Row, spacing, useScreenInsets, WelcomeArtwork } from '@/ui';

/** The artwork shrinks on a short screen, so that the email field stays in view. */
const NON_ARTWORK_HEIGHT = 410;
const MIN_ARTWORK_WIDTH = 160;

export function WelcomeHero(): ReactElement {
  const insets = useScreenInsets();
  const { height: windowHeight } = useWindowDimensions();
  const maxArtworkWidth = Math.max(MIN_ARTWORK_WIDTH, windowHeight - NON_ARTWORK_HEIGHT);

  return (
    <Column align="center" gap="sm" style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
      <Row gap="sm">
        <Logo />
        <AppText variant="headingLarge" color="primary">
          Tailwell
        </AppText>
      </Row>
      <View style={[styles.artwork, { maxWidth: maxArtworkWidth }]}>
        <WelcomeArtwork />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.primarySoft,
    overflow: 'hidden',
  },
  artwork: { width: '100%' },
});
