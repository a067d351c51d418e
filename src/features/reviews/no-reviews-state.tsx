import type { ReactElement } from 'react';

import { EmptyState } from '@/ui';

interface NoReviewsStateProps {
  /** Counts the reviews of blocked accounts too, which the list leaves out. */
  ratingCount?: number;
  variant?: 'plain' | 'compact';
}

export function NoReviewsState({ ratingCount = 0, variant }: NoReviewsStateProps): ReactElement {
  const text =
    ratingCount === 0
      ? { title: 'No reviews yet', message: 'Owners can leave one after a visit.' }
      : { title: 'No reviews to show', message: "They are all from accounts that you've blocked." };
  return <EmptyState artwork="questions" variant={variant} {...text} />;
}
