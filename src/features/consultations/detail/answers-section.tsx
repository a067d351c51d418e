import type { ReactElement } from 'react';

import { formatCount } from '@/core/format';
import type { Question } from '@/core/queries/questions';
import { AppText, EmptyState, Section } from '@/ui';

import { EmergencyBanner } from '../emergency-banner';
import { AnswerCard } from './answer-card';

export function AnswersSection({ question }: { question: Question }): ReactElement {
  if (question.answers.length === 0) return <NoAnswersState question={question} />;
  return (
    <Section title={formatCount(question.answers.length, 'answer')}>
      {question.answers.map((answer) => (
        <AnswerCard key={answer.id} question={question} answer={answer} />
      ))}
      <AppText variant="caption" color="textMuted" align="center">
        Online advice cannot replace an examination.
      </AppText>
    </Section>
  );
}

function NoAnswersState({ question }: { question: Question }): ReactElement {
  const isAskerWaiting = question.isOwn && question.status === 'open' && !question.hidden;
  return (
    <>
      <EmptyState variant="compact" artwork="questions" {...getNoAnswersText(question)} />
      {isAskerWaiting && <EmergencyBanner />}
    </>
  );
}

function getNoAnswersText({ status, hidden, isOwn }: Question): { title: string; message: string } {
  if (status === 'closed' || hidden) return { title: 'No answers', message: 'Vets can no longer reply.' };
  if (status === 'answered') {
    return { title: 'No answers to show', message: "They are all from vets that you've blocked." };
  }
  if (isOwn) return { title: 'Waiting for a vet', message: "We'll tell you as soon as one answers." };
  return { title: 'No answers yet', message: 'The owner is waiting for a vet.' };
}
