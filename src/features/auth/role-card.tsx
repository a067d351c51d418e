import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Artwork, type ArtworkName, Card, Column, IconTile, Row } from '@/ui';

/** The artwork shrinks on a short screen, so that the second role stays in view. */
const NON_ARTWORK_HEIGHT = 600;
const MIN_ARTWORK_WIDTH = 96;
const MAX_ARTWORK_WIDTH = 240;

interface RoleCardProps {
  artwork: ArtworkName;
  title: string;
  description: string;
  onPress: () => void;
}

export function RoleCard({ artwork, title, description, onPress }: RoleCardProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const artworkWidth = Math.min(
    MAX_ARTWORK_WIDTH,
    Math.max(MIN_ARTWORK_WIDTH, windowHeight - NON_ARTWORK_HEIGHT),
  );

  return (
    <Card gap="sm" onPress={onPress}>
      <Column align="center">
        <Artwork name={artwork} width={artworkWidth} />
      </Column>
      <Row gap="md">
        <Column flex={1} gap="xxs">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="bodySmall" color="textMuted">
            {description}
          </AppText>
        </Column>
        <IconTile icon={ArrowRightIcon} />
      </Row>
    </Card>
  );
}
