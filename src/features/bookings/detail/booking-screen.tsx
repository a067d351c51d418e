import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { useBooking } from '@/core/queries/bookings';
import { BOOKING_DEPENDENT_KEYS } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { Column, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/ui';

import { BookingMenu } from './booking-menu';
import { BookingSections } from './booking-sections';

export function BookingScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const refresh = useRefresh(...BOOKING_DEPENDENT_KEYS);
  const vet = query.data?.vet;
  return (
    <Screen
      header={
        <StackHeader title="Booking" fallbackHref="/bookings" actions={vet && <BookingMenu vet={vet} />} />
      }
      banner={<OfflineBanner query={query} />}
      onRefresh={refresh}
    >
      <QueryView query={query} skeleton={<BookingSkeleton />}>
        {(booking) => <BookingSections booking={booking} />}
      </QueryView>
    </Screen>
  );
}

function BookingSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="lg">
        <Skeleton height={132} radius="focusCard" />
        <Skeleton height={128} radius="card" />
        <Skeleton height={196} radius="card" />
      </Column>
    </SkeletonGroup>
  );
}
