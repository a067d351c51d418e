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

  function restorePost(post: Post): void {
    mutation.mutate(post, {
      onSuccess: () => showToast({ message: `${postTypeLabels[post.type]} restored` }),
      onError: showErrorToast,
    });
  }

  return { restorePost, pendingPostId: mutation.isPending ? mutation.variables.id : undefined };
}
