import dayjs from 'dayjs';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import { ApiError, getErrorMessage } from '@/core/api';
import { formatDateTime } from '@/core/time';
import { Banner } from '@/ui';

import { DraftErrorBanner } from '../draft-error-banner';

export function QuestionErrorBanner({ error }: { error: Error | null }): ReactElement {
  const isLimitError = error instanceof ApiError && error.body.code === 'question_limit_reached';
  if (!isLimitError) return <DraftErrorBanner error={error} />;

  // The text has no seconds, so rounding down would name a minute in which the limit still applies.
  const nextAllowedMinute = dayjs(error.body.nextAllowedAt).add(59_999, 'millisecond').toDate();
  return (
    <Banner
      tone="danger"
      icon={ClockIcon}
      lead={getErrorMessage(error)}
      message={`Your draft is saved, and you can post it from ${formatDateTime(nextAllowedMinute)}.`}
    />
  );
}
