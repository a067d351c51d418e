import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { usePastBookings } from '@/core/queries/bookings';
import { useNow } from '@/core/time';
import { EmptyState, goBack, ListSkeleton, StackHeader } from '@/ui';

import { BookingRow } from './booking-row';
import { ProgressBadge } from './progress-badge';

export function PastBookingsScreen(): ReactElement {
  const bookingsQuery = usePastBookings();
  const now = useNow();
  return (
    <PagedListScreen
      query={bookingsQuery}
      header={<StackHeader title="Past visits" fallbackHref="/schedule" />}
      separator="divider"
      skeleton={<ListSkeleton count={6} variant="plain" hasPetAvatars />}
      renderItem={(booking) => (
        <BookingRow booking={booking} now={now} badge={<ProgressBadge booking={booking} now={now} />} />
      )}
      getItemKey={(booking) => booking.id}
      empty={
        <EmptyState
          artwork="records"
          title="No past visits yet"
          message="Each visit moves here once its time has passed."
          action={{ label: 'Back to schedule', onPress: () => goBack('/schedule') }}
        />
      }
    />
  );
}
