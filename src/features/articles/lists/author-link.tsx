import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Article } from '@/core/queries/articles';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppText, PressableScale, Row, spacing } from '@/ui';

import { formatReadingTime } from '../article-body';

const HIT_SLOP = { top: spacing.sm, bottom: spacing.md };

export function AuthorLink({ article, hasAvatar }: { article: Article; hasAvatar?: boolean }): ReactElement {
  const { vet, body } = article;
  return (
    <PressableScale
      role="link"
      label={vet.name}
      onPress={() => router.navigate(`/vets/${vet.id}`)}
      hitSlop={HIT_SLOP}
      style={styles.link}
    >
      {hasAvatar && <VetAvatar vet={vet} size="xs" />}
      <Row gap="xs" style={styles.texts}>
        <AppText variant="caption" numberOfLines={1}>
          {vet.name}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.readingTime}>
          · {formatReadingTime(body)}
        </AppText>
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: spacing.xxl,
  },
  texts: { flexShrink: 1 },
  readingTime: { flexShrink: 0 },
});
