import dayjs from 'dayjs';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import { formatDateTime, useNow } from '@/core/time';
import { Banner, Button } from '@/ui';

const CANCELLATION_CUTOFF_HOURS = 2;

interface SlotSubmitButtonProps {
  /** The label's text before the selected time. */
  labelPrefix: string;
  startsAt: string | null;
  timeZone: string;
  isLoading: boolean;
  onPress: (startsAt: string) => void;
}

export function SlotSubmitButton({
  labelPrefix,
  startsAt,
  timeZone,
  isLoading,
  onPress,
}: SlotSubmitButtonProps): ReactElement {
  const now = useNow();
  if (startsAt === null) return <DisabledSubmitButton label="Choose a time" />;
  return (
    <>
      {dayjs(startsAt).diff(now, 'hour') < CANCELLATION_CUTOFF_HOURS && (
        <Banner
          tone="warning"
          icon={ClockIcon}
          lead={`Starts within ${CANCELLATION_CUTOFF_HOURS} hours.`}
          message="Once it's confirmed, you can't cancel it in the app."
        />
      )}
      <Button
        label={`${labelPrefix} ${formatDateTime(startsAt, timeZone)}`}
        isLoading={isLoading}
        onPress={() => onPress(startsAt)}
      />
    </>
  );
}

/** `label` says what is missing. */
export function DisabledSubmitButton({ label }: { label: string }): ReactElement {
  return <Button label={label} isDisabled onPress={() => undefined} />;
}
