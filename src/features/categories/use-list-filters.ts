import { useState } from 'react';

import type { Category } from '@/core/queries/articles';
import { useDebouncedValue } from '@/core/time';

const MAX_SEARCH_LENGTH = 100;

interface ListFilters {
  category: Category | undefined;
  /** Trimmed and debounced; undefined while the field is blank. */
  search: string | undefined;
  setCategory: (category: Category | undefined) => void;
  searchFieldProps: { value: string; onChangeText: (text: string) => void; maxLength: number };
  clearFilters: () => void;
}

/** The state of a list's CategoryFilter and SearchField. */
export function useListFilters(): ListFilters {
  const [category, setCategory] = useState<Category>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;

  return {
    category,
    search,
    setCategory,
    searchFieldProps: { value: searchText, onChangeText: setSearchText, maxLength: MAX_SEARCH_LENGTH },
    clearFilters: () => {
      setCategory(undefined);
      setSearchText('');
    },
  };
}
