import { router } from 'expo-router';

export function openBooking(bookingId: string): void {
  router.navigate(`/visits/${bookingId}`);
}
