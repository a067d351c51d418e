import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { type BlockedPeriod, useDeleteBlockedPeriod } from '@/core/queries/blocked-periods';
import { ConfirmSheet, IconButton, ListRow, useSheetState, useToast } from '@/ui';

import { formatPeriod, formatPeriodDates, formatPeriodDuration } from './period-text';

export function BlockedPeriodRow({ period }: { period: BlockedPeriod }): ReactElement {
  const { showToast } = useToast();
  const confirmSheet = useSheetState();
  const deletePeriod = useDeleteBlockedPeriod();

  function confirmDeletion(): void {
    deletePeriod.mutate(period.id, {
      onSuccess: () => {
        confirmSheet.close();
        showToast({ message: 'Time off removed' });
      },
    });
  }

  return (
    <>
      <ListRow
        icon={CalendarXIcon}
        title={formatPeriodDates(period)}
        subtitle={formatPeriodDuration(period)}
        trailing={
          <IconButton icon={TrashIcon} label={`Remove ${formatPeriod(period)}`} onPress={confirmSheet.open} />
        }
      />
      <ConfirmSheet
        {...confirmSheet.props}
        title="Remove this time off?"
        message={`${formatPeriodDates(period)} goes back to your usual hours. Bookings that you cancelled stay cancelled.`}
        confirmLabel="Remove time off"
        cancelLabel="Keep time off"
        isDestructive
        isLoading={deletePeriod.isPending}
        errorMessage={deletePeriod.error && getErrorMessage(deletePeriod.error)}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
