import { router } from 'expo-router';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { DeleteSheet, useErrorToast } from '@/core/components';
import { type Article, useDeleteArticle, useUpdateArticle } from '@/core/queries/articles';
import { ActionSheet, MoreButton, useSheetState, useToast } from '@/ui';

interface OwnArticleMenuProps {
  article: Article;
  variant?: 'muted' | 'plain';
  onDeleted?: () => void;
}

export function OwnArticleMenu({
  article: { id, title, status },
  variant,
  onDeleted,
}: OwnArticleMenuProps): ReactElement {
  const menu = useSheetState();
  const deleteSheet = useSheetState();
  const updateArticle = useUpdateArticle();
  const deleteArticle = useDeleteArticle(id);
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();

  // The toast can outlive this component, and `mutate` drops its callbacks on unmount.
  function republishArticle(): void {
    updateArticle.mutateAsync({ id, status: 'published' }).catch(showErrorToast);
  }

  function unpublishArticle(): void {
    updateArticle.mutate(
      { id, status: 'draft' },
      {
        onSuccess: () =>
          showToast({
            message: 'Moved to your drafts',
            action: { label: 'Undo', onPress: republishArticle },
          }),
        onError: showErrorToast,
      },
    );
  }

  const editAction = {
    label: 'Edit',
    icon: PencilSimpleIcon,
    onPress: () => router.navigate(`/articles/${id}/edit`),
  };
  const unpublishAction = { label: 'Unpublish', icon: EyeSlashIcon, onPress: unpublishArticle };
  const deleteAction = { label: 'Delete', icon: TrashIcon, onPress: deleteSheet.open, isDestructive: true };
  const actionsByStatus = {
    draft: [editAction, deleteAction],
    published: [editAction, unpublishAction, deleteAction],
    hidden: [deleteAction],
  };

  return (
    <>
      <MoreButton label={`Options for ${title}`} variant={variant} onPress={menu.open} />
      <ActionSheet {...menu.props} title="Your article" actions={actionsByStatus[status]} />
      {deleteSheet.props.isOpen && (
        <DeleteSheet
          title="Delete this article?"
          message={`“${title}” will be deleted for good.`}
          confirmLabel="Delete article"
          successMessage="Article deleted"
          mutation={deleteArticle}
          onClose={deleteSheet.close}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
