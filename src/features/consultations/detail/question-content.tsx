import type { ReactElement } from 'react';

import { categoryLabels, joinDetails } from '@/core/format';
import type { Question } from '@/core/queries/questions';
import { formatTimeAgo, useNow } from '@/core/time';
import { PhotoGrid } from '@/features/photos/photo-grid';
import { AppText, Badge, Column, Row } from '@/ui';

import { QuestionStatusBadge } from '../question-badges';
import { QuestionCaption } from '../question-caption';
import { formatPetSnapshot } from '../question-text';

export function QuestionContent({ question }: { question: Question }): ReactElement {
  const timeAgo = formatTimeAgo(question.createdAt, useNow());
  const askerText = `${question.isOwn ? 'You' : question.askerName} asked ${timeAgo}`;

  return (
    <>
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          <QuestionStatusBadge question={question} />
          <Badge label={categoryLabels[question.category]} tone="neutral" />
        </Row>
        <AppText variant="headingLarge" role="heading">
          {question.title}
        </AppText>
        <QuestionCaption
          pet={question.petSnapshot}
          text={joinDetails(formatPetSnapshot(question), askerText)}
        />
        <AppText selectable>{question.body}</AppText>
      </Column>
      {question.photoPaths.length > 0 && <PhotoGrid access="public" paths={question.photoPaths} />}
    </>
  );
}
