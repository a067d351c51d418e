import { router } from 'expo-router';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  categoryLabels,
  collapseWhitespace,
  DELETED_ACCOUNT_NAME,
  formatCount,
  joinDetails,
} from '@/core/format';
import type { QuestionSummary } from '@/core/queries/questions';
import { formatTimeAgo } from '@/core/time';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppText, Card, Column, Divider, IconLabel, Row } from '@/ui';

import { HelpfulBadge, QuestionStatusBadge } from '../question-badges';
import { QuestionCaption } from '../question-caption';
import { formatShortVetName, formatSpeciesAndAge } from '../question-text';

const NO_ANSWER_LABELS = {
  open: 'No answers yet',
  // An answered question has no `topAnswer` when the user has blocked every vet who answered it.
  answered: 'Vet blocked',
  closed: 'No answers',
};

interface QuestionCardProps {
  question: QuestionSummary;
  now: Date;
  /** Shows the status instead of the helpful mark, for a list that mixes statuses. */
  hasStatusBadge: boolean;
}

export function QuestionCard({ question, now, hasStatusBadge }: QuestionCardProps): ReactElement {
  const { topAnswer } = question;
  const caption = joinDetails(
    formatSpeciesAndAge(question),
    categoryLabels[question.category],
    formatTimeAgo(question.createdAt, now),
  );

  return (
    <Card onPress={() => router.navigate(`/questions/${question.id}`)}>
      <Column gap="sm">
        <QuestionCaption pet={question.petSnapshot} text={caption} />
        <AppText variant="subheading" numberOfLines={3}>
          {question.title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
          {collapseWhitespace((topAnswer ?? question).excerpt)}
        </AppText>
      </Column>
      <Divider />
      <Row gap="sm" justify="space-between">
        <AnswerSummary question={question} />
        {hasStatusBadge ? (
          <QuestionStatusBadge question={question} />
        ) : (
          topAnswer?.isHelpful && <HelpfulBadge />
        )}
      </Row>
    </Card>
  );
}

function AnswerSummary({ question }: { question: QuestionSummary }): ReactElement {
  const { topAnswer, answerCount, photoPaths, status } = question;
  if (!topAnswer) {
    const photoCountText = photoPaths.length > 0 && formatCount(photoPaths.length, 'photo');
    return <IconLabel icon={ChatTextIcon} label={joinDetails(NO_ANSWER_LABELS[status], photoCountText)} />;
  }

  const vetName = formatShortVetName(topAnswer.vet?.name ?? DELETED_ACCOUNT_NAME);
  return (
    <Row gap="sm" flex={1}>
      {topAnswer.vet && <VetAvatar vet={topAnswer.vet} size="xs" />}
      <Row gap="xs" flex={1}>
        <AppText variant="captionBold" numberOfLines={1}>
          {vetName}
        </AppText>
        {answerCount > 1 && (
          <AppText variant="captionBold" style={styles.answerCount}>
            and {answerCount - 1} more
          </AppText>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  answerCount: { flexShrink: 0 },
});
