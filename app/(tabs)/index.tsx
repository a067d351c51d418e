import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function HomeRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Home" />}>
      {null}
    </Screen>
  );
}
