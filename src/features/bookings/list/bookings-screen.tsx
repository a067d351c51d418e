import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { type ReactElement, useState } from 'react';

import { PagedListScreen } from '@/core/components';
import { type BookingPeriod, usePastBookings, useUpcomingBookings } from '@/core/queries/bookings';
import { useNow } from '@/core/time';
import { openVetSearch } from '@/features/vets/open-vet-search';
import { Button, EmptyState, SegmentedControl, StackHeader } from '@/ui';

import { BookingCard } from './booking-card';
import { BookingsSkeleton } from './bookings-skeleton';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const EMPTY_TEXT_BY_PERIOD = {
  upcoming: {
    title: 'No upcoming visits',
    message: 'Choose a vet near you and a time. Booking is always free.',
  },
  past: { title: 'No past visits yet', message: 'After a visit, come here to rate the vet or book again.' },
};

export function BookingsScreen(): ReactElement {
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const queries = { upcoming: useUpcomingBookings(), past: usePastBookings() };
  const query = queries[period];
  const hasBookings = query.data !== undefined && query.data.length > 0;
  const now = useNow();
  return (
    <PagedListScreen
      query={query}
      header={<StackHeader title="My bookings" fallbackHref="/" />}
      listHeader={
        <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      }
      footer={
        hasBookings && (
          <Button label="Book a visit" icon={CalendarPlusIcon} variant="soft" onPress={openVetSearch} />
        )
      }
      renderItem={(booking) => <BookingCard booking={booking} now={now} />}
      getItemKey={(booking) => booking.id}
      skeleton={<BookingsSkeleton />}
      empty={
        <EmptyState
          artwork="bookings"
          {...EMPTY_TEXT_BY_PERIOD[period]}
          action={{ label: 'Find a vet', onPress: openVetSearch }}
        />
      }
    />
  );
}
