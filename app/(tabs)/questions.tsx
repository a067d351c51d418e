import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/ui';

export default function QuestionsRoute(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Questions" />}>
      {null}
    </Screen>
  );
}
