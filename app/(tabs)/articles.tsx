import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function ArticlesRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Articles" />}>
      {null}
    </Screen>
  );
}
