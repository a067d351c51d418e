import { type ReactElement, useState } from 'react';

import { PagedListScreen, useErrorToast } from '@/core/components';
import { type Post, type ReportedPost, useDismissReports, useReportedPosts } from '@/core/queries/moderation';
import { EmptyState, useToast } from '@/ui';

import type { SegmentProps } from '../segment-props';
import { HideSheet } from './hide-sheet';
import { postTypeLabels } from './post-text';
import { ReportedPostCard } from './reported-post-card';
import { usePostRestoration } from './use-post-restoration';

export function ReportedPostList(screenProps: SegmentProps): ReactElement {
  const query = useReportedPosts();
  const dismissal = useDismissReports();
  const { restorePost } = usePostRestoration();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const [itemToHide, setItemToHide] = useState<ReportedPost | null>(null);

  function dismissReports(post: Post): void {
    dismissal.mutate(post, {
      onSuccess: () => showToast({ message: `${postTypeLabels[post.type]} kept` }),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <PagedListScreen
        {...screenProps}
        isTab
        query={query}
        getItemKey={({ post }) => `${post.type} ${post.id}`}
        renderItem={(item) => (
          <ReportedPostCard
            item={item}
            isDismissing={dismissal.isPending && dismissal.variables.id === item.post.id}
            onDismiss={() => dismissReports(item.post)}
            onHide={() => setItemToHide(item)}
          />
        )}
        empty={
          <EmptyState
            artwork="questions"
            title="No open reports"
            message="Reported reviews, questions, answers and articles appear here."
          />
        }
      />
      {itemToHide && (
        <HideSheet
          item={itemToHide}
          onUndo={() => restorePost(itemToHide.post)}
          onClose={() => setItemToHide(null)}
        />
      )}
    </>
  );
}
