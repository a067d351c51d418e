import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';
import type { AvatarSize } from '@/ui';

interface BookingPetAvatarProps {
  booking: Booking;
  size?: AvatarSize;
}

export function BookingPetAvatar({ booking: { pet }, size }: BookingPetAvatarProps): ReactElement {
  return (
    <PetPhotoAvatar species={pet?.species ?? 'other'} photoPath={pet?.coverPhotoPath ?? null} size={size} />
  );
}
