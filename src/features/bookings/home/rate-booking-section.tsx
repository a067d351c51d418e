import type { ReactElement } from 'react';

import { useUnreviewedBookings } from '@/core/queries/bookings';
import { Section } from '@/ui';

import { RateBookingCard } from '../rate-booking-card';

/** Renders nothing unless a recent visit has no review. */
export function RateBookingSection(): ReactElement | null {
  const latestBooking = useUnreviewedBookings().data?.[0];
  if (!latestBooking) return null;
  return (
    <Section title="Rate your visit">
      <RateBookingCard booking={latestBooking} />
    </Section>
  );
}
