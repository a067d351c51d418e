import { router } from 'expo-router';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { useAvailabilityRules } from '@/core/queries/availability';
import { queryKeys } from '@/core/queries/query-keys';
import { useConflictingBookings } from '@/core/queries/schedule';
import { useRefresh } from '@/core/queries/use-refresh';
import { WeeklyHoursEditor } from '@/features/availability/weekly-hours-editor';
import { AutoAcceptRow } from '@/features/vet-account/auto-accept-row';
import { ListRow, RowGroup, Screen, StackHeader } from '@/ui';

import { ClinicTimeZoneLabel } from './clinic-time-zone-label';
import { ConflictsRow } from './conflicts-row';
import { HoursSkeleton } from './hours-skeleton';

export function HoursScreen(): ReactElement {
  const rulesQuery = useAvailabilityRules();
  const conflictCount = useConflictingBookings().data?.length ?? 0;
  const refreshScreen = useRefresh(queryKeys.availability, queryKeys.bookings, queryKeys.vetProfile);

  return (
    <Screen
      header={<StackHeader title="Weekly hours" fallbackHref="/schedule" />}
      banner={<OfflineBanner query={rulesQuery} />}
      footer={conflictCount > 0 && <ConflictsRow conflictCount={conflictCount} />}
      onRefresh={refreshScreen}
    >
      <QueryView query={rulesQuery} skeleton={<HoursSkeleton />}>
        {(rules) => (
          <>
            <ClinicTimeZoneLabel />
            <WeeklyHoursEditor savedRules={rules} />
            <RowGroup>
              <AutoAcceptRow />
              <ListRow
                icon={CalendarXIcon}
                title="Time off"
                subtitle="Holidays and breaks"
                onPress={() => router.navigate('/time-off')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
