import type { ReactElement, ReactNode } from 'react';

import { PagedListScreen } from '@/core/components';
import { queryKeys } from '@/core/queries/query-keys';
import { type QuestionListName, useQuestions } from '@/core/queries/questions';
import { useRefetchOnFocus } from '@/core/queries/use-refetch-on-focus';
import { useNow } from '@/core/time';
import { CategoryFilter } from '@/features/categories/category-filter';
import { useListFilters } from '@/features/categories/use-list-filters';
import { EmptyState, type Option, SearchField, SegmentedControl } from '@/ui';

import { QuestionCard } from './question-card';

interface QuestionListScreenProps {
  header: ReactNode;
  notice?: ReactNode;
  listOptions: Option<QuestionListName>[];
  listName: QuestionListName;
  onListChange: (listName: QuestionListName) => void;
  /** Shown when the list is empty without a filter. */
  empty: ReactNode;
}

export function QuestionListScreen({
  header,
  notice,
  listOptions,
  listName,
  onListChange,
  empty,
}: QuestionListScreenProps): ReactElement {
  const filters = useListFilters();
  const hasSearchField = listName === 'answered';
  const hasCategoryFilter = listName !== 'own';
  const search = hasSearchField ? filters.search : undefined;
  const category = hasCategoryFilter ? filters.category : undefined;
  const query = useQuestions(listName, { category, search });
  const now = useNow();
  useRefetchOnFocus(queryKeys.questions);

  const noMatchesState = (
    <EmptyState
      artwork="questions"
      title="No questions found"
      message={search ? 'Try fewer or different words.' : 'There are none in this category right now.'}
      action={{ label: 'Show all questions', onPress: filters.clearFilters }}
    />
  );

  return (
    <PagedListScreen
      isTab
      query={query}
      header={header}
      listHeader={
        <>
          {notice}
          <SegmentedControl
            label="Questions to show"
            options={listOptions}
            value={listName}
            onChange={onListChange}
          />
          {hasSearchField && <SearchField placeholder="Search answers" {...filters.searchFieldProps} />}
          {hasCategoryFilter && <CategoryFilter category={category} onChange={filters.setCategory} />}
        </>
      }
      renderItem={(question) => (
        <QuestionCard question={question} now={now} hasStatusBadge={listName === 'own'} />
      )}
      getItemKey={(question) => question.id}
      empty={search || category ? noMatchesState : empty}
    />
  );
}
