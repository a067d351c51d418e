import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import type { ReactElement, ReactNode } from 'react';

import { joinDetails } from '@/core/format';
import type { DoseLog } from '@/core/queries/doses';
import { formatRelativeDateTime } from '@/core/time';
import { AppText, BoldText, ListRow, RowGroup, Section } from '@/ui';

import { DoseCheckbox } from './dose-checkbox';
import { DOSE_STATUSES, formatCourseTitle } from './dose-format';
import { DoseSheet } from './dose-sheet';
import { type CourseDose, useDoseRecording } from './use-dose-recording';

interface DoseChecklistProps {
  title: string;
  courses: DoseLog[];
  now: Date;
}

export function DoseChecklist({ title, courses, now }: DoseChecklistProps): ReactElement {
  const recording = useDoseRecording();
  const doses = courses
    .flatMap((course) => course.doses.map((dose) => ({ ...dose, course })))
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt));

  const progress = (
    <AppText variant="caption" color="textMuted">
      {doses.filter(recording.isGiven).length} of {doses.length} given
    </AppText>
  );

  return (
    <Section title={title} trailing={progress}>
      <RowGroup>
        {doses.map((dose) => (
          <ListRow
            key={`${dose.course.prescriptionId} ${dose.dueAt}`}
            icon={PillIcon}
            iconTone={dose.status === 'upcoming' ? 'primary' : DOSE_STATUSES[dose.status].tone}
            title={formatCourseTitle(dose.course)}
            subtitle={<DoseSubtitle dose={dose} now={now} />}
            onPress={() => recording.openSheet(dose)}
            trailing={<DoseCheckbox dose={dose} recording={recording} />}
          />
        ))}
      </RowGroup>
      <DoseSheet recording={recording} hasLogLink />
    </Section>
  );
}

/** Names the day, because a dose of late yesterday can still be due. */
function DoseSubtitle({ dose, now }: { dose: CourseDose; now: Date }): ReactNode {
  const details = joinDetails(dose.course.petName, formatRelativeDateTime(dose.dueAt, now));
  if (dose.status === 'upcoming') return details;
  const { label, color } = DOSE_STATUSES[dose.status];
  return (
    <>
      {details} · <BoldText color={color}>{label}</BoldText>
    </>
  );
}
