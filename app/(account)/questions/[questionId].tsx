import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuestionScreen } from '@/features/consultations/detail/question-screen';

export default function QuestionRoute(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return <QuestionScreen questionId={questionId} />;
}
