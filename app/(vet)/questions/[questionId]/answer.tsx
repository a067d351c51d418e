import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnswerScreen } from '@/features/consultations/answer-screen';

export default function AnswerRoute(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return <AnswerScreen questionId={questionId} />;
}
