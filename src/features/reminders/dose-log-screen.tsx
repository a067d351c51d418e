import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { useDoseLog } from '@/core/queries/doses';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { FocusCardSkeleton, Screen, StackHeader } from '@/ui';

import { DoseLogSections } from './dose-log-sections';

export function DoseLogScreen({ prescriptionId }: { prescriptionId: string }): ReactElement {
  const query = useDoseLog(prescriptionId);
  useMarkSubjectRead(prescriptionId);

  return (
    <Screen
      header={<StackHeader title="Dose log" fallbackHref="/" />}
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<FocusCardSkeleton />}>
        {(log) => <DoseLogSections log={log} />}
      </QueryView>
    </Screen>
  );
}
