import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { useDeleteAccount } from '@/core/queries/account-data';
import { useSignOut } from '@/core/queries/auth';
import { ActionSheet, ConfirmSheet, MoreButton, type SheetAction, useSheetState } from '@/ui';

/** Sign-out and deletion for a vet who has an account but no profile, and so cannot open Settings. */
export function SetupMenu(): ReactElement {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const menu = useSheetState();
  const confirmationSheet = useSheetState();

  const actions: SheetAction[] = [
    { label: 'Sign out', icon: SignOutIcon, onPress: () => signOut.mutate() },
    { label: 'Delete account', icon: TrashIcon, isDestructive: true, onPress: confirmationSheet.open },
  ];

  return (
    <>
      <MoreButton onPress={menu.open} />
      <ActionSheet {...menu.props} title="Your account" actions={actions} />
      <ConfirmSheet
        {...confirmationSheet.props}
        title="Delete your account?"
        message="We'll delete it and everything you've entered so far. You can sign up again later."
        confirmLabel="Delete permanently"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deleteAccount.isPending}
        errorMessage={deleteAccount.error && getErrorMessage(deleteAccount.error)}
        onConfirm={() => deleteAccount.mutate()}
      />
    </>
  );
}
