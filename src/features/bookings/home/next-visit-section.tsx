import { router } from 'expo-router';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { useUpcomingBookings } from '@/core/queries/bookings';
import { ListRow, RowGroup, Section, Skeleton, SkeletonGroup } from '@/ui';

import { NextVisitCard } from './next-visit-card';

export function NextVisitSection(): ReactElement {
  const query = useUpcomingBookings();
  return (
    <Section
      title="Next visit"
      action={{ label: 'My bookings', onPress: () => router.navigate('/bookings') }}
    >
      <QueryView query={query} variant="compact" skeleton={<NextVisitSkeleton />}>
        {([booking]) => (booking ? <NextVisitCard booking={booking} /> : <NoVisitRow />)}
      </QueryView>
    </Section>
  );
}

function NextVisitSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={160} radius="focusCard" />
    </SkeletonGroup>
  );
}

function NoVisitRow(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon={CalendarPlusIcon}
        title="No visit booked"
        subtitle="Find a vet nearby. Booking is always free."
        onPress={() => router.navigate('/vets')}
      />
    </RowGroup>
  );
}
