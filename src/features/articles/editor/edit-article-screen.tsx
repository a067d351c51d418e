import type { ReactElement } from 'react';

import { ScreenLoader } from '@/core/components';
import { useArticle } from '@/core/queries/articles';
import { FormSkeleton, StackHeader } from '@/ui';

import { ArticleEditor } from './article-editor';

export function EditArticleScreen({ articleId }: { articleId: string }): ReactElement {
  const query = useArticle(articleId);
  return (
    <ScreenLoader
      query={query}
      header={<StackHeader title="Edit article" variant="close" fallbackHref="/articles" />}
      skeleton={<FormSkeleton />}
    >
      {/* The key reloads the form when a refetch replaces a stale cached version. */}
      {(article) => <ArticleEditor key={article.updatedAt} article={article} />}
    </ScreenLoader>
  );
}
