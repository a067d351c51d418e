import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import type { Booking } from '@/core/queries/bookings';
import { useConflictingBookings } from '@/core/queries/schedule';
import { useNow } from '@/core/time';
import { AppText, EmptyState, goBack, ListSkeleton, Screen, StackHeader } from '@/ui';

import { BookingStatusRows } from './booking-status-rows';

export function ConflictsScreen(): ReactElement {
  const conflictsQuery = useConflictingBookings();
  return (
    <Screen
      header={<StackHeader title="Outside your hours" fallbackHref="/hours" />}
      banner={<OfflineBanner query={conflictsQuery} />}
      onRefresh={conflictsQuery.refetch}
    >
      <QueryView query={conflictsQuery} skeleton={<ListSkeleton count={3} hasPetAvatars />}>
        {(bookings) => <ConflictList bookings={bookings} />}
      </QueryView>
    </Screen>
  );
}

function ConflictList({ bookings }: { bookings: Booking[] }): ReactElement {
  const now = useNow();
  if (bookings.length === 0) {
    return (
      <EmptyState
        artwork="bookings"
        title="Nothing to sort out"
        message="Every upcoming visit is within your hours."
        action={{ label: 'Go back', onPress: () => goBack('/hours') }}
      />
    );
  }

  return (
    <>
      <AppText color="textMuted">
        These visits stay booked. Open one to cancel it or to call the owner.
      </AppText>
      <BookingStatusRows bookings={bookings} now={now} />
    </>
  );
}
