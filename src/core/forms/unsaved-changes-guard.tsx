import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/ui';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** The form's save. The guard is off from its start, so that its success callback can leave the screen. */
  mutation: { isPending: boolean; isSuccess: boolean };
  onDiscard?: () => void;
}

/** Asks before Back, the swipe gesture or Android's Back button discards a form. */
export function UnsavedChangesGuard({
  hasChanges,
  mutation,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const isActive = hasChanges && !mutation.isPending && !mutation.isSuccess;
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
