import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { useBooking } from '@/core/queries/bookings';
import { BOOKING_DEPENDENT_KEYS } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { FocusCardSkeleton, Screen, StackHeader } from '@/ui';

import { BookingMenu } from './booking-menu';
import { BookingSections } from './booking-sections';

export function BookingScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const refreshScreen = useRefresh(...BOOKING_DEPENDENT_KEYS);
  const vet = query.data?.vet;
  return (
    <Screen
      header={
        <StackHeader title="Booking" fallbackHref="/bookings" actions={vet && <BookingMenu vet={vet} />} />
      }
      banner={<OfflineBanner query={query} />}
      onRefresh={refreshScreen}
    >
      <QueryView query={query} skeleton={<FocusCardSkeleton />}>
        {(booking) => <BookingSections booking={booking} />}
      </QueryView>
    </Screen>
  );
}
