import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function ConsultRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Consult" />}>
      {null}
    </Screen>
  );
}
