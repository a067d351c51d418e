import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails, specialtyLabels } from '@/core/format';
import type { Answer, Question } from '@/core/queries/questions';
import { useAccount } from '@/core/session';
import { formatTimeAgo, useNow } from '@/core/time';
import { VetByline } from '@/features/articles/vet-byline';
import { HiddenPostBanner } from '@/features/reports/hidden-post-banner';
import { PostMenu } from '@/features/reports/post-menu';
import { openBookingForm } from '@/features/vets/open-booking-form';
import { AppText, Button, Card, Column, Row } from '@/ui';

import { HelpfulBadge } from '../question-badges';
import { formatBookLabel } from '../question-text';
import { HelpfulButton } from './helpful-button';

export function AnswerCard({ question, answer }: { question: Question; answer: Answer }): ReactElement {
  const account = useAccount();
  const timeAgo = formatTimeAgo(answer.createdAt, useNow());
  const { vet } = answer;
  const { canMarkHelpful } = question.permissions;
  const isHelpful = answer.id === question.helpfulAnswerId;
  const canBook = account.role === 'owner' && vet?.isVerified;

  return (
    <Card variant={isHelpful ? 'highlighted' : 'outlined'}>
      <Row>
        <Column flex={1}>
          <VetByline vet={vet} caption={joinDetails(vet && specialtyLabels[vet.specialty], timeAgo)} />
        </Column>
        {vet?.id !== account.id && (
          <PostMenu targetType="answer" targetId={answer.id} authorName={vet?.name ?? null} variant="plain" />
        )}
      </Row>
      {answer.hidden && <HiddenPostBanner />}
      <AppText selectable>{answer.body}</AppText>
      {(canMarkHelpful || isHelpful || canBook) && (
        <Row gap="lg" isWrapping>
          {canMarkHelpful ? (
            <HelpfulButton questionId={question.id} answerId={answer.id} isHelpful={isHelpful} />
          ) : (
            isHelpful && <HelpfulBadge />
          )}
          {canBook && (
            <Column style={styles.bookButton}>
              <Button
                label={formatBookLabel(vet.name)}
                variant="soft"
                size="small"
                onPress={() => openBookingForm({ vetId: vet.id, ...getBookingDefaults(question) })}
              />
            </Column>
          )}
        </Row>
      )}
    </Card>
  );
}

function getBookingDefaults({ isOwn, petId, title }: Question): { petId?: string; reason?: string } {
  return isOwn ? { petId: petId ?? undefined, reason: title } : {};
}

const styles = StyleSheet.create({
  bookButton: { flexGrow: 1, maxWidth: '100%' },
});
