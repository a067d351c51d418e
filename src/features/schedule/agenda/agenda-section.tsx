import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { formatCount } from '@/core/format';
import type { Schedule, ScheduleDay } from '@/core/queries/schedule';
import { type CalendarDate, formatDate, getCalendarDate } from '@/core/time';
import { DayStrip, type DayStripItem, Section } from '@/ui';

import { ClinicTimeZoneLabel } from '../clinic-time-zone-label';
import { DayAgenda } from './day-agenda';

export function AgendaSection({ schedule, now }: { schedule: Schedule; now: Date }): ReactElement {
  const today = getCalendarDate(now, schedule.timeZone);
  const [pressedDate, setPressedDate] = useState<CalendarDate | null>(null);
  const selectedDate = pressedDate !== null && pressedDate > today ? pressedDate : today;
  const days = schedule.days.filter((day) => day.date >= today);
  const selectedDay = days.find((day) => day.date === selectedDate);

  return (
    <Section
      title={formatDate(selectedDate, 'month')}
      action={{ label: 'Time off', onPress: () => router.navigate('/time-off') }}
    >
      <DayStrip
        days={days.map((day) => createDayStripItem(day, today))}
        value={selectedDate}
        onChange={setPressedDate}
      />
      <ClinicTimeZoneLabel />
      {selectedDay && <DayAgenda day={selectedDay} now={now} />}
    </Section>
  );
}

function createDayStripItem(
  { date, bookingCount, isClosed }: ScheduleDay,
  today: CalendarDate,
): DayStripItem {
  const emptyCaption = isClosed ? 'Off' : 'Free';
  return {
    date,
    weekdayLabel: date === today ? 'Today' : formatDate(date, 'weekdayShort'),
    dayLabel: formatDate(date, 'day'),
    caption: bookingCount > 0 ? formatCount(bookingCount, 'visit') : emptyCaption,
    isMuted: isClosed && bookingCount === 0,
  };
}
