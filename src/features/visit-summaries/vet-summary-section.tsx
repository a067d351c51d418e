import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { useVisitSummary, type VisitSummary } from '@/core/queries/visit-summaries';
import { IconLabel, ListRow, ListSkeleton, RowGroup, Section } from '@/ui';

import { SummaryCard } from './summary-card';

interface VetSummarySectionProps {
  bookingId: string;
  /** Absent when the vet can no longer send a summary. */
  onWrite?: () => void;
}

export function VetSummarySection({ bookingId, onWrite }: VetSummarySectionProps): ReactElement {
  const query = useVisitSummary(bookingId);
  return (
    <Section title="Visit summary">
      <QueryView query={query} variant="compact" skeleton={<ListSkeleton count={1} />}>
        {(summary) =>
          summary ? (
            <SummaryCard summary={summary} entriesFooter={<AppliedStatus summary={summary} />} />
          ) : (
            <RowGroup>
              <ListRow
                icon={PencilSimpleIcon}
                iconTone="neutral"
                title="No summary sent"
                subtitle={onWrite && 'Write one for the owner'}
                onPress={onWrite}
              />
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

function AppliedStatus({ summary }: { summary: VisitSummary }): ReactElement {
  return summary.appliedAt === null ? (
    <IconLabel icon={ClockIcon} label="The owner hasn't added this to the record yet" />
  ) : (
    <IconLabel icon={CheckIcon} color="primary" label="The owner added this to the record" />
  );
}
