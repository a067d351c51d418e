import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { useVetArticles } from '@/core/queries/articles';
import { EmptyState, StackHeader } from '@/ui';

import { ArticlesSkeleton } from './articles-skeleton';
import { DatedArticleRow } from './dated-article-row';

export function VetArticlesScreen({ vetId }: { vetId: string }): ReactElement {
  const query = useVetArticles(vetId);
  const vetName = query.data?.[0]?.vet.name;
  return (
    <PagedListScreen
      query={query}
      header={
        <StackHeader
          title={vetName ? `Articles by ${vetName}` : 'Articles'}
          fallbackHref={`/vets/${vetId}`}
        />
      }
      renderItem={(article) => <DatedArticleRow article={article} />}
      getItemKey={(article) => article.id}
      skeleton={<ArticlesSkeleton rowCount={4} />}
      empty={
        <EmptyState
          artwork="articles"
          title="No articles yet"
          message="This vet hasn't published anything."
        />
      }
    />
  );
}
