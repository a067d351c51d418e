import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import type { ReactElement } from 'react';

import { formatDateTime } from '@/core/time';
import { ActionSheet } from '@/ui';

import { type DoseRecording, getOutcome } from './use-dose-recording';

const OUTCOME_CHOICES = [
  { outcome: 'given', label: 'Mark as given', icon: CheckIcon },
  { outcome: 'skipped', label: 'Mark as skipped', icon: SkipForwardIcon },
  { outcome: null, label: 'Clear this entry', icon: ArrowCounterClockwiseIcon },
] as const;

interface DoseSheetProps {
  recording: DoseRecording;
  hasLogLink?: boolean;
}

export function DoseSheet({ recording, hasLogLink = false }: DoseSheetProps): ReactElement | null {
  const dose = recording.selectedDose;
  if (dose === null) return null;

  const outcomeActions = OUTCOME_CHOICES.filter(({ outcome }) => outcome !== getOutcome(dose)).map(
    ({ outcome, ...choice }) => ({ ...choice, onPress: () => recording.recordOutcome(dose, outcome) }),
  );
  const logAction = {
    label: 'View dose log',
    icon: ListBulletsIcon,
    onPress: () => router.navigate(`/doses/${dose.course.prescriptionId}`),
  };

  return (
    <ActionSheet
      {...recording.sheetProps}
      title={`${dose.course.drug}, ${formatDateTime(dose.dueAt)}`}
      actions={hasLogLink ? [...outcomeActions, logAction] : outcomeActions}
    />
  );
}
