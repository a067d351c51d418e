import dayjs from 'dayjs';

import { collapseWhitespace, DELETED_ACCOUNT_NAME, formatCount, joinDetails } from '@/core/format';
import type { Booking } from '@/core/queries/bookings';
import type { Slot } from '@/core/queries/slots';

export function getOwnerName({ owner }: Booking): string {
  return owner?.name ?? DELETED_ACCOUNT_NAME;
}

export function getVetName({ vet }: Booking): string {
  return vet?.name ?? DELETED_ACCOUNT_NAME;
}

export function getPetName({ pet }: Booking): string {
  return pet?.name ?? 'Deleted pet';
}

/** "Biscuit · Limping on back leg", without the line breaks of the reason. */
export function formatPetAndReason(booking: Booking): string {
  return joinDetails(getPetName(booking), booking.reason && collapseWhitespace(booking.reason));
}

/** "30 minutes" */
export function formatSlotDuration({ startsAt, endsAt }: Slot): string {
  return formatCount(dayjs(endsAt).diff(startsAt, 'minute'), 'minute');
}
