import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArticleScreen } from '@/features/articles/reader/article-screen';

export default function ArticleRoute(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <ArticleScreen articleId={articleId} />;
}
