import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ReactElement } from 'react';

import { useSchedule } from '@/core/queries/schedule';
import { formatTimeZoneLabel, useNow } from '@/core/time';
import { IconLabel } from '@/ui';

/** Renders nothing while the phone shows the same time as the clinic. */
export function ClinicTimeZoneLabel(): ReactElement | null {
  const { data: schedule } = useSchedule();
  const now = useNow();
  const timeZoneLabel = schedule && formatTimeZoneLabel(now, schedule.timeZone);
  if (!timeZoneLabel) return null;

  return <IconLabel icon={GlobeIcon} label={`Shown in ${timeZoneLabel}, as at your clinic`} />;
}
