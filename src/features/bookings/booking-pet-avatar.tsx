import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';

export function BookingPetAvatar({ booking: { pet } }: { booking: Booking }): ReactElement {
  return (
    <PetPhotoAvatar species={pet?.species ?? 'other'} photoPath={pet?.coverPhotoPath ?? null} size="lg" />
  );
}
