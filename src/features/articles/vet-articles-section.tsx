import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useVetArticles } from '@/core/queries/articles';
import { Section } from '@/ui';

import { DatedArticleRow } from './lists/dated-article-row';

const VISIBLE_ARTICLE_COUNT = 2;

/** Most vets have no articles, so the section appears only once there are some to show. */
export function VetArticlesSection({ vetId }: { vetId: string }): ReactElement | null {
  const { data: articles = [] } = useVetArticles(vetId);
  if (articles.length === 0) return null;

  const listAction = {
    label: 'See all',
    accessibilityLabel: 'See all articles',
    onPress: () => router.navigate(`/vets/${vetId}/articles`),
  };
  return (
    <Section title="Articles" action={articles.length > VISIBLE_ARTICLE_COUNT ? listAction : undefined}>
      {articles.slice(0, VISIBLE_ARTICLE_COUNT).map((article) => (
        <DatedArticleRow key={article.id} article={article} />
      ))}
    </Section>
  );
}
