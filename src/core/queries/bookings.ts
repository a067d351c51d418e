import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { BOOKING_DEPENDENT_KEYS, queryKeys } from './query-keys';
import { requireStoredFields } from './require-stored-fields';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Booking = Schemas['Booking'];
export type BookingVet = NonNullable<Booking['vet']>;
export type BookingPeriod = 'upcoming' | 'past';
type BookingPage = Schemas['BookingPage'];
type TransitionVariables = Schemas['TransitionBookingRequest'] & { id: string };

const LISTS_KEY = [...queryKeys.bookings, 'list'];

/** Expiry and permissions change with the server's clock, without an event. */
const REFETCH_INTERVAL_MS = 60_000;

export function useBooking(id: string): UseQueryResult<Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getBookingKey(id),
    queryFn: () => readData(api.GET('/bookings/{id}', { params: { path: { id } } })),
    initialData: () => findListedBooking(queryClient, id)?.booking,
    initialDataUpdatedAt: () => findListedBooking(queryClient, id)?.updatedAt,
    refetchOnMount: 'always',
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useUpcomingBookings(): PagedQuery<Booking> {
  return useBookings('upcoming');
}

export function usePastBookings(): PagedQuery<Booking> {
  return useBookings('past');
}

export function useBookingRequests(): PagedQuery<Booking> {
  const api = useApi();
  return useBookingPages('requests', (cursor) =>
    readData(api.GET('/bookings/requests', { params: { query: { cursor } } })),
  );
}

export function useUnclosedBookings(): PagedQuery<Booking> {
  const api = useApi();
  return useBookingPages('unclosed', (cursor) =>
    readData(api.GET('/bookings/unclosed', { params: { query: { cursor } } })),
  );
}

export function useUnreviewedBookings(): PagedQuery<Booking> {
  const api = useApi();
  return useBookingPages('unreviewed', () => readData(api.GET('/bookings/unreviewed')));
}

/** `date` is in the clinic's zone. */
export function useAgenda(date: string): PagedQuery<Booking> {
  const api = useApi();
  return useBookingPages(`agenda ${date}`, () =>
    readData(api.GET('/bookings/agenda', { params: { query: { date } } })),
  );
}

export function useCreateBooking(): ApiMutation<Booking, Schemas['CreateBookingRequest']> {
  const api = useApi();
  return useBookingMutation(
    (body, id) => readData(api.POST('/bookings', { body: { ...body, id } })),
    async (booking, { petId, reason, startsAt }) => {
      requireStoredFields(booking, { petId, reason });
      return booking.startsAt === startsAt ? booking : rescheduleBooking(api, booking.id, startsAt);
    },
  );
}

export function useTransitionBooking(): ApiMutation<Booking, TransitionVariables> {
  const api = useApi();
  return useBookingMutation(({ id, ...body }) =>
    readData(api.POST('/bookings/{id}/transition', { params: { path: { id } }, body })),
  );
}

/** Takes the new `startsAt`, and resolves with the booking that replaces `id`. */
export function useRescheduleBooking(id: string): ApiMutation<Booking, string> {
  const api = useApi();
  return useBookingMutation((startsAt) => rescheduleBooking(api, id, startsAt));
}

function rescheduleBooking(api: ApiClient, id: string, startsAt: string): Promise<Booking> {
  return readData(api.POST('/bookings/{id}/reschedule', { params: { path: { id } }, body: { startsAt } }));
}

function useBookings(period: BookingPeriod): PagedQuery<Booking> {
  const api = useApi();
  return useBookingPages(period, (cursor) =>
    readData(api.GET('/bookings', { params: { query: { period, cursor } } })),
  );
}

function useBookingPages(
  listName: string,
  fetchPage: (cursor: string | undefined) => Promise<BookingPage>,
): PagedQuery<Booking> {
  return usePagedQuery({ queryKey: [...LISTS_KEY, listName], fetchPage, meta: { isPersisted: true } });
}

function useBookingMutation<Variables>(
  mutationFn: (variables: Variables, clientId: string) => Promise<Booking>,
  reconcileRecord?: (booking: Booking, variables: Variables) => Promise<Booking>,
): ApiMutation<Booking, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    reconcileRecord,
    onSuccess: (booking) => queryClient.setQueryData(getBookingKey(booking.id), booking),
    invalidatedKeys: BOOKING_DEPENDENT_KEYS,
  });
}

function getBookingKey(id: string): QueryKey {
  return [...queryKeys.bookings, 'detail', id];
}

/** A list item is the whole booking, so its screen opens at once, and offline too. */
function findListedBooking(
  queryClient: QueryClient,
  id: string,
): { booking: Booking; updatedAt?: number } | undefined {
  for (const [listKey, list] of queryClient.getQueriesData<InfiniteData<BookingPage>>({
    queryKey: LISTS_KEY,
  })) {
    const booking = list?.pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (booking) return { booking, updatedAt: queryClient.getQueryState(listKey)?.dataUpdatedAt };
  }
  return undefined;
}
