import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { type ReactElement, useState } from 'react';

import { joinDetails } from '@/core/format';
import type { DoseLog } from '@/core/queries/doses';
import { getToday } from '@/core/time';
import { Button, ListRow, RowGroup } from '@/ui';

import { DoseDayRow } from './doses/dose-day-row';
import { groupDosesByDay } from './doses/dose-days';
import { countPastDoses, formatCourseTitle, formatLogStart } from './doses/dose-format';

const COLLAPSED_DAY_COUNT = 5;

/** A course's doses up to today, newest first and read-only, for the booked vet. */
export function DoseLogCard({ log }: { log: DoseLog }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const today = getToday();
  const days = groupDosesByDay(log.doses)
    .filter((day) => day.date <= today)
    .reverse();
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);
  const countLabels = countPastDoses(log).map(({ label, count }) => `${count} ${label.toLowerCase()}`);

  return (
    <RowGroup>
      <ListRow
        icon={PillIcon}
        title={formatCourseTitle(log)}
        subtitle={days.length > 0 ? joinDetails(...countLabels, formatLogStart(log)) : 'Not started yet'}
      />
      {visibleDays.map((day) => (
        <DoseDayRow key={day.date} day={day} today={today} />
      ))}
      {visibleDays.length < days.length && (
        <Button label="Show earlier days" variant="text" onPress={() => setIsExpanded(true)} />
      )}
    </RowGroup>
  );
}
