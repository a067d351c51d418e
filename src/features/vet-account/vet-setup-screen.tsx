import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { WriteErrorBanner } from '@/core/components';
import { showFieldErrors, useFormDraft, useInvalidFormToast } from '@/core/forms';
import { Button, FormScreen, StepHeading, useToast } from '@/ui';

import { SetupHeader } from './setup-header';
import { SETUP_STEPS } from './setup-steps';
import { useSubmitVetProfile } from './use-submit-vet-profile';
import { useVetProfileForm } from './vet-profile-form';

export function VetSetupScreen(): ReactElement {
  const form = useVetProfileForm();
  const { clearDraft } = useFormDraft('vet-setup', form);
  const submitProfile = useSubmitVetProfile();
  const { showToast } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const [step, setStep] = useState(SETUP_STEPS[0]);

  const stepIndex = SETUP_STEPS.indexOf(step);
  const nextStep = SETUP_STEPS[stepIndex + 1];

  function openPreviousStep(): void {
    setStep(SETUP_STEPS[stepIndex - 1] ?? step);
  }
  usePreventRemove(stepIndex > 0, openPreviousStep);

  // On success the route guards replace setup with the tabs.
  const submitForm = form.handleSubmit((values) =>
    submitProfile.mutate(values, {
      onSuccess: () => {
        clearDraft();
        showToast({ message: 'Profile sent for review' });
      },
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  async function completeStep(): Promise<void> {
    const isStepValid = await form.trigger(step.fieldNames, { shouldFocus: true });
    if (!isStepValid) showInvalidFormToast();
    else if (nextStep) setStep(nextStep);
    else await submitForm();
  }

  return (
    <FormScreen
      key={stepIndex}
      header={<SetupHeader stepIndex={stepIndex} onPreviousStep={openPreviousStep} />}
      banner={<WriteErrorBanner error={submitProfile.error} />}
      footer={
        <Button
          label={nextStep ? 'Continue' : 'Send for review'}
          isLoading={submitProfile.isPending}
          onPress={completeStep}
        />
      }
    >
      <StepHeading title={step.title}>{step.description}</StepHeading>
      <step.Fields form={form} uploadProgress={submitProfile.uploadProgress} />
    </FormScreen>
  );
}
