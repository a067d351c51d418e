import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Article } from '@/core/queries/articles';
import { useImageSource } from '@/core/queries/images';
import { AppText, CategoryCover, Column, PressableScale, spacing } from '@/ui';

import { CategoryLabel } from '../category-label';
import { AuthorLink } from './author-link';

interface ArticleCardProps {
  article: Article;
  /** Gives the card a fixed width and a two-line title, for a horizontal list. */
  isCompact?: boolean;
}

export function ArticleCard({ article, isCompact = false }: ArticleCardProps): ReactElement {
  const coverSource = useImageSource(article.coverPath, isCompact ? 'thumbnail' : 'full', 'public');
  return (
    <Column gap="xs" style={isCompact ? styles.compact : styles.fullWidth}>
      <PressableScale
        label={article.title}
        onPress={() => router.navigate(`/articles/${article.id}`)}
        style={styles.content}
      >
        <CategoryCover category={article.category} {...coverSource} />
        <Column gap="xxs">
          <CategoryLabel category={article.category} />
          <AppText variant={isCompact ? 'subheading' : 'heading'} numberOfLines={isCompact ? 2 : undefined}>
            {article.title}
          </AppText>
        </Column>
      </PressableScale>
      <AuthorLink article={article} hasAvatar />
    </Column>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginBottom: spacing.sm },
  compact: { width: 220 },
  content: { gap: spacing.sm },
});
