import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { Article } from '@/core/queries/articles';
import { useImageSource } from '@/core/queries/images';
import { AppText, CategoryCover, Column, PressableScale, Row } from '@/ui';

import { CategoryLabel } from '../category-label';
import { AuthorLink } from './author-link';

interface ArticleRowProps {
  article: Article;
  /** Replaces the author link under the title. */
  footer?: ReactNode;
}

export function ArticleRow({ article, footer }: ArticleRowProps): ReactElement {
  const coverSource = useImageSource(article.coverPath, 'thumbnail', 'public');

  function openArticle(): void {
    router.navigate(article.status === 'draft' ? `/articles/${article.id}/edit` : `/articles/${article.id}`);
  }

  return (
    <Row gap="md">
      {/* Screen readers skip the cover, because the title has the same action. */}
      <PressableScale aria-hidden tabIndex={-1} label={null} onPress={openArticle}>
        <CategoryCover category={article.category} variant="thumbnail" {...coverSource} />
      </PressableScale>
      <Column flex={1}>
        <PressableScale label={article.title} onPress={openArticle}>
          <CategoryLabel category={article.category} />
          <AppText variant="subheading" numberOfLines={2}>
            {article.title}
          </AppText>
        </PressableScale>
        {footer ?? <AuthorLink article={article} />}
      </Column>
    </Row>
  );
}
