import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatWeight } from '@/core/format';
import type { VisitSummary } from '@/core/queries/visit-summaries';
import { AppText, Column, ListRow, RowGroup, spacing } from '@/ui';

import { PrescriptionEntryRow, VaccinationEntryRow } from './entry-rows';
import { hasRecordEntries } from './summary-entries';

interface SummaryCardProps {
  summary: VisitSummary;
  /** Shown below the entries, so not for a summary that has only a note. */
  entriesFooter: ReactNode;
}

export function SummaryCard({ summary, entriesFooter }: SummaryCardProps): ReactElement {
  const { note, weightKg, vaccinations, prescriptions } = summary;
  return (
    <RowGroup>
      {note !== null && (
        <AppText selectable style={styles.block}>
          {note}
        </AppText>
      )}
      {weightKg !== null && <ListRow icon={ScalesIcon} title={formatWeight(weightKg)} subtitle="Weight" />}
      {vaccinations.map((vaccination, index) => (
        <VaccinationEntryRow key={index} entry={vaccination} />
      ))}
      {prescriptions.map((prescription, index) => (
        <PrescriptionEntryRow key={index} entry={prescription} />
      ))}
      {hasRecordEntries(summary) && (
        <Column gap="sm" style={styles.block}>
          {entriesFooter}
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.md },
});
