import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AdaptersContext, type Adapters } from './device/adapters';

const routeContext = require.context('../../app');

export function registerApp(adapters: Adapters): void {
  function App(): ReactElement {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} />
      </AdaptersContext>
    );
  }

  registerRootComponent(App);
}
