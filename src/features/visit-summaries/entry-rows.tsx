import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement, ReactNode } from 'react';

import { joinDetails } from '@/core/format';
import type { SummaryPrescription, SummaryVaccination } from '@/core/queries/visit-summaries';
import { formatDate } from '@/core/time';
import { ListRow } from '@/ui';

export interface EntryRowProps<Entry> {
  entry: Entry;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function VaccinationEntryRow({ entry, ...rowProps }: EntryRowProps<SummaryVaccination>): ReactElement {
  const { name, nextDueOn, batchNo } = entry;
  const dueText = nextDueOn ? `Next due ${formatDate(nextDueOn)}` : 'No due date';
  return (
    <ListRow
      {...rowProps}
      icon={SyringeIcon}
      title={name}
      subtitle={joinDetails(dueText, batchNo && `Batch ${batchNo}`)}
    />
  );
}

export function PrescriptionEntryRow({
  entry,
  ...rowProps
}: EntryRowProps<SummaryPrescription>): ReactElement {
  const { drug, dose, frequency, endOn } = entry;
  return (
    <ListRow
      {...rowProps}
      icon={PillIcon}
      title={`${drug}, ${dose}`}
      subtitle={endOn ? `${frequency}, until ${formatDate(endOn)}` : frequency}
    />
  );
}
