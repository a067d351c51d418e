import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import type { Question } from '@/core/queries/questions';
import { Badge } from '@/ui';

const STATUS_BADGES = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'primary' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const;

export function QuestionStatusBadge({
  question,
}: {
  question: Pick<Question, 'status' | 'hidden'>;
}): ReactElement {
  return question.hidden ? (
    <Badge label="Hidden" tone="danger" />
  ) : (
    <Badge {...STATUS_BADGES[question.status]} />
  );
}

export function HelpfulBadge(): ReactElement {
  return <Badge label="Helpful" tone="primary" icon={CheckIcon} />;
}
