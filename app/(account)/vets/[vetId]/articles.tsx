import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VetArticlesScreen } from '@/features/articles/lists/vet-articles-screen';

export default function VetArticlesRoute(): ReactElement {
  const { vetId } = useLocalSearchParams<{ vetId: string }>();
  return <VetArticlesScreen vetId={vetId} />;
}
