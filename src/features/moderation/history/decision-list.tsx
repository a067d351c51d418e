import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { useDecisions } from '@/core/queries/moderation';
import { EmptyState } from '@/ui';

import { usePostRestoration } from '../posts/use-post-restoration';
import type { SegmentProps } from '../segment-props';
import { DecisionCard } from './decision-card';

export function DecisionList(screenProps: SegmentProps): ReactElement {
  const query = useDecisions();
  const { restorePost, pendingPostId } = usePostRestoration();
  return (
    <PagedListScreen
      {...screenProps}
      isTab
      query={query}
      getItemKey={(decision) => String(decision.id)}
      renderItem={(decision) => (
        <DecisionCard decision={decision} restoringPostId={pendingPostId} onRestore={restorePost} />
      )}
      empty={
        <EmptyState
          artwork="articles"
          title="No decisions yet"
          message="Every moderator's decisions are listed here, newest first."
        />
      }
    />
  );
}
