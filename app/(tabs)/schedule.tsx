import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function ScheduleRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Schedule" />}>
      {null}
    </Screen>
  );
}
