import type { Href } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/ui';

import { SheetLink } from './sheet-link';

interface EditDeleteButtonsProps {
  editHref: Href;
  onDelete: () => void;
  /** Closes the details sheet that holds the buttons. */
  onClose: () => void;
}

export function EditDeleteButtons({ editHref, onDelete, onClose }: EditDeleteButtonsProps): ReactElement {
  function startDeletion(): void {
    onClose();
    onDelete();
  }

  return (
    <ButtonRow>
      <SheetLink
        label="Edit"
        icon={PencilSimpleIcon}
        variant="soft"
        size="small"
        href={editHref}
        onClose={onClose}
      />
      <Button label="Delete" icon={TrashIcon} variant="dangerSoft" size="small" onPress={startDeletion} />
    </ButtonRow>
  );
}
