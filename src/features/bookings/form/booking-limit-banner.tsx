import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/ui';

export const MAX_ACTIVE_BOOKING_COUNT = 3;

export function BookingLimitBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      lead={`You already have ${MAX_ACTIVE_BOOKING_COUNT} open bookings.`}
      message="Cancel one, or book again once a vet has completed a visit."
      action={{ label: 'My bookings', onPress: () => router.navigate('/bookings') }}
    />
  );
}
