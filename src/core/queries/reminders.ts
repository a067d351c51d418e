import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type Reminder = Schemas['Reminder'];
export type ReminderRepeat = Schemas['ReminderRepeat'];

type Occurrence = Pick<Reminder, 'id' | 'occurrenceAt'>;

const LIST_KEY = [...queryKeys.reminders, 'list'];

// A pet's record shows whether each vaccination has a reminder.
const INVALIDATED_KEYS = [queryKeys.reminders, queryKeys.notifications, queryKeys.pets];

/** Every active reminder and the latest inactive ones, sorted by `occurrenceAt`. */
export function useReminders(): UseQueryResult<Reminder[]> {
  const api = useApi();
  return useQuery({
    queryKey: LIST_KEY,
    meta: { isPersisted: true },
    queryFn: async () => (await readData(api.GET('/reminders'))).items,
  });
}

export function useCreateReminder(): ApiMutation<Reminder, Schemas['CreateReminderRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body, clientId) => readData(api.POST('/reminders', { body: { ...body, id: clientId } })),
    reconcileRecord: ({ id }, body) =>
      readData(api.PATCH('/reminders/{id}', { params: { path: { id } }, body })),
    invalidatedKeys: [queryKeys.reminders],
  });
}

export function useUpdateReminder(id: string): ApiMutation<Reminder, Schemas['UpdateReminderRequest']> {
  const api = useApi();
  return useReminderMutation((body) =>
    readData(api.PATCH('/reminders/{id}', { params: { path: { id } }, body })),
  );
}

export function useCompleteOccurrence(): ApiMutation<Reminder, Occurrence> {
  const api = useApi();
  return useReminderMutation(({ id, occurrenceAt }) =>
    readData(api.POST('/reminders/{id}/complete', { params: { path: { id } }, body: { occurrenceAt } })),
  );
}

export function useReopenOccurrence(): ApiMutation<Reminder, Occurrence> {
  const api = useApi();
  return useReminderMutation(({ id, occurrenceAt }) =>
    readData(api.POST('/reminders/{id}/reopen', { params: { path: { id } }, body: { occurrenceAt } })),
  );
}

export function useDeleteReminder(id: string): ApiMutation<unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.DELETE('/reminders/{id}', { params: { path: { id } } }),
    invalidatedKeys: INVALIDATED_KEYS,
  });
}

/** The zones of the reminders and medication courses that have yet to fire. */
export function useReminderTimeZones(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.reminders, 'timeZones'],
    queryFn: async () => (await readData(api.GET('/reminders/time-zones'))).timeZones,
  });
}

export function useChangeReminderTimeZone(): ApiMutation<unknown, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (timeZone) => api.PUT('/reminders/time-zones', { body: { timeZone } }),
    invalidatedKeys: [queryKeys.reminders],
  });
}

/** Puts the returned reminder in the list at once, ahead of the refetch. */
function useReminderMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Reminder>,
): ApiMutation<Reminder, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidatedKeys: INVALIDATED_KEYS,
    onSuccess: (savedReminder) =>
      queryClient.setQueryData<Reminder[]>(LIST_KEY, (reminders) =>
        reminders?.map((reminder) => (reminder.id === savedReminder.id ? savedReminder : reminder)),
      ),
  });
}
