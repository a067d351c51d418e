import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { requireStoredFields } from './require-stored-fields';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Review = Schemas['Review'];
export type ReviewSummary = Schemas['ReviewSummary'];

export function useReviewSummary(vetId: string): UseQueryResult<ReviewSummary> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.reviews, 'summary', vetId],
    queryFn: () => readData(api.GET('/vets/{id}/review-summary', { params: { path: { id: vetId } } })),
  });
}

export function useReviews(vetId: string): PagedQuery<Review> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.reviews, 'list', vetId],
    fetchPage: (cursor) =>
      readData(api.GET('/vets/{id}/reviews', { params: { path: { id: vetId }, query: { cursor } } })),
  });
}

export function useCreateReview(bookingId: string): ApiMutation<Review, Schemas['CreateReviewRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body, id) =>
      readData(
        api.POST('/bookings/{id}/review', { params: { path: { id: bookingId } }, body: { ...body, id } }),
      ),
    reconcileRecord: requireStoredFields,
    invalidatedKeys: [queryKeys.reviews, queryKeys.bookings, queryKeys.vets],
  });
}
