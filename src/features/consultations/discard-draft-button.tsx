import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { ConfirmSheet, IconButton, useSheetState } from '@/ui';

interface DiscardDraftButtonProps {
  hasDraft: boolean;
  onDiscard: () => void;
}

/** For a form that keeps its draft when it is closed. */
export function DiscardDraftButton({ hasDraft, onDiscard }: DiscardDraftButtonProps): ReactElement {
  const sheet = useSheetState();

  function discardDraft(): void {
    sheet.close();
    onDiscard();
  }

  return (
    <>
      {hasDraft && <IconButton icon={TrashIcon} label="Discard draft" onPress={sheet.open} />}
      <ConfirmSheet
        {...sheet.props}
        title="Discard this draft?"
        message="This clears what you wrote. To finish it later instead, just close the screen."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
