import { router } from 'expo-router';

/** `startsAt` and `petId` are preselected in the form. */
export function openBookingForm(params: { vetId: string; startsAt?: string; petId?: string }): void {
  router.push({ pathname: '/book/[vetId]', params });
}
