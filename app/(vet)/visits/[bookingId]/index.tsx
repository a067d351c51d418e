import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VetBookingScreen } from '@/features/vet-bookings/vet-booking-screen';

export default function VetBookingRoute(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <VetBookingScreen bookingId={bookingId} />;
}
