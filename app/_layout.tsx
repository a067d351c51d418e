import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { CoreProvider } from '@/core/core-provider';
import { useAdapters } from '@/core/device/adapters';
import { RootNavigator } from '@/core/navigation/root-navigator';
import { fontAssets, UiProvider } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/core/navigation/crash-screen';

// Puts the tabs under a screen that a link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

// RootNavigator hides the splash screen once the session is restored.
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const { sheetTextInput } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <CoreProvider>
      <UiProvider sheetTextInput={sheetTextInput}>
        <StatusBar style="dark" />
        {(areFontsLoaded || fontError !== null) && <RootNavigator />}
      </UiProvider>
    </CoreProvider>
  );
}
