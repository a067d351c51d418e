import { useErrorToast } from '@/core/components';
import { type Post, useRestorePost } from '@/core/queries/moderation';
import { useToast } from '@/ui';

import { postTypeLabels } from './post-text';

interface PostRestoration {
  restorePost: (post: Post) => void;
  pendingPostId: string | undefined;
}

export function usePostRestoration(): PostRestoration {
  const mutation = useRestorePost();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();

  // A toast's Undo can outlive the caller, and `mutate` drops its callbacks on unmount.
  function restorePost(post: Post): void {
    mutation
      .mutateAsync(post)
      .then(() => showToast({ message: `${postTypeLabels[post.type]} restored` }))
      .catch(showErrorToast);
  }

  return { restorePost, pendingPostId: mutation.isPending ? mutation.variables.id : undefined };
}
