import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { useAccount } from '@/core/session';
import { Banner } from '@/ui';

import { describeOutcome } from './booking-outcome';

export function BookingOutcomeBanner({ booking }: { booking: Booking }): ReactElement | null {
  const { role } = useAccount();
  const outcome = describeOutcome(booking, role);
  const { rescheduledToId, cancelledBy } = booking;
  if (outcome === null) return null;

  function openReplacement(): void {
    router.replace(role === 'vet' ? `/visits/${rescheduledToId}` : `/bookings/${rescheduledToId}`);
  }

  if (rescheduledToId) {
    return (
      <Banner {...outcome} tone="info" action={{ label: 'See the new booking', onPress: openReplacement }} />
    );
  }
  return <Banner {...outcome} tone={cancelledBy === role ? 'info' : 'warning'} />;
}
