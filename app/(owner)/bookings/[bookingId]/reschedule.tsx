import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RescheduleScreen } from '@/features/bookings/form/reschedule-screen';

export default function RescheduleRoute(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <RescheduleScreen bookingId={bookingId} />;
}
