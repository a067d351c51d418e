import { type Article, useCreateArticle, useUpdateArticle } from '@/core/queries/articles';
import type { ApiMutation } from '@/core/queries/use-api-mutation';
import { type UploadProgress, usePhotoMutation } from '@/features/photos/use-photo-mutation';

import type { ArticleFormValues, EditableStatus } from './article-form';

type SaveVariables = ArticleFormValues & { status: EditableStatus; draftId: string | undefined };

/** Uploads a new cover, then updates the article `articleId` or, without it, creates one with `draftId`. */
export function useSaveArticle(
  articleId: string | undefined,
): ApiMutation<Article, SaveVariables> & { uploadProgress: UploadProgress } {
  const createArticle = useCreateArticle();
  const updateArticle = useUpdateArticle();

  return usePhotoMutation(async ({ cover, draftId, ...values }: SaveVariables, uploadPhoto) => {
    const fields = { ...values, coverPath: cover && (await uploadPhoto(cover, 'cover')) };
    return articleId
      ? updateArticle.mutateAsync({ ...fields, id: articleId })
      : createArticle.mutateAsync({ ...fields, id: draftId });
  });
}
