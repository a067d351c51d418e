import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { isUnavailableError } from '@/core/api';
import { OfflineBanner, QueryView } from '@/core/components';
import { type Question, useQuestion } from '@/core/queries/questions';
import { useAccount } from '@/core/session';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { HiddenPostBanner } from '@/features/reports/hidden-post-banner';
import { PostMenu } from '@/features/reports/post-menu';
import { Button, goBack, Screen, StackHeader } from '@/ui';

import { UnverifiedVetBanner } from '../unverified-vet-banner';
import { AnswersSection } from './answers-section';
import { CloseQuestionButton } from './close-question-button';
import { QuestionContent } from './question-content';
import { QuestionSkeleton } from './question-skeleton';

export function QuestionScreen({ questionId }: { questionId: string }): ReactElement {
  const listHref = useAccount().role === 'owner' ? '/consult' : '/questions';
  const query = useQuestion(questionId);
  const question = isUnavailableError(query.error) ? undefined : query.data;
  useMarkSubjectRead(questionId);

  const menu = question && !question.isOwn && (
    <PostMenu
      targetType="question"
      targetId={questionId}
      authorName={question.isAskerDeleted ? null : question.askerName}
      variant="muted"
      onBlocked={() => goBack(listHref)}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Question" fallbackHref={listHref} actions={menu} />}
      banner={<OfflineBanner query={query} />}
      footer={
        question?.permissions.canAnswer && (
          <Button label="Answer" onPress={() => router.navigate(`/questions/${questionId}/answer`)} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<QuestionSkeleton answerCount={2} />}>
        {(loadedQuestion) => <QuestionSections question={loadedQuestion} />}
      </QueryView>
    </Screen>
  );
}

function QuestionSections({ question }: { question: Question }): ReactElement {
  return (
    <>
      {question.hidden && <HiddenPostBanner />}
      <QuestionContent question={question} />
      {question.status !== 'closed' && <UnverifiedVetBanner />}
      <AnswersSection question={question} />
      {question.permissions.canClose && <CloseQuestionButton questionId={question.id} />}
    </>
  );
}
