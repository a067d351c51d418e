import { type QueryKey, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';
import { useAccount } from '@/core/session';

import { PET_AND_REMINDER_KEYS } from './pets';
import { BOOKING_DEPENDENT_KEYS, queryKeys } from './query-keys';
import { requireStoredFields } from './require-stored-fields';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type VisitSummary = Schemas['VisitSummary'];
export type SummaryVaccination = Schemas['SummaryVaccination'];
export type SummaryPrescription = Schemas['SummaryPrescription'];

export interface BookingCompletion {
  summary: Schemas['CreateVisitSummaryRequest'] | null;
}

/** The data is null when the booking has no summary. */
export function useVisitSummary(bookingId: string): UseQueryResult<VisitSummary | null> {
  const api = useApi();
  const { role } = useAccount();
  const params = { path: { id: bookingId } };
  return useQuery({
    queryKey: getSummaryKey(bookingId),
    queryFn: async () => (await readData(api.GET('/bookings/{id}/summary', { params }))).summary,
    meta: { isPersisted: role === 'owner' },
  });
}

export function useCompleteBooking(bookingId: string): ApiMutation<VisitSummary | null, BookingCompletion> {
  const api = useApi();
  const params = { path: { id: bookingId } };
  return useApiMutation({
    mutationFn: async ({ summary }) => {
      if (summary) return readData(api.POST('/bookings/{id}/summary', { params, body: summary }));
      await api.POST('/bookings/{id}/transition', { params, body: { status: 'completed' } });
      return null;
    },
    reconcileRecord: (storedSummary, { summary }) =>
      storedSummary && summary && requireStoredFields(storedSummary, summary),
    invalidatedKeys: BOOKING_DEPENDENT_KEYS,
  });
}

export function useApplyVisitSummary(bookingId: string): ApiMutation<VisitSummary> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () =>
      readData(api.POST('/bookings/{id}/summary/apply', { params: { path: { id: bookingId } } })),
    onSuccess: (summary) => queryClient.setQueryData(getSummaryKey(bookingId), summary),
    invalidatedKeys: PET_AND_REMINDER_KEYS,
  });
}

function getSummaryKey(bookingId: string): QueryKey {
  return [...queryKeys.visitSummaries, bookingId];
}
