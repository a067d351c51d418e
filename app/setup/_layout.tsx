import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { stackScreenOptions } from '@/core/navigation/group-stack';
import { useSessionStage } from '@/core/session';

/** Once a vet's account exists only the vet screen remains, so an interrupted setup resumes there. */
export default function SetupLayout(): ReactElement {
  const stage = useSessionStage();
  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Protected guard={stage === 'needsAccount'}>
        <Stack.Screen name="index" />
        <Stack.Screen name="owner" />
      </Stack.Protected>
    </Stack>
  );
}
