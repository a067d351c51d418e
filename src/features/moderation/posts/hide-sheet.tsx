import type { ReactElement } from 'react';

import { type ReportedPost, useHidePost } from '@/core/queries/moderation';
import { ReasonSheet } from '@/features/reports/reason-sheet';
import { useToast } from '@/ui';

import { postTypeLabels } from './post-text';

interface HideSheetProps {
  item: ReportedPost;
  onUndo: () => void;
  onClose: () => void;
}

export function HideSheet({ item: { post, reasonCounts }, onUndo, onClose }: HideSheetProps): ReactElement {
  const hidePost = useHidePost(post);
  const { showToast } = useToast();

  function handleSuccess(): void {
    onClose();
    showToast({ message: `${postTypeLabels[post.type]} hidden`, action: { label: 'Undo', onPress: onUndo } });
  }

  return (
    <ReasonSheet
      title={`Hide this ${post.type}?`}
      message={`The author is told the reason. You can restore the ${post.type} from History.`}
      confirmLabel={`Hide ${post.type}`}
      isDestructive
      initialReason={reasonCounts[0]?.reason}
      mutation={hidePost}
      onConfirm={(reason) => hidePost.mutate({ reason }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
