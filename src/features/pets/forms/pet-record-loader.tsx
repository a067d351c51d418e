import type { ReactElement } from 'react';

import { ScreenLoader } from '@/core/components';
import { type PetRecord, usePetRecord } from '@/core/queries/pets';
import { FormSkeleton, StackHeader } from '@/ui';

interface PetRecordLoaderProps {
  petId: string;
  title: string;
  children: (record: PetRecord) => ReactElement;
}

/** Renders a form screen once the record that supplies its default values is available. */
export function PetRecordLoader({ petId, title, children }: PetRecordLoaderProps): ReactElement {
  const query = usePetRecord(petId);
  const header = <StackHeader title={title} variant="close" fallbackHref={`/pets/${petId}`} />;
  return (
    <ScreenLoader query={query} header={header} skeleton={<FormSkeleton />}>
      {children}
    </ScreenLoader>
  );
}
