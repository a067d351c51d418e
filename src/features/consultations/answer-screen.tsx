import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EarlierVersionStoredError, limits } from '@/core/api';
import { QueryView } from '@/core/components';
import { createRequiredTextSchema, FormTextField, showFieldErrors, useFormDraft } from '@/core/forms';
import { useCreateAnswer, useQuestion } from '@/core/queries/questions';
import { Button, Divider, FormScreen, goBack, StackHeader, useToast } from '@/ui';

import { QuestionContent } from './detail/question-content';
import { QuestionSkeleton } from './detail/question-skeleton';
import { DiscardDraftButton } from './discard-draft-button';
import { DraftErrorBanner } from './draft-error-banner';

const answerFormSchema = z.object({
  body: createRequiredTextSchema(limits.CreateAnswerRequest.body, 'Write your answer.'),
});

export function AnswerScreen({ questionId }: { questionId: string }): ReactElement {
  const questionHref = `/questions/${questionId}`;
  const query = useQuestion(questionId);
  const form = useForm({ resolver: zodResolver(answerFormSchema), defaultValues: { body: '' } });
  const { getDraftId, renewDraftId, clearDraft, discardDraft } = useFormDraft(`answer:${questionId}`, form);
  const createAnswer = useCreateAnswer(questionId);
  const { showToast } = useToast();

  function handlePosted(): void {
    clearDraft();
    showToast({ message: 'Answer posted' });
    goBack(questionHref);
  }

  function handleError(error: Error): void {
    if (error instanceof EarlierVersionStoredError) renewDraftId();
    showFieldErrors(form, error);
  }

  function handleDiscard(): void {
    discardDraft();
    createAnswer.reset();
  }

  const submitForm = form.handleSubmit((values) =>
    createAnswer.mutate({ ...values, id: getDraftId() }, { onSuccess: handlePosted, onError: handleError }),
  );

  return (
    <FormScreen
      header={
        <StackHeader
          title="Write an answer"
          variant="close"
          fallbackHref={questionHref}
          actions={<DiscardDraftButton hasDraft={form.formState.isDirty} onDiscard={handleDiscard} />}
        />
      }
      banner={<DraftErrorBanner error={createAnswer.error} />}
      footer={<Button label="Post answer" isLoading={createAnswer.isPending} onPress={submitForm} />}
    >
      <QueryView query={query} variant="compact" skeleton={<QuestionSkeleton answerCount={0} />}>
        {(question) => <QuestionContent question={question} />}
      </QueryView>
      <Divider />
      <FormTextField
        control={form.control}
        name="body"
        label="Your answer"
        placeholder="What can the owner do now, and when should they see a vet?"
        hint="Answers are public, carry your name and can't be edited."
        autoFocus
        multiline
        minLineCount={7}
        characterLimit={limits.CreateAnswerRequest.body}
      />
    </FormScreen>
  );
}
