import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { type ReactElement, useState } from 'react';

import { hasErrorCode } from '@/core/api';
import { useErrorToast } from '@/core/components';
import { useVerifyVet, type VetSubmission } from '@/core/queries/vet-submissions';
import { useAccount } from '@/core/session';
import { Button, ButtonRow, goBack, IconLabel, useToast } from '@/ui';

interface SubmissionActionsProps {
  vet: VetSubmission;
  onReject: () => void;
}

export function SubmissionActions({ vet, onReject }: SubmissionActionsProps): ReactElement {
  const account = useAccount();
  const verifyVet = useVerifyVet(vet.id);
  // A refetch can replace the details unnoticed, so Verify sends the first version until the server refuses it.
  const [initialVersion, setInitialVersion] = useState<string | null>(vet.version);
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();

  function handleVerified(): void {
    showToast({ message: `${vet.name} is verified` });
    goBack('/moderation');
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'submission_changed')) setInitialVersion(null);
    showErrorToast(error);
  }

  function verifySubmission(): void {
    verifyVet.mutate(initialVersion ?? vet.version, { onSuccess: handleVerified, onError: handleError });
  }

  if (vet.id === account.id) {
    return <IconLabel label="Another moderator decides on your profile." isCentered />;
  }
  if (vet.status === 'rejected') {
    return <IconLabel label="This vet can correct their details and apply again." isCentered />;
  }
  if (vet.status === 'verified') {
    return <Button label="Revoke verification" variant="dangerSoft" onPress={onReject} />;
  }
  return (
    <ButtonRow>
      <Button label="Reject" variant="outline" onPress={onReject} />
      <Button
        label="Verify"
        icon={SealCheckIcon}
        isLoading={verifyVet.isPending}
        onPress={verifySubmission}
      />
    </ButtonRow>
  );
}
