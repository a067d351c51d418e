import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';

import { AppText, Artwork, type ArtworkName, Card, Column, IconTile, Row } from '@/ui';

const ARTWORK_WIDTH = 216;

interface RoleCardProps {
  artwork: ArtworkName;
  title: string;
  description: string;
  onPress: () => void;
}

export function RoleCard({ artwork, title, description, onPress }: RoleCardProps): ReactElement {
  return (
    <Card gap="sm" onPress={onPress}>
      <Column align="center">
        <Artwork name={artwork} width={ARTWORK_WIDTH} />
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
