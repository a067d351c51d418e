import type { ReactElement } from 'react';

import { ScreenLoader } from '@/core/components';
import { useBooking } from '@/core/queries/bookings';
import { FormSkeleton, StackHeader } from '@/ui';

import { CompletionForm } from './completion-form';

export function CompletionScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const header = <StackHeader title="Visit summary" variant="close" fallbackHref={`/visits/${bookingId}`} />;
  return (
    <ScreenLoader query={query} header={header} skeleton={<FormSkeleton />}>
      {(booking) => <CompletionForm booking={booking} />}
    </ScreenLoader>
  );
}
