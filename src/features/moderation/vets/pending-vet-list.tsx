import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { usePendingVets } from '@/core/queries/vet-submissions';
import { EmptyState } from '@/ui';

import type { SegmentProps } from '../segment-props';
import { SubmissionCard } from './submission-card';
import { SubmissionCardSkeleton } from './submission-card-skeleton';

export function PendingVetList(screenProps: SegmentProps): ReactElement {
  const query = usePendingVets();
  return (
    <PagedListScreen
      {...screenProps}
      isTab
      query={query}
      getItemKey={(vet) => vet.id}
      renderItem={(vet) => <SubmissionCard vet={vet} />}
      skeleton={<SubmissionCardSkeleton />}
      empty={
        <EmptyState
          artwork="records"
          title="No vets to verify"
          message="A vet appears here after signing up, or after changing their name or licence."
        />
      }
    />
  );
}
