import { type ReactElement, useState } from 'react';

import { listOptions } from '@/core/format';
import type { QuestionListName } from '@/core/queries/questions';
import { EmptyState, TabHeader } from '@/ui';

import { UnverifiedVetBanner } from '../unverified-vet-banner';
import { QuestionListScreen } from './question-list-screen';

const LIST_OPTIONS = listOptions({ open: 'Open', answered: 'Answered', own: 'Mine' });

const EMPTY_TEXTS = {
  open: { title: 'All caught up', message: 'No owner is waiting for an answer right now.' },
  answered: { title: 'No answers yet', message: 'Answered questions appear here, so you can add your view.' },
  own: {
    title: 'Help your first owner',
    message: 'Each answer links to your profile, where owners can book you.',
  },
};

/** The vet's Questions tab. */
export function VetQuestionsScreen(): ReactElement {
  const [listName, setListName] = useState<QuestionListName>('open');
  const openListAction = { label: 'See open questions', onPress: () => setListName('open') };
  return (
    <QuestionListScreen
      header={<TabHeader title="Questions" subtitle="From pet owners everywhere" />}
      notice={<UnverifiedVetBanner />}
      listOptions={LIST_OPTIONS}
      listName={listName}
      onListChange={setListName}
      empty={
        <EmptyState
          artwork="questions"
          {...EMPTY_TEXTS[listName]}
          action={listName === 'open' ? undefined : openListAction}
        />
      }
    />
  );
}
