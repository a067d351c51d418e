import { useErrorToast } from '@/core/components';
import { type Block, useCreateBlock, useDeleteBlock } from '@/core/queries/blocks';
import type { PostTarget } from '@/core/queries/reports';
import { useToast } from '@/ui';

/** Returns a function that blocks a post's author and offers Undo. */
export function useBlockAuthor(onBlocked?: () => void): (target: PostTarget) => void {
  const createBlock = useCreateBlock();
  const deleteBlock = useDeleteBlock();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();

  function handleSuccess(block: Block): void {
    // By the time of Undo the post has unmounted, which drops the callbacks of `mutate` but not a promise.
    const undoBlock = (): void => void deleteBlock.mutateAsync(block.id).catch(showErrorToast);
    showToast({
      message: `${block.name} blocked. You won't see their posts.`,
      action: { label: 'Undo', onPress: undoBlock },
    });
    onBlocked?.();
  }

  return (target) => createBlock.mutate(target, { onSuccess: handleSuccess, onError: showErrorToast });
}
