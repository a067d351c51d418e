import { type ReactElement, useState } from 'react';

import { isUnavailableError } from '@/core/api';
import { OfflineBanner, QueryView } from '@/core/components';
import { useVetSubmission, type VetSubmission } from '@/core/queries/vet-submissions';
import { Screen, StackHeader } from '@/ui';

import { RejectionSheet } from './rejection-sheet';
import { SubmissionActions } from './submission-actions';
import { SubmissionDetails } from './submission-details';
import { SubmissionSkeleton } from './submission-skeleton';

export function SubmissionScreen({ vetId }: { vetId: string }): ReactElement {
  const query = useVetSubmission(vetId);
  const vet = isUnavailableError(query.error) ? undefined : query.data;
  // A copy, so that a refetch behind the sheet cannot change the version that the moderator rejects.
  const [vetToReject, setVetToReject] = useState<VetSubmission | null>(null);

  return (
    <Screen
      header={<StackHeader title="Licence check" fallbackHref="/moderation" />}
      banner={<OfflineBanner query={query} />}
      footer={vet && <SubmissionActions vet={vet} onReject={() => setVetToReject(vet)} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SubmissionSkeleton />}>
        {(loadedVet) => <SubmissionDetails vet={loadedVet} />}
      </QueryView>
      {vetToReject && <RejectionSheet vet={vetToReject} onClose={() => setVetToReject(null)} />}
    </Screen>
  );
}
