import type { ReactElement } from 'react';

import { StackHeader } from '@/ui';

import { type BookingDefaults, BookingForm } from './booking-form';
import { SlotsLoader } from './slots-loader';

export function BookScreen({ vetId, defaults }: { vetId: string; defaults: BookingDefaults }): ReactElement {
  return (
    <SlotsLoader vetId={vetId} header={<StackHeader title="Book a visit" fallbackHref="/vets" />}>
      {(formProps) => <BookingForm {...formProps} defaults={defaults} />}
    </SlotsLoader>
  );
}
