import { type ReactElement, useState } from 'react';

import { useAccount } from '@/core/session';
import { SegmentedControl } from '@/ui';

import { OwnArticlesScreen } from './own-articles-screen';
import { PublishedArticlesScreen } from './published-articles-screen';

const LIST_OPTIONS = [
  { value: 'own', label: 'My articles' },
  { value: 'published', label: 'All articles' },
] as const;

/** The Articles tab. A vet switches between their own articles and everyone's. */
export function ArticlesScreen(): ReactElement {
  const { role } = useAccount();
  const [listName, setListName] = useState<'own' | 'published'>('own');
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
