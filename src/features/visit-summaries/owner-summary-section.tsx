import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import { QueryView, useErrorToast } from '@/core/components';
import { useApplyVisitSummary, useVisitSummary, type VisitSummary } from '@/core/queries/visit-summaries';
import { useNotificationPrompt } from '@/features/notifications/use-notification-prompt';
import { Badge, Button, IconLabel, Section, useToast } from '@/ui';

import { SummaryCard } from './summary-card';

/** Renders nothing when the vet wrote no summary. */
export function OwnerSummarySection({ bookingId }: { bookingId: string }): ReactElement {
  const query = useVisitSummary(bookingId);
  return (
    <QueryView query={query} variant="compact" skeleton={null}>
      {(summary) =>
        summary && (
          <Section
            title="Visit summary"
            trailing={summary.appliedAt !== null && <Badge label="In the record" icon={CheckIcon} />}
          >
            <SummaryCard summary={summary} entriesFooter={<ApplySummaryButton summary={summary} />} />
          </Section>
        )
      }
    </QueryView>
  );
}

function ApplySummaryButton({ summary }: { summary: VisitSummary }): ReactElement {
  const applySummary = useApplyVisitSummary(summary.bookingId);
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const promptForNotifications = useNotificationPrompt();
  const hasReminder = summary.vaccinations.some(({ nextDueOn }) => nextDueOn !== null);

  function addToRecord(): void {
    applySummary.mutate(undefined, {
      onSuccess: () => {
        showToast({ message: 'Added to the health record' });
        if (hasReminder) promptForNotifications();
      },
      onError: showErrorToast,
    });
  }

  if (summary.appliedAt !== null) {
    const openRecord = (): void => router.navigate(`/pets/${summary.petId}`);
    return <Button label="Open the health record" variant="outline" size="small" onPress={openRecord} />;
  }
  return (
    <>
      <Button label="Add to health record" isLoading={applySummary.isPending} onPress={addToRecord} />
      {hasReminder && (
        <IconLabel icon={BellIcon} label="We'll remind you when a vaccination is due" isCentered />
      )}
    </>
  );
}
