import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/core/format';
import type { Review } from '@/core/queries/reviews';
import { formatTimeAgo } from '@/core/time';
import { PostMenu } from '@/features/reports/post-menu';
import { AppText, Card, Row, spacing, Stars } from '@/ui';

export function ReviewCard({ review, now }: { review: Review; now: Date }): ReactElement {
  return (
    <Card gap="sm">
      <Row gap="md">
        <Row flex={1} gap="xs" justify="space-between" isWrapping>
          <Stars value={review.stars} />
          <AppText variant="caption" color="textMuted">
            {joinDetails(review.isOwn ? 'You' : review.authorName, formatTimeAgo(review.createdAt, now))}
          </AppText>
        </Row>
        {!review.isOwn && (
          <View style={styles.menu}>
            <PostMenu
              targetType="review"
              targetId={review.id}
              authorName={review.isAuthorDeleted ? null : review.authorName}
            />
          </View>
        )}
      </Row>
      {review.comment !== null && <AppText>{review.comment}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding instead of making the row taller.
  menu: { margin: -spacing.md },
});
