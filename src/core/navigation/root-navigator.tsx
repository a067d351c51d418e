import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useOptionalAccount, useSessionStage } from '@/core/session';
import { useToast } from '@/ui';

import { AccountLoadingScreen } from './account-loading-screen';
import { stackScreenOptions } from './group-stack';

/** When a guard closes, the router opens the first group that is still available, so the order matters. */
export function RootNavigator(): ReactElement | null {
  const stage = useSessionStage();
  const account = useOptionalAccount();
  const { hideToast } = useToast();

  useEffect(() => {
    if (stage !== 'restoring') SplashScreen.hide();
  }, [stage]);

  // A toast outlives its screen, and its text or its Undo belongs to the session that ended.
  useEffect(() => {
    if (stage === 'signedOut') hideToast();
  }, [hideToast, stage]);

  if (stage === 'restoring') return null;
  if (stage === 'loadingAccount') return <AccountLoadingScreen />;

  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(account)" />
        <Stack.Protected guard={account?.role === 'owner'}>
          <Stack.Screen name="(owner)" />
        </Stack.Protected>
        <Stack.Protected guard={account?.role === 'vet'}>
          <Stack.Screen name="(vet)" />
        </Stack.Protected>
        <Stack.Protected guard={account?.isModerator === true}>
          <Stack.Screen name="(moderator)" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={stage === 'needsAccount' || stage === 'needsVetProfile'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
      <Stack.Screen name="(public)" />
    </Stack>
  );
}
