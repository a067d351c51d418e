import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import type { ApiMutation } from '@/core/queries/use-api-mutation';
import { ConfirmSheet, useToast } from '@/ui';

interface DeleteSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  mutation: ApiMutation<unknown>;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Asks before running `mutation`. It is open while mounted. */
export function DeleteSheet({
  mutation,
  successMessage,
  onDeleted,
  ...sheetProps
}: DeleteSheetProps): ReactElement {
  const { showToast } = useToast();

  function handleSuccess(): void {
    sheetProps.onClose();
    showToast({ message: successMessage });
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isDestructive
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
    />
  );
}
