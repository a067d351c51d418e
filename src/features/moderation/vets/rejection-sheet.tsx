import type { ReactElement } from 'react';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createRequiredTextSchema, ReasonFormSheet } from '@/core/forms';
import { useRejectVet, type VetSubmission } from '@/core/queries/vet-submissions';

const rejectionSchema = z.object({
  reason: createRequiredTextSchema(limits.RejectVetRequest.reason, 'Give the vet a reason.'),
});

const REJECTION_TEXT = {
  title: 'Reject this vet?',
  confirmLabel: 'Reject vet',
  successMessage: 'Vet rejected',
  suggestedReasons: [
    "We can't read the licence photo.",
    "The details don't match the licence.",
    'The licence has expired.',
  ],
};

const REVOCATION_TEXT = {
  title: 'Revoke this verification?',
  confirmLabel: 'Revoke verification',
  successMessage: 'Verification revoked',
  suggestedReasons: ['The licence is suspended.', 'The licence has expired.', 'Repeated unsafe advice.'],
};

export function RejectionSheet({ vet, onClose }: { vet: VetSubmission; onClose: () => void }): ReactElement {
  const rejectVet = useRejectVet(vet);
  return (
    <ReasonFormSheet
      {...(vet.status === 'verified' ? REVOCATION_TEXT : REJECTION_TEXT)}
      message={`${vet.name} will see your reason and can apply again. Any upcoming bookings are cancelled, and access to pet records ends now.`}
      reasonLabel="Reason"
      dismissLabel="Cancel"
      schema={rejectionSchema}
      characterLimit={limits.RejectVetRequest.reason}
      mutation={rejectVet}
      onSubmit={(reason, onSuccess) => rejectVet.mutate(reason, { onSuccess })}
      onClose={onClose}
    />
  );
}
