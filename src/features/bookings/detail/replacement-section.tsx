import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import type { Booking } from '@/core/queries/bookings';
import { useSlots, type VetSlots } from '@/core/queries/slots';
import { formatDateTime } from '@/core/time';
import { AppText, Grid, Section, sizes, Skeleton, SkeletonGroup, SlotButton } from '@/ui';

import { openRebookingForm } from '../open-rebooking-form';
import { listReplacementSlots } from './replacement-slots';

interface ReplacementProps {
  booking: Booking;
  vetId: string;
}

export function ReplacementSection({ booking, vetId }: ReplacementProps): ReactElement {
  const query = useSlots(vetId);
  return (
    <Section
      title="Other times"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all times',
        onPress: () => openRebookingForm(booking, vetId),
      }}
    >
      <QueryView query={query} variant="compact" skeleton={<ReplacementSkeleton />}>
        {(slots) => <ReplacementGrid booking={booking} vetId={vetId} slots={slots} />}
      </QueryView>
    </Section>
  );
}

function ReplacementSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Grid columnCount={2}>
        {Array.from({ length: 4 }, (_, slotIndex) => (
          <Skeleton key={slotIndex} height={sizes.touchTarget} />
        ))}
      </Grid>
    </SkeletonGroup>
  );
}

function ReplacementGrid({ booking, vetId, slots }: ReplacementProps & { slots: VetSlots }): ReactElement {
  const replacementSlots = listReplacementSlots(slots, booking);
  if (replacementSlots.length === 0) {
    return <AppText color="textMuted">This vet has nothing free in the next 30 days.</AppText>;
  }
  return (
    <Grid columnCount={2}>
      {replacementSlots.map(({ startsAt }) => (
        <SlotButton
          key={startsAt}
          label={formatDateTime(startsAt, slots.timeZone)}
          onPress={() => openRebookingForm(booking, vetId, startsAt)}
        />
      ))}
    </Grid>
  );
}
