import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeScreen } from '@/features/auth/code-screen';

export default function CodeRoute(): ReactElement {
  const { email, resendAt } = useLocalSearchParams<{ email?: string; resendAt?: string }>();
  return email && resendAt ? <CodeScreen email={email} resendAt={resendAt} /> : <Redirect href="/welcome" />;
}
