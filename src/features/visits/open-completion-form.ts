import { router } from 'expo-router';

export function openCompletionForm(bookingId: string): void {
  router.push(`/visits/${bookingId}/complete`);
}
