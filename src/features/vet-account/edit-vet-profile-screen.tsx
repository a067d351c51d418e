import type { ReactElement } from 'react';

import { ScreenLoader, WriteErrorBanner } from '@/core/components';
import { showFieldErrors, UnsavedChangesGuard, useInvalidFormToast } from '@/core/forms';
import { useVetProfile, type VetProfile } from '@/core/queries/vet-profile';
import {
  Banner,
  Button,
  Column,
  ConfirmSheet,
  FormScreen,
  FormSkeleton,
  goBack,
  Section,
  StackHeader,
  useSheetState,
  useToast,
} from '@/ui';

import { SETUP_STEPS } from './setup-steps';
import { useSubmitVetProfile } from './use-submit-vet-profile';
import { hasIdentityChange, useVetProfileForm, type VetProfileValues } from './vet-profile-form';

const header = <StackHeader title="Edit profile" variant="close" fallbackHref="/profile" />;

export function EditVetProfileScreen(): ReactElement {
  const query = useVetProfile();
  return (
    <ScreenLoader query={query} header={header} skeleton={<FormSkeleton />}>
      {(profile) => <EditVetProfileForm profile={profile} />}
    </ScreenLoader>
  );
}

function EditVetProfileForm({ profile }: { profile: VetProfile }): ReactElement {
  const form = useVetProfileForm(profile);
  const submitProfile = useSubmitVetProfile();
  const { showToast } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const warningSheet = useSheetState();

  function saveProfile(values: VetProfileValues): void {
    warningSheet.close();
    submitProfile.mutate(values, {
      onSuccess: ({ status }) => {
        showToast({ message: status === profile.status ? 'Profile saved' : 'Profile sent for review' });
        goBack('/profile');
      },
      onError: (error) => showFieldErrors(form, error),
    });
  }

  const submitForm = form.handleSubmit((values) => {
    if (profile.status === 'verified' && hasIdentityChange(profile, values)) warningSheet.open();
    else saveProfile(values);
  }, showInvalidFormToast);

  return (
    <FormScreen
      header={header}
      banner={<WriteErrorBanner error={submitProfile.error} />}
      footer={
        <Button
          label={profile.status === 'rejected' ? 'Send for review' : 'Save'}
          isLoading={submitProfile.isPending}
          onPress={submitForm}
        />
      }
    >
      {profile.rejectionReason !== null && (
        <Banner tone="danger" lead="Not verified." message={profile.rejectionReason} />
      )}
      {SETUP_STEPS.map(({ title, Fields }) => (
        <Section key={title} title={title}>
          <Column gap="lg">
            <Fields form={form} uploadProgress={submitProfile.uploadProgress} />
          </Column>
        </Section>
      ))}
      <ConfirmSheet
        {...warningSheet.props}
        title="We'll need to verify you again"
        message="You changed your name or licence. Until a moderator has checked it, owners can't find or book you, and you can't accept requests, answer or publish. Confirmed visits stay."
        confirmLabel="Send for review"
        cancelLabel="Keep editing"
        onConfirm={form.handleSubmit(saveProfile)}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={submitProfile} />
    </FormScreen>
  );
}
