import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewReviewScreen } from '@/features/reviews/new-review-screen';

export default function NewReviewRoute(): ReactElement {
  const { bookingId, stars } = useLocalSearchParams<{ bookingId: string; stars?: string }>();
  return <NewReviewScreen bookingId={bookingId} stars={stars} />;
}
