import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewsScreen } from '@/features/reviews/reviews-screen';

export default function ReviewsRoute(): ReactElement {
  const { vetId } = useLocalSearchParams<{ vetId: string }>();
  return <ReviewsScreen vetId={vetId} />;
}
