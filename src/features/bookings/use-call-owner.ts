import { useErrorToast } from '@/core/components';
import { useAdapters } from '@/core/device/adapters';
import type { Booking } from '@/core/queries/bookings';

/** Returns undefined when the owner has no phone number. */
export function useCallOwner({ owner }: Booking): (() => void) | undefined {
  const { links } = useAdapters();
  const showErrorToast = useErrorToast();
  const phone = owner?.phone;
  return phone ? () => void links.callPhoneNumber(phone).catch(showErrorToast) : undefined;
}
