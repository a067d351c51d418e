import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type Booking, useUpcomingBookings } from '@/core/queries/bookings';
import { useNow } from '@/core/time';
import { Section, Skeleton, SkeletonGroup } from '@/ui';

import { hasEnded } from '../booking-phase';
import { NextBookingCard } from './next-booking-card';
import { NoBookingCard } from './no-booking-card';

export function NextBookingSection(): ReactElement {
  const query = useUpcomingBookings();
  return (
    <Section
      title="Next visit"
      action={{ label: 'My bookings', onPress: () => router.navigate('/bookings') }}
    >
      <QueryView query={query} variant="compact" skeleton={<NextBookingSkeleton />}>
        {(bookings) => <NextBooking bookings={bookings} />}
      </QueryView>
    </Section>
  );
}

function NextBooking({ bookings }: { bookings: Booking[] }): ReactElement {
  const now = useNow();
  // A cached list can start with a booking that has ended since it was fetched.
  const nextBooking = bookings.find((booking) => !hasEnded(booking, now));
  return nextBooking ? <NextBookingCard booking={nextBooking} now={now} /> : <NoBookingCard />;
}

function NextBookingSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={160} radius="focusCard" />
    </SkeletonGroup>
  );
}
