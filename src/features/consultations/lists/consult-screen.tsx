import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { listOptions } from '@/core/format';
import { Button, EmptyState, TabHeader } from '@/ui';

import { QuestionListScreen } from './question-list-screen';

const LIST_OPTIONS = listOptions({ answered: 'Answered', own: 'My questions' });

const EMPTY_TEXTS = {
  answered: { title: 'No answers yet', message: 'Questions appear here once a vet has answered them.' },
  own: {
    title: 'Something on your mind?',
    message: "Ask about your pet's health, food or behaviour. It's free.",
  },
};

/** The owner's Consult tab. */
export function ConsultScreen({ listName }: { listName: 'answered' | 'own' }): ReactElement {
  const openQuestionForm = (): void => router.navigate('/questions/new');
  return (
    <QuestionListScreen
      header={
        <TabHeader
          title="Ask a vet"
          subtitle="Free answers from verified vets"
          actions={<Button label="Ask" icon={PlusIcon} size="small" onPress={openQuestionForm} />}
        />
      }
      listOptions={LIST_OPTIONS}
      listName={listName}
      onListChange={(list) => router.setParams({ list })}
      empty={
        <EmptyState
          artwork="questions"
          {...EMPTY_TEXTS[listName]}
          action={{ label: 'Ask a question', icon: PlusIcon, onPress: openQuestionForm }}
        />
      }
    />
  );
}
