import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ThumbsUpIcon } from 'phosphor-react-native/src/icons/ThumbsUp';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useSetHelpfulAnswer } from '@/core/queries/questions';
import { Button, playSelectionHaptic } from '@/ui';

const MARK_PROPS = { label: 'Mark as helpful', icon: ThumbsUpIcon };
const UNMARK_PROPS = { label: 'Helpful', icon: CheckIcon, accessibilityLabel: 'Helpful, remove mark' };

interface HelpfulButtonProps {
  questionId: string;
  answerId: string;
  isHelpful: boolean;
}

export function HelpfulButton({ questionId, answerId, isHelpful }: HelpfulButtonProps): ReactElement {
  const setHelpfulAnswer = useSetHelpfulAnswer(questionId);
  const showErrorToast = useErrorToast();

  function toggleMark(): void {
    setHelpfulAnswer.mutate(isHelpful ? null : answerId, {
      onSuccess: playSelectionHaptic,
      onError: showErrorToast,
    });
  }

  return (
    <Button
      {...(isHelpful ? UNMARK_PROPS : MARK_PROPS)}
      variant="text"
      size="small"
      isLoading={setHelpfulAnswer.isPending}
      onPress={toggleMark}
    />
  );
}
