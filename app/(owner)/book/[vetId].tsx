import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BookScreen } from '@/features/bookings/form/book-screen';

type BookParams = { vetId: string; startsAt?: string; petId?: string; reason?: string };

export default function BookRoute(): ReactElement {
  const { vetId, ...defaults } = useLocalSearchParams<BookParams>();
  return <BookScreen vetId={vetId} defaults={defaults} />;
}
