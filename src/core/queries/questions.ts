import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { requireStoredFields } from './require-stored-fields';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Question = Schemas['Question'];
export type QuestionSummary = Schemas['QuestionSummary'];
export type Answer = Schemas['Answer'];

/** `own` lists the questions that an owner asked, or that a vet answered. */
const PATHS_BY_LIST_NAME = { answered: '/questions', open: '/questions/open', own: '/me/questions' } as const;
export type QuestionListName = keyof typeof PATHS_BY_LIST_NAME;

interface QuestionFilters {
  category?: Schemas['Category'];
  /** Only the `answered` list supports it. */
  search?: string;
}

export function useQuestions(
  listName: QuestionListName,
  filters: QuestionFilters,
): PagedQuery<QuestionSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.questions, 'list', listName, filters],
    fetchPage: (cursor) =>
      readData(api.GET(PATHS_BY_LIST_NAME[listName], { params: { query: { ...filters, cursor } } })),
    meta: { isPersisted: listName === 'own' },
    placeholderData: filters.search ? keepPreviousData : undefined,
  });
}

export function useQuestion(id: string): UseQueryResult<Question> {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => readData(api.GET('/questions/{id}', { params: { path: { id } } })),
    meta: { isPersisted: true },
  });
}

/** Throws EarlierVersionStoredError if the request's `id` belongs to a question with other content. */
export function useCreateQuestion(): ApiMutation<Question, Schemas['CreateQuestionRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: async (body) => {
      const { photoPaths = [], ...fields } = body;
      const question = await readData(api.POST('/questions', { body }));
      // A restored draft uploads its photos again, under new paths, so only their count is comparable.
      requireStoredFields(
        { ...question, photoCount: question.photoPaths.length },
        { ...fields, photoCount: photoPaths.length },
      );
      return question;
    },
    invalidatedKeys: [queryKeys.questions],
  });
}

export function useCloseQuestion(id: string): ApiMutation<Question> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => readData(api.POST('/questions/{id}/close', { params: { path: { id } } })),
    invalidatedKeys: [queryKeys.questions],
  });
}

/** A null answer id removes the mark. */
export function useSetHelpfulAnswer(id: string): ApiMutation<Question, string | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (answerId) =>
      readData(api.PUT('/questions/{id}/helpful-answer', { params: { path: { id } }, body: { answerId } })),
    onSuccess: (question) => queryClient.setQueryData(getDetailKey(id), question),
    invalidatedKeys: [queryKeys.questions],
  });
}

/** Throws EarlierVersionStoredError if the request's `id` belongs to an answer with another text. */
export function useCreateAnswer(id: string): ApiMutation<Answer, Schemas['CreateAnswerRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: async (body) => {
      const answer = await readData(api.POST('/questions/{id}/answers', { params: { path: { id } }, body }));
      return requireStoredFields(answer, body);
    },
    invalidatedKeys: [queryKeys.questions],
  });
}

function getDetailKey(id: string): string[] {
  return [...queryKeys.questions, 'detail', id];
}
