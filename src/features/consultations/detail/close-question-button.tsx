import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { useCloseQuestion } from '@/core/queries/questions';
import { Button, ConfirmSheet, useSheetState, useToast } from '@/ui';

export function CloseQuestionButton({ questionId }: { questionId: string }): ReactElement {
  const sheet = useSheetState();
  const closeQuestion = useCloseQuestion(questionId);
  const { showToast } = useToast();

  function openSheet(): void {
    closeQuestion.reset();
    sheet.open();
  }

  function handleClosed(): void {
    sheet.close();
    showToast({ message: 'Question closed' });
  }

  return (
    <>
      <Button
        label="Close this question"
        icon={LockSimpleIcon}
        variant="outline"
        size="small"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheet.props}
        title="Close this question?"
        message="It stays readable, but vets can't add answers and you can't reopen it."
        confirmLabel="Close question"
        cancelLabel="Keep question open"
        isLoading={closeQuestion.isPending}
        errorMessage={closeQuestion.error && getErrorMessage(closeQuestion.error)}
        onConfirm={() => closeQuestion.mutate(undefined, { onSuccess: handleClosed })}
      />
    </>
  );
}
