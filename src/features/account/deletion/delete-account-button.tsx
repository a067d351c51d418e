import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useDeleteAccount } from '@/core/queries/account-data';
import { useAccount } from '@/core/session';
import { Button, ConfirmSheet, useSheetState } from '@/ui';

export function DeleteAccountButton({ isBlocked }: { isBlocked: boolean }): ReactElement {
  const { email } = useAccount();
  const deleteAccount = useDeleteAccount();
  const confirmationSheet = useSheetState();
  const showErrorToast = useErrorToast();

  // On success the route guards replace the screen with Welcome.
  function confirmDeletion(): void {
    confirmationSheet.close();
    deleteAccount.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      <Button
        label="Delete my account"
        variant="danger"
        isLoading={deleteAccount.isPending}
        disabledReason={isBlocked ? 'You still have confirmed visits.' : undefined}
        onPress={confirmationSheet.open}
      />
      <ConfirmSheet
        {...confirmationSheet.props}
        title="Delete your account?"
        message={`We'll delete the account for ${email} straight away. This can't be undone.`}
        confirmLabel="Delete permanently"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
