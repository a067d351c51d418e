import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function ModerationRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Moderation" />}>
      {null}
    </Screen>
  );
}
