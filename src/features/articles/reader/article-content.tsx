import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Category } from '@/core/queries/articles';
import { type Photo, usePhotoSource } from '@/features/photos/photo';
import { AppText, CategoryCover, Column, spacing } from '@/ui';

import { parseArticleBody } from '../article-body';
import { CategoryLabel } from '../category-label';

interface ArticleContentProps {
  category: Category;
  cover: Photo | null;
  title: string;
  byline?: ReactNode;
  body: string;
}

const TEXT_VARIANTS = { heading: 'headingLarge', subheading: 'heading', paragraph: 'reader' } as const;

/** The article as the reader and the editor's preview show it. */
export function ArticleContent({ category, cover, title, byline, body }: ArticleContentProps): ReactElement {
  return (
    <>
      {cover ? <PhotoCover category={category} photo={cover} /> : <CategoryCover category={category} />}
      <Column gap="xs">
        <CategoryLabel category={category} />
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </Column>
      {byline}
      <Column gap="sm">
        {parseArticleBody(body).map(({ type, text }, index) => (
          <AppText
            key={index}
            selectable
            variant={TEXT_VARIANTS[type]}
            role={type === 'paragraph' ? undefined : 'heading'}
            style={styles[type]}
          >
            {text}
          </AppText>
        ))}
      </Column>
    </>
  );
}

function PhotoCover({ category, photo }: { category: Category; photo: Photo }): ReactElement {
  return <CategoryCover category={category} {...usePhotoSource({ ...photo, access: 'public' }, 'full')} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
  subheading: { marginTop: spacing.xs },
  paragraph: { marginBottom: spacing.sm },
});
