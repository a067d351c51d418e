import { useState } from 'react';

import { useErrorToast } from '@/core/components';
import { type Dose, type DoseLog, type DoseOutcome, useRecordDose } from '@/core/queries/doses';
import { useSheetState, useToast } from '@/ui';

export interface CourseDose extends Dose {
  course: DoseLog;
}

export interface DoseRecording {
  /** The dose of the open sheet, or of the last one. */
  selectedDose: CourseDose | null;
  sheetProps: { isOpen: boolean; onClose: () => void };
  openSheet: (dose: CourseDose) => void;
  recordOutcome: (dose: CourseDose, outcome: DoseOutcome | null) => void;
  /** Also reflects an outcome that is still being saved. */
  isGiven: (dose: CourseDose) => boolean;
}

export function useDoseRecording(): DoseRecording {
  const { mutateAsync: recordDose, isPending, variables } = useRecordDose();
  const [selectedDose, setSelectedDose] = useState<CourseDose | null>(null);
  const sheet = useSheetState();
  const { showToast } = useToast();
  const showError = useErrorToast();

  function openSheet(dose: CourseDose): void {
    setSelectedDose(dose);
    sheet.open();
  }

  function recordOutcome(dose: CourseDose, outcome: DoseOutcome | null): void {
    const key = { prescriptionId: dose.course.prescriptionId, dueAt: dose.dueAt };
    const restoreOutcome = (): void =>
      void recordDose({ ...key, outcome: getOutcome(dose) }).catch(showError);
    const toast = {
      message: outcome ? `Dose marked as ${outcome}` : 'Dose cleared',
      action: { label: 'Undo', onPress: restoreOutcome },
    };
    recordDose({ ...key, outcome }).then(() => showToast(toast), showError);
  }

  function isGiven({ course, dueAt, status }: CourseDose): boolean {
    const isSaving =
      isPending && variables.prescriptionId === course.prescriptionId && variables.dueAt === dueAt;
    return (isSaving ? variables.outcome : status) === 'given';
  }

  return { selectedDose, sheetProps: sheet.props, openSheet, recordOutcome, isGiven };
}

export function getOutcome({ status }: Dose): DoseOutcome | null {
  return status === 'given' || status === 'skipped' ? status : null;
}
