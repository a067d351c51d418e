import { router } from 'expo-router';

export function openBooking(bookingId: string): void {
  router.push(`/visits/${bookingId}`);
}
