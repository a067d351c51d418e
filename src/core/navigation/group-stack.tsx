import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { colors } from '@/ui';

/** Screens draw their own headers. */
export const stackScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};

/**
 * The layout of a route group. It makes the group one screen of RootNavigator, which guards it as a whole.
 * A `router.replace` into another group therefore replaces this whole stack, not only its top screen.
 */
export function GroupStack(): ReactElement {
  return <Stack screenOptions={stackScreenOptions} />;
}
