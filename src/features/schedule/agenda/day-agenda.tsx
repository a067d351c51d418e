import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { useBlockedPeriods } from '@/core/queries/blocked-periods';
import { useAgenda } from '@/core/queries/bookings';
import type { ScheduleDay } from '@/core/queries/schedule';
import { formatDate } from '@/core/time';
import { Banner, EmptyState, ListSkeleton, RowGroup } from '@/ui';

import { formatPeriod } from '../blocked-periods/period-text';
import { AgendaRow } from './agenda-row';

export function DayAgenda({ day, now }: { day: ScheduleDay; now: Date }): ReactElement {
  const { data: blockedPeriods = [] } = useBlockedPeriods();
  const dayPeriods = blockedPeriods.filter(
    (period) => period.startDate <= day.date && day.date <= period.endDate,
  );

  return (
    <>
      {dayPeriods.map((period) => (
        <Banner
          key={period.id}
          tone="info"
          icon={CalendarXIcon}
          lead="Time off:"
          message={formatPeriod(period)}
        />
      ))}
      {day.bookingCount > 0 ? <AgendaRows day={day} now={now} /> : <EmptyAgenda day={day} />}
    </>
  );
}

function AgendaRows({ day, now }: { day: ScheduleDay; now: Date }): ReactElement {
  const agendaQuery = useAgenda(day.date);
  return (
    <QueryView
      query={agendaQuery}
      variant="compact"
      skeleton={<ListSkeleton count={day.bookingCount} hasPetAvatars />}
    >
      {(bookings) => (
        <RowGroup>
          {bookings.map((booking) => (
            <AgendaRow key={booking.id} booking={booking} now={now} />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}

function EmptyAgenda({ day }: { day: ScheduleDay }): ReactElement {
  const dateText = formatDate(day.date, 'weekdayLong');
  return (
    <EmptyState
      variant="compact"
      artwork="bookings"
      title={day.isClosed ? 'Day off' : 'No visits yet'}
      message={day.isClosed ? `Owners can't book ${dateText}.` : `Bookings for ${dateText} will appear here.`}
    />
  );
}
