import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { useArticles } from '@/core/queries/articles';
import { HorizontalScroll, Section } from '@/ui';

import { ArticleCard } from './lists/article-card';
import { ArticlesSkeleton } from './lists/articles-skeleton';

const VISIBLE_ARTICLE_COUNT = 5;

/** Shares its query with the Articles tab. Renders nothing while no article is published. */
export function LatestArticlesSection(): ReactElement | null {
  const query = useArticles();
  if (query.data?.length === 0) return null;

  return (
    <Section
      title="Latest articles"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all articles',
        onPress: () => router.navigate('/articles'),
      }}
    >
      <QueryView query={query} variant="compact" skeleton={<ArticlesSkeleton rowCount={1} />}>
        {(articles) => (
          <HorizontalScroll gap="md">
            {articles.slice(0, VISIBLE_ARTICLE_COUNT).map((article) => (
              <ArticleCard key={article.id} article={article} isCompact />
            ))}
          </HorizontalScroll>
        )}
      </QueryView>
    </Section>
  );
}
