import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SubmissionScreen } from '@/features/moderation/vets/submission-screen';

export default function VetSubmissionRoute(): ReactElement {
  const { vetId } = useLocalSearchParams<{ vetId: string }>();
  return <SubmissionScreen vetId={vetId} />;
}
