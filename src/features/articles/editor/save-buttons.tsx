import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/ui';

import type { EditableStatus } from './article-form';

interface SaveButtonsProps {
  canPublish: boolean;
  isPublished: boolean;
  /** The status that the running save requests, if one is running. */
  pendingStatus: EditableStatus | undefined;
  onSave: (status: EditableStatus) => void;
}

export function SaveButtons({
  canPublish,
  isPublished,
  pendingStatus,
  onSave,
}: SaveButtonsProps): ReactElement {
  return (
    <ButtonRow>
      {(!isPublished || !canPublish) && (
        <Button
          label="Save draft"
          variant={canPublish ? 'outline' : 'primary'}
          size="small"
          isLoading={pendingStatus === 'draft'}
          isDisabled={pendingStatus === 'published'}
          onPress={() => onSave('draft')}
        />
      )}
      {canPublish && (
        <Button
          label={isPublished ? 'Publish changes' : 'Publish'}
          size="small"
          isLoading={pendingStatus === 'published'}
          isDisabled={pendingStatus === 'draft'}
          onPress={() => onSave('published')}
        />
      )}
    </ButtonRow>
  );
}
