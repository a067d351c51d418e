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
        message="To finish it later, just close the screen. Your draft stays on this phone."
        confirmLabel="Discard"
        cancelLabel="Keep draft"
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
