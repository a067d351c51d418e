import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompletionScreen } from '@/features/vet-bookings/completion/completion-screen';

export default function CompletionRoute(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <CompletionScreen bookingId={bookingId} />;
}
