import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadMoreButton, QueryView } from '@/core/components';
import { type Booking, useUpcomingBookings } from '@/core/queries/bookings';
import { BookingRow } from '@/features/schedule/booking-row';
import { Banner, ListSkeleton, RowGroup, Section } from '@/ui';

/** A vet's account cannot be deleted while it has such a booking. */
export function isBlockingBooking({ status, startsAt }: Booking, now: Date): boolean {
  return status === 'accepted' && new Date(startsAt) > now;
}

/** Renders nothing once the vet's bookings have loaded and none of them blocks the deletion. */
export function BlockingBookingsSection({ now }: { now: Date }): ReactElement | null {
  const query = useUpcomingBookings();
  const blockingBookings = query.data?.filter((booking) => isBlockingBooking(booking, now));
  if (blockingBookings?.length === 0 && !query.hasNextPage) return null;

  return (
    <Section title="Confirmed visits">
      <QueryView
        query={{ ...query, data: blockingBookings }}
        skeleton={<ListSkeleton count={2} hasPetAvatars />}
        variant="compact"
      >
        {(bookings) => bookings.length > 0 && <BlockingBookings bookings={bookings} now={now} />}
      </QueryView>
      <LoadMoreButton query={query} label="Show later visits" />
    </Section>
  );
}

function BlockingBookings({ bookings, now }: { bookings: Booking[]; now: Date }): ReactElement {
  const canCancelAll = bookings.every(({ permissions }) => permissions.canCancel);
  return (
    <>
      <Banner
        tone="warning"
        lead="Cancel these first."
        message={
          canCancelAll
            ? 'Time off cancels them all with one message.'
            : 'Time off cancels them with one message, except those in the next 2 hours.'
        }
        action={{ label: 'Add time off', onPress: () => router.navigate('/time-off/new') }}
      />
      <RowGroup>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} now={now} />
        ))}
      </RowGroup>
    </>
  );
}
