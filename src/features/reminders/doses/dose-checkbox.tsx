import type { ReactElement } from 'react';

import { formatTime } from '@/core/time';
import { Checkbox } from '@/ui';

import type { CourseDose, DoseRecording } from './use-dose-recording';

export function DoseCheckbox({
  dose,
  recording,
}: {
  dose: CourseDose;
  recording: DoseRecording;
}): ReactElement {
  return (
    <Checkbox
      label={`${dose.course.drug} at ${formatTime(dose.dueAt)} given`}
      isChecked={recording.isGiven(dose)}
      onChange={() => recording.recordOutcome(dose, dose.status === 'given' ? null : 'given')}
    />
  );
}
