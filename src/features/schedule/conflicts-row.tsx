import { router } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format';
import { ListRow } from '@/ui';

export function ConflictsRow({ conflictCount }: { conflictCount: number }): ReactElement {
  return (
    <ListRow
      icon={WarningCircleIcon}
      iconTone="warning"
      title={`${formatCount(conflictCount, 'visit')} outside your hours`}
      subtitle="Still booked, unless you cancel"
      onPress={() => router.navigate('/conflicts')}
    />
  );
}
