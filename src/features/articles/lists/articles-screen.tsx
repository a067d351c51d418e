import { type ReactElement, useState } from 'react';

import { listOptions } from '@/core/format';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefetchOnFocus } from '@/core/queries/use-refetch-on-focus';
import { useAccount } from '@/core/session';
import { SegmentedControl } from '@/ui';

import { OwnArticlesScreen } from './own-articles-screen';
import { PublishedArticlesScreen } from './published-articles-screen';

const LIST_OPTIONS = listOptions({ own: 'My articles', published: 'All articles' });

/** The Articles tab. A vet switches between their own articles and everyone's. */
export function ArticlesScreen(): ReactElement {
  const { role } = useAccount();
  const [listName, setListName] = useState<'own' | 'published'>('own');
  useRefetchOnFocus(queryKeys.articles);
  if (role === 'owner') return <PublishedArticlesScreen />;

  const listSelector = (
    <SegmentedControl
      label="Articles to show"
      options={LIST_OPTIONS}
      value={listName}
      onChange={setListName}
    />
  );
  if (listName === 'own') return <OwnArticlesScreen listSelector={listSelector} />;
  return <PublishedArticlesScreen listSelector={listSelector} />;
}
