import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type ReportReason = Schemas['ReportReason'];
export type PostTarget = Omit<Schemas['CreateReportRequest'], 'reason'>;

export function useCreateReport(): ApiMutation<Schemas['Report'], Schemas['CreateReportRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) => readData(api.POST('/reports', { body })),
    invalidatedKeys: [queryKeys.moderation],
  });
}
