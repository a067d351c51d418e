import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, type ReactNode, useState } from 'react';

import { PagedListScreen } from '@/core/components';
import { useArticles } from '@/core/queries/articles';
import { useIsOnline } from '@/core/queries/use-is-online';
import { CategoryFilter } from '@/features/categories/category-filter';
import { useListFilters } from '@/features/categories/use-list-filters';
import { EmptyState, IconButton, SearchField, TabHeader } from '@/ui';

import { ArticleCard } from './article-card';
import { ArticleRow } from './article-row';
import { ArticlesSkeleton } from './articles-skeleton';

export function PublishedArticlesScreen({ listSelector }: { listSelector?: ReactNode }): ReactElement {
  const { category, search, setCategory, searchFieldProps, clearFilters } = useListFilters();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const query = useArticles({ category, search });

  function toggleSearch(): void {
    searchFieldProps.onChangeText('');
    setIsSearchOpen(!isSearchOpen);
  }

  const searchButton = isSearchOpen ? (
    <IconButton icon={XIcon} label="Close search" onPress={toggleSearch} />
  ) : (
    <IconButton icon={MagnifyingGlassIcon} label="Search" onPress={toggleSearch} />
  );

  return (
    <PagedListScreen
      // A new key scrolls the list to its top, where the search field is.
      key={String(isSearchOpen)}
      isTab
      query={query}
      header={<TabHeader title="Articles" subtitle="Written by vets" actions={searchButton} />}
      listHeader={
        <>
          {listSelector}
          {isSearchOpen && <SearchField placeholder="Search articles" autoFocus {...searchFieldProps} />}
          <CategoryFilter category={category} onChange={setCategory} />
        </>
      }
      renderItem={(article, index) =>
        index === 0 && !isSearchOpen ? <ArticleCard article={article} /> : <ArticleRow article={article} />
      }
      getItemKey={(article) => article.id}
      skeleton={<ArticlesSkeleton rowCount={3} hasLeadArticle={!isSearchOpen} />}
      empty={
        category || search ? (
          <NoMatchesState hasSearch={search !== undefined} onClearFilters={clearFilters} />
        ) : (
          <EmptyState
            artwork="articles"
            title="No articles yet"
            message="Advice from verified vets will appear here."
          />
        )
      }
    />
  );
}

interface NoMatchesStateProps {
  hasSearch: boolean;
  onClearFilters: () => void;
}

function NoMatchesState({ hasSearch, onClearFilters }: NoMatchesStateProps): ReactElement {
  const isOnline = useIsOnline();
  const onlineMessage = hasSearch
    ? 'Try fewer or different words.'
    : 'No vet has written in this category yet.';
  return (
    <EmptyState
      artwork="articles"
      title="No articles found"
      message={isOnline ? onlineMessage : "None on this phone match. There may be more once you're online."}
      action={{ label: 'Show all articles', onPress: onClearFilters }}
    />
  );
}
