import { type ReactElement, useEffect } from 'react';
import { z } from 'zod';

import { getErrorMessage } from '@/core/api';
import { useChangeReminderTimeZone, useReminderTimeZones } from '@/core/queries/reminders';
import { useStoredState } from '@/core/storage/use-stored-state';
import { formatTime, formatTimeZoneLabel, useDeviceTimeZone, useNow } from '@/core/time';
import { ConfirmSheet, useToast } from '@/ui';

const timeZoneSchema = z.string();

/** Asks, once after each change of the phone's zone, whether reminders keep their zone or follow the phone. */
export function TimeZonePrompt(): ReactElement | null {
  const deviceTimeZone = useDeviceTimeZone();
  const [answeredTimeZone, setAnsweredTimeZone] = useStoredState('answeredTimeZone', timeZoneSchema);
  const { data: reminderTimeZones = [] } = useReminderTimeZones();
  const change = useChangeReminderTimeZone();
  const { showToast } = useToast();
  const now = useNow();

  // An answer lasts for one stay, so the next trip to the same zone asks again.
  useEffect(() => {
    if (answeredTimeZone && answeredTimeZone !== deviceTimeZone) setAnsweredTimeZone(undefined);
  }, [answeredTimeZone, deviceTimeZone, setAnsweredTimeZone]);

  const homeTimeZone = reminderTimeZones.find((timeZone) => formatTimeZoneLabel(now, timeZone) !== null);
  if (homeTimeZone === undefined) return null;
  const homeTimeLabel = formatTimeZoneLabel(now, homeTimeZone);

  function closePrompt(): void {
    setAnsweredTimeZone(deviceTimeZone);
  }

  function followDeviceTimeZone(): void {
    change.mutate(deviceTimeZone, {
      onSuccess: () => {
        closePrompt();
        showToast({ message: 'Reminders now use local time' });
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={answeredTimeZone !== deviceTimeZone}
      onClose={closePrompt}
      title="You're in a new time zone"
      message={`It's ${formatTime(now)} here and ${formatTime(now, homeTimeZone)} ${homeTimeLabel}. Which should your reminders and doses follow?`}
      confirmLabel="Use local time"
      cancelLabel={`Keep ${homeTimeLabel}`}
      isLoading={change.isPending}
      errorMessage={change.error && getErrorMessage(change.error)}
      onConfirm={followDeviceTimeZone}
    />
  );
}
