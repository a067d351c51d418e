import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { type DoseLog, useDoseLog } from '@/core/queries/doses';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { FocusCardSkeleton, IconButton, Screen, StackHeader } from '@/ui';

import { DoseLogSections } from './dose-log-sections';

export function DoseLogScreen({ prescriptionId }: { prescriptionId: string }): ReactElement {
  const query = useDoseLog(prescriptionId);
  useMarkSubjectRead(prescriptionId);

  return (
    <Screen
      header={
        <StackHeader
          title="Dose log"
          fallbackHref="/"
          actions={query.data && <EditPrescriptionButton log={query.data} />}
        />
      }
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<FocusCardSkeleton />}>
        {(log) => <DoseLogSections log={log} />}
      </QueryView>
    </Screen>
  );
}

function EditPrescriptionButton({ log }: { log: DoseLog }): ReactElement {
  return (
    <IconButton
      icon={PencilSimpleIcon}
      label="Edit prescription"
      onPress={() => router.navigate(`/pets/${log.petId}/prescriptions/${log.prescriptionId}`)}
    />
  );
}
