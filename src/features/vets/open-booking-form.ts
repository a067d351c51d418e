import { router } from 'expo-router';

/** `startsAt`, `petId` and `reason` are preselected in the form. */
export function openBookingForm(params: {
  vetId: string;
  startsAt?: string;
  petId?: string;
  reason?: string;
}): void {
  router.navigate({ pathname: '/book/[vetId]', params });
}
