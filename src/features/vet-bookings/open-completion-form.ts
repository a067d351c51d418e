import { router } from 'expo-router';

export function openCompletionForm(bookingId: string): void {
  router.navigate(`/visits/${bookingId}/complete`);
}
