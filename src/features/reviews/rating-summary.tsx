import { router } from 'expo-router';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/core/format';
import type { ReviewSummary } from '@/core/queries/reviews';
import { AppText, Button, Card, Column, ProgressBar, Row, spacing, Stars } from '@/ui';

/** The average beside the star distribution, and Rate when the viewer has an unrated visit. */
export function RatingSummary({ summary }: { summary: ReviewSummary }): ReactElement {
  const { ratingAvg, ratingCount, unreviewedBookingId } = summary;
  return (
    <>
      {ratingAvg !== null && (
        <Card variant="muted">
          <Row gap="xl">
            <Column accessible align="center" gap="xs">
              <AppText variant="display">{ratingAvg.toFixed(1)}</AppText>
              <Stars value={ratingAvg} />
              <AppText variant="caption" color="textMuted">
                {formatCount(ratingCount, 'review')}
              </AppText>
            </Column>
            <StarDistribution summary={summary} />
          </Row>
        </Card>
      )}
      {unreviewedBookingId !== null && (
        <Button
          label="Rate your visit"
          icon={StarIcon}
          variant="soft"
          size="small"
          onPress={() => router.navigate(`/bookings/${unreviewedBookingId}/review`)}
        />
      )}
    </>
  );
}

function StarDistribution({ summary }: { summary: ReviewSummary }): ReactElement {
  return (
    <Column flex={1} gap="xxs">
      {summary.distribution.map(({ stars, count }) => (
        <Row key={stars} gap="sm">
          <AppText aria-hidden variant="footnote" color="textMuted" align="center" style={styles.starValue}>
            {stars}
          </AppText>
          <ProgressBar
            label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
            value={count / summary.ratingCount}
            color="rating"
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  starValue: { flexShrink: 0, minWidth: spacing.md },
});
