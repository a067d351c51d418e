import type { ReactElement } from 'react';

import { ScreenLoader } from '@/core/components';
import { useSlots, type VetSlots } from '@/core/queries/slots';
import { useVet, type Vet } from '@/core/queries/vets';
import { VetUnavailableState } from '@/features/vets/vet-unavailable-state';

import { SlotFormSkeleton } from './slot-form-skeleton';

export interface SlotFormProps {
  header: ReactElement;
  vet: Vet;
  slots: VetSlots;
}

interface SlotsLoaderProps {
  vetId: string;
  header: ReactElement;
  children: (props: SlotFormProps) => ReactElement;
}

/** Renders a loading or error screen until both the vet and the slots are available. */
export function SlotsLoader({ vetId, header, children }: SlotsLoaderProps): ReactElement {
  const vetQuery = useVet(vetId);
  const slotsQuery = useSlots(vetId);
  const query = {
    data: vetQuery.data && slotsQuery.data && { header, vet: vetQuery.data, slots: slotsQuery.data },
    dataUpdatedAt: slotsQuery.dataUpdatedAt,
    error: slotsQuery.error ?? vetQuery.error,
    refetch: () => Promise.all([vetQuery.refetch(), slotsQuery.refetch()]),
  };
  return (
    <ScreenLoader
      query={query}
      header={header}
      skeleton={<SlotFormSkeleton />}
      unavailableState={<VetUnavailableState />}
    >
      {children}
    </ScreenLoader>
  );
}
