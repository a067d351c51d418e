import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import type { ReactElement } from 'react';

import type { Dose, DoseLog } from '@/core/queries/doses';
import { formatTime, getCalendarDate, useNow } from '@/core/time';
import { ExactAlarmBanner } from '@/features/notifications/exact-alarm-banner';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { BoldText, EmptyState, ListRow, RowGroup, Section } from '@/ui';

import { CourseSummaryCard } from './course-summary-card';
import { DoseCheckbox } from './dose-checkbox';
import { DoseDayRow } from './dose-day-row';
import { groupDosesByDay } from './dose-days';
import { DOSE_STATUSES } from './dose-format';
import { DoseSheet } from './dose-sheet';
import { useDoseRecording } from './use-dose-recording';

export function DoseLogSections({ log }: { log: DoseLog }): ReactElement {
  const recording = useDoseRecording();
  const today = getCalendarDate(useNow());
  const days = groupDosesByDay(log.doses);
  const todaysDoses = days.find((day) => day.date === today)?.doses ?? [];
  const earlierDays = days.filter((day) => day.date < today).reverse();
  const laterDays = days.filter((day) => day.date > today);

  function openSheet(dose: Dose): void {
    recording.openSheet({ ...dose, course: log });
  }

  function renderTodaysDose(dose: Dose): ReactElement {
    const { label, tone, color } = DOSE_STATUSES[dose.status];
    return (
      <ListRow
        key={dose.dueAt}
        icon={PillIcon}
        iconTone={tone}
        title={formatTime(dose.dueAt)}
        subtitle={<BoldText color={color}>{label}</BoldText>}
        onPress={() => openSheet(dose)}
        trailing={<DoseCheckbox dose={{ ...dose, course: log }} recording={recording} />}
      />
    );
  }

  return (
    <>
      <CourseSummaryCard log={log} />
      {log.doses.some((dose) => dose.status === 'upcoming') && (
        <>
          <NotificationPermissionBanner trigger="when a dose is due" />
          <ExactAlarmBanner />
        </>
      )}
      {days.length === 0 && (
        <EmptyState
          artwork="records"
          title="No doses logged"
          message="The dose times were added after this course had ended."
        />
      )}
      <DoseSection title="Today" rows={todaysDoses.map(renderTodaysDose)} />
      <DoseSection
        title="Earlier"
        rows={earlierDays.map((day) => (
          <DoseDayRow key={day.date} day={day} today={today} onSelect={openSheet} />
        ))}
      />
      <DoseSection
        title="Coming up"
        rows={laterDays.map((day) => (
          <DoseDayRow key={day.date} day={day} today={today} />
        ))}
      />
      <DoseSheet recording={recording} />
    </>
  );
}

function DoseSection({ title, rows }: { title: string; rows: ReactElement[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
