import { router } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/api';
import { DELETED_ACCOUNT_NAME } from '@/core/format';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppText, Column, IconTile, PressableScale, Row, sizes, VerifiedMark } from '@/ui';

interface VetBylineProps {
  /** Null for a deleted account. */
  vet: Schemas['VetSummary'] | null;
  caption: string;
}

/** The author of an article or an answer. It links to the profile of a verified vet. */
export function VetByline({ vet, caption }: VetBylineProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.content}>
      {vet ? <VetAvatar vet={vet} /> : <IconTile icon={UserIcon} tone="neutral" />}
      <Column flex={1}>
        <Row gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {vet?.name ?? DELETED_ACCOUNT_NAME}
          </AppText>
          {vet?.isVerified && <VerifiedMark />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Column>
    </Row>
  );

  if (!vet?.isVerified) return content;
  return (
    <PressableScale role="link" label={null} onPress={() => router.navigate(`/vets/${vet.id}`)}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.touchTarget },
});
