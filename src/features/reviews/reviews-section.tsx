import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { useReviewSummary } from '@/core/queries/reviews';
import { useNow } from '@/core/time';
import { Section } from '@/ui';

import { NoReviewsState } from './no-reviews-state';
import { RatingSummary } from './rating-summary';
import { ReviewCard } from './review-card';
import { ReviewsSkeleton } from './reviews-skeleton';

export function ReviewsSection({ vetId }: { vetId: string }): ReactElement {
  const query = useReviewSummary(vetId);
  const now = useNow();
  const hasReviews = query.data !== undefined && query.data.latestReviews.length > 0;
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all reviews',
    onPress: () => router.navigate(`/vets/${vetId}/reviews`),
  };

  return (
    <Section title="Reviews" action={hasReviews ? seeAllAction : undefined}>
      <QueryView query={query} variant="compact" skeleton={<ReviewsSkeleton count={1} isSummaryLoading />}>
        {(summary) => (
          <>
            {!hasReviews && <NoReviewsState ratingCount={summary.ratingCount} variant="compact" />}
            <RatingSummary summary={summary} />
            {summary.latestReviews.map((review) => (
              <ReviewCard key={review.id} review={review} now={now} />
            ))}
          </>
        )}
      </QueryView>
    </Section>
  );
}
