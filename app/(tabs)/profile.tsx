import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function ProfileRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Profile" />}>
      {null}
    </Screen>
  );
}
