import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { type BlockedPeriod, useBlockedPeriods } from '@/core/queries/blocked-periods';
import { queryKeys } from '@/core/queries/query-keys';
import { useConflictingBookings } from '@/core/queries/schedule';
import { useRefresh } from '@/core/queries/use-refresh';
import { type Action, AppText, Button, EmptyState, ListSkeleton, RowGroup, Screen, StackHeader } from '@/ui';

import { ConflictsRow } from '../conflicts-row';
import { BlockedPeriodRow } from './blocked-period-row';

const ADD_ACTION: Action = {
  label: 'Add time off',
  icon: PlusIcon,
  onPress: () => router.navigate('/time-off/new'),
};

export function BlockedPeriodsScreen(): ReactElement {
  const periodsQuery = useBlockedPeriods();
  const refreshScreen = useRefresh(queryKeys.availability, queryKeys.bookings);
  const hasPeriods = (periodsQuery.data ?? []).length > 0;

  return (
    <Screen
      header={<StackHeader title="Time off" fallbackHref="/schedule" />}
      banner={<OfflineBanner query={periodsQuery} />}
      footer={hasPeriods && <Button {...ADD_ACTION} />}
      onRefresh={refreshScreen}
    >
      <QueryView query={periodsQuery} skeleton={<ListSkeleton count={2} />}>
        {(periods) => <BlockedPeriodList periods={periods} />}
      </QueryView>
    </Screen>
  );
}

function BlockedPeriodList({ periods }: { periods: BlockedPeriod[] }): ReactElement {
  const conflictCount = useConflictingBookings().data?.length ?? 0;
  if (periods.length === 0) {
    return (
      <EmptyState
        artwork="bookings"
        title="No time off planned"
        message="Block a holiday, a day or a few hours, and owners won't be able to book it."
        action={ADD_ACTION}
      />
    );
  }

  return (
    <>
      <AppText color="textMuted">Owners see no slots during these times.</AppText>
      <RowGroup>
        {periods.map((period) => (
          <BlockedPeriodRow key={period.id} period={period} />
        ))}
      </RowGroup>
      {conflictCount > 0 && (
        <RowGroup>
          <ConflictsRow conflictCount={conflictCount} />
        </RowGroup>
      )}
    </>
  );
}
