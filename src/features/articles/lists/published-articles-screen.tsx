import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, type ReactNode, useState } from 'react';

import { PagedListScreen } from '@/core/components';
import { useArticles } from '@/core/queries/articles';
import { CategoryFilter } from '@/features/categories/category-filter';
import { useListFilters } from '@/features/categories/use-list-filters';
import { Column, EmptyState, IconButton, SearchField, TabHeader } from '@/ui';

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
      isTab
      query={query}
      header={
        <Column gap="md">
          <TabHeader title="Articles" subtitle="Written by vets" actions={searchButton} />
          {isSearchOpen && <SearchField placeholder="Search articles" autoFocus {...searchFieldProps} />}
        </Column>
      }
      listHeader={
        <>
          {listSelector}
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
          <EmptyState
            artwork="articles"
            title="No articles found"
            message={search ? 'Try fewer or different words.' : 'No vet has written in this category yet.'}
            action={{ label: 'Show all articles', onPress: clearFilters }}
          />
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
