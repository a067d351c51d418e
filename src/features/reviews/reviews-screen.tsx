import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { queryKeys } from '@/core/queries/query-keys';
import { useReviews, useReviewSummary } from '@/core/queries/reviews';
import { useRefresh } from '@/core/queries/use-refresh';
import { useNow } from '@/core/time';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { StackHeader } from '@/ui';

import { NoReviewsState } from './no-reviews-state';
import { RatingSummary } from './rating-summary';
import { ReviewCard } from './review-card';
import { ReviewsSkeleton } from './reviews-skeleton';

export function ReviewsScreen({ vetId }: { vetId: string }): ReactElement {
  const query = useReviews(vetId);
  const { data: summary } = useReviewSummary(vetId);
  const refreshReviews = useRefresh(queryKeys.reviews);
  const now = useNow();
  useMarkSubjectRead(vetId);

  return (
    <PagedListScreen
      query={query}
      header={<StackHeader title="Reviews" fallbackHref={`/vets/${vetId}`} />}
      onRefresh={refreshReviews}
      listHeader={summary && <RatingSummary summary={summary} />}
      getItemKey={(review) => review.id}
      renderItem={(review) => <ReviewCard review={review} now={now} />}
      skeleton={<ReviewsSkeleton count={4} isSummaryLoading={summary === undefined} />}
      empty={<NoReviewsState ratingCount={summary?.ratingCount} />}
    />
  );
}
