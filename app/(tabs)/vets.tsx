import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function VetsRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Vets" />}>
      {null}
    </Screen>
  );
}
