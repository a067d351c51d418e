import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EarlierVersionStoredError } from '@/core/api';
import { showFieldErrors, useFormDraft, useInvalidFormToast } from '@/core/forms';
import { usePets } from '@/core/queries/pets';
import { useCreateQuestion } from '@/core/queries/questions';
import { usePhotoMutation } from '@/features/photos/use-photo-mutation';
import { Button, FormScreen, IconLabel, StackHeader, useToast } from '@/ui';

import { DiscardDraftButton } from '../discard-draft-button';
import { EmergencyBanner } from '../emergency-banner';
import { QuestionErrorBanner } from './question-error-banner';
import { QuestionFields } from './question-fields';
import { questionFormSchema, type QuestionFormValues } from './question-form';

export function AskScreen(): ReactElement {
  const { data: pets = [] } = usePets();
  const onlyPet = pets.length === 1 ? pets[0] : undefined;
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { title: '', body: '', category: undefined, petId: onlyPet?.id ?? null, photos: [] },
  });
  const { getDraftId, renewDraftId, clearDraft, discardDraft } = useFormDraft('question', form);
  const { showToast } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const createQuestion = useCreateQuestion();

  const postQuestion = usePhotoMutation(async ({ photos, ...values }: QuestionFormValues, uploadPhoto) =>
    createQuestion.mutateAsync({
      ...values,
      id: getDraftId(),
      // A restored draft can refer to a pet that has since been deleted.
      petId: pets.find((pet) => pet.id === values.petId)?.id,
      photoPaths: await Promise.all(photos.map((photo) => uploadPhoto(photo, 'question'))),
    }),
  );

  function handlePosted(): void {
    clearDraft();
    showToast({ message: 'Question posted' });
    router.dismissTo('/consult?list=own');
  }

  function handleError(error: Error): void {
    if (error instanceof EarlierVersionStoredError) renewDraftId();
    showFieldErrors(form, error);
  }

  function handleDiscard(): void {
    discardDraft();
    postQuestion.reset();
  }

  const submitForm = form.handleSubmit(
    (values) => postQuestion.mutate(values, { onSuccess: handlePosted, onError: handleError }),
    showInvalidFormToast,
  );

  return (
    <FormScreen
      header={
        <StackHeader
          title="New question"
          variant="close"
          fallbackHref="/consult"
          actions={<DiscardDraftButton hasDraft={form.formState.isDirty} onDiscard={handleDiscard} />}
        />
      }
      banner={<QuestionErrorBanner error={postQuestion.error} />}
      footer={
        <>
          <IconLabel icon={GlobeIcon} label="Your question and photos will be public." isCentered />
          <Button label="Post question" isLoading={postQuestion.isPending} onPress={submitForm} />
        </>
      }
    >
      <EmergencyBanner />
      <QuestionFields form={form} pets={pets} uploadProgress={postQuestion.uploadProgress} />
    </FormScreen>
  );
}
