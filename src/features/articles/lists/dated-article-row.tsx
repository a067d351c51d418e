import type { ReactElement } from 'react';

import type { Article } from '@/core/queries/articles';
import { AppText } from '@/ui';

import { formatArticleDetails } from '../article-details';
import { ArticleRow } from './article-row';

/** For a list of one vet's articles, where the date is more useful than the author. */
export function DatedArticleRow({ article }: { article: Article }): ReactElement {
  return (
    <ArticleRow
      article={article}
      footer={
        <AppText variant="caption" color="textMuted">
          {formatArticleDetails(article)}
        </AppText>
      }
    />
  );
}
