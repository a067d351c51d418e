import type { Booking } from '@/core/queries/bookings';
import type { SharedPetRecord } from '@/core/queries/record-access';
import type { VisitSummary } from '@/core/queries/visit-summaries';

import { createInMemoryApi } from '../in-memory-api';
import { buildVetAccount } from '../in-memory-api/routes/accounts';
import { buildBooking, buildPermissions } from '../in-memory-api/routes/bookings';
import { buildSharedRecord } from '../in-memory-api/routes/record-access';
import { buildVisitSummary } from '../in-memory-api/routes/visit-summaries';
import { renderApp } from './render-app';

interface VetBookingRouteOptions {
  booking?: Partial<Booking>;
  record?: Partial<SharedPetRecord>;
  summary?: Partial<VisitSummary>;
}

/** Opens `/visits/{id}` plus `pathSuffix` for a vet, at the end of an accepted booking on 13 January 2027. */
export function renderVetBookingRoute(pathSuffix: string, options: VetBookingRouteOptions = {}) {
  const api = createInMemoryApi();
  const record = buildSharedRecord(options.record);
  const booking = buildBooking({
    petId: record.pet.id,
    status: 'accepted',
    recordAccessEndsAt: '2027-01-20T11:00:00.000Z',
    permissions: buildPermissions({ canClose: true }),
    ...options.booking,
  });

  api.bookings.push(booking);
  api.recordAccess.sharedRecords.push(record);
  if (options.summary)
    api.visitSummaries.push(buildVisitSummary({ ...options.summary, bookingId: booking.id }));

  const url = `/visits/${booking.id}${pathSuffix}`;
  return renderApp({ url, api, account: buildVetAccount(), now: '2027-01-13T11:00:00Z' });
}
