import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { queryKeys } from '@/core/queries/query-keys';
import { type Schedule, useSchedule } from '@/core/queries/schedule';
import { useRefresh } from '@/core/queries/use-refresh';
import { useAccount } from '@/core/session';
import { useNow } from '@/core/time';
import { VetStatusCard } from '@/features/vet-account/vet-status-card';
import { EmptyState, ListRow, RowGroup, Screen } from '@/ui';

import { AgendaSection } from './agenda/agenda-section';
import { RequestsSection } from './requests/requests-section';
import { ScheduleHeader } from './schedule-header';
import { ScheduleSkeleton } from './schedule-skeleton';
import { UnclosedBookingsSection } from './unclosed-bookings-section';

export function ScheduleScreen(): ReactElement {
  const scheduleQuery = useSchedule();
  const now = useNow();
  const refreshScreen = useRefresh(
    queryKeys.account,
    queryKeys.availability,
    queryKeys.bookings,
    queryKeys.notifications,
  );

  return (
    <Screen
      isTab
      header={<ScheduleHeader schedule={scheduleQuery.data} now={now} />}
      banner={<OfflineBanner query={scheduleQuery} />}
      onRefresh={refreshScreen}
    >
      <VetStatusCard />
      <QueryView query={scheduleQuery} skeleton={<ScheduleSkeleton />}>
        {(schedule) => <ScheduleSections schedule={schedule} now={now} />}
      </QueryView>
    </Screen>
  );
}

function ScheduleSections({ schedule, now }: { schedule: Schedule; now: Date }): ReactElement {
  const { vetStatus } = useAccount();
  const hasAgenda = schedule.hasRules || schedule.days.some((day) => day.bookingCount > 0);
  return (
    <>
      {!schedule.hasRules && vetStatus !== 'rejected' && (
        <EmptyState
          variant="card"
          artwork="bookings"
          title="Set your weekly hours"
          message="Choose the days and times when owners can book a visit with you."
          action={{ label: 'Set hours', onPress: () => router.navigate('/hours') }}
        />
      )}
      {schedule.requestCount > 0 && <RequestsSection requestCount={schedule.requestCount} now={now} />}
      {hasAgenda && <AgendaSection schedule={schedule} now={now} />}
      {schedule.unclosedCount > 0 && (
        // A new count remounts the section, which refetches its list.
        <UnclosedBookingsSection
          key={schedule.unclosedCount}
          unclosedCount={schedule.unclosedCount}
          now={now}
        />
      )}
      <RowGroup>
        <ListRow
          icon={ClockCounterClockwiseIcon}
          title="Past visits"
          onPress={() => router.navigate('/past-visits')}
        />
      </RowGroup>
    </>
  );
}
