import type { ReactElement } from 'react';

import { TabNavigator } from '@/core/navigation/tab-navigator';

export default function TabsLayout(): ReactElement {
  return <TabNavigator />;
}
