import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactElement } from 'react';

import { useSignOut } from '@/core/queries/auth';
import { ConfirmSheet, ListRow, RowGroup, useSheetState } from '@/ui';

export function AccountRows(): ReactElement {
  const signOut = useSignOut();
  const signOutSheet = useSheetState();

  function confirmSignOut(): void {
    signOutSheet.close();
    signOut.mutate();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={GearSixIcon}
          iconTone="neutral"
          title="Settings and privacy"
          onPress={() => router.navigate('/settings')}
        />
        <ListRow
          icon={SignOutIcon}
          iconTone="neutral"
          title="Sign out"
          hasChevron={false}
          onPress={signOutSheet.open}
        />
      </RowGroup>
      <ConfirmSheet
        {...signOutSheet.props}
        title="Sign out?"
        message="Everything stays in your account. This phone stops getting alerts, and its offline copies and unsent drafts are removed."
        confirmLabel="Sign out"
        onConfirm={confirmSignOut}
      />
    </>
  );
}
