import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type PetRecord, usePetRecord } from '@/core/queries/pets';
import { CardSkeleton, Screen, StackHeader } from '@/ui';

interface PetRecordLoaderProps {
  petId: string;
  title: string;
  children: (record: PetRecord) => ReactElement;
}

/** Renders a form screen once the record that supplies its default values is available. */
export function PetRecordLoader({ petId, title, children }: PetRecordLoaderProps): ReactElement {
  const query = usePetRecord(petId);
  if (query.data) return children(query.data);

  return (
    <Screen header={<StackHeader title={title} variant="close" fallbackHref={`/pets/${petId}`} />}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
