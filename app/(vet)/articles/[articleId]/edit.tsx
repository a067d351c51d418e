import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditArticleScreen } from '@/features/articles/editor/edit-article-screen';

export default function EditArticleRoute(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <EditArticleScreen articleId={articleId} />;
}
