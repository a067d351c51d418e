import type { Prescription } from '@/core/queries/prescriptions';
import { type CalendarDate, countDaysBetween, formatDate } from '@/core/time';

import type { RecordStatus } from '../record-list';

export function hasPrescriptionEnded({ endOn }: Prescription, today: CalendarDate): boolean {
  return endOn !== null && endOn < today;
}

export function getPrescriptionStatus(prescription: Prescription, today: CalendarDate): RecordStatus {
  const { startOn, endOn } = prescription;
  if (hasPrescriptionEnded(prescription, today)) return { label: 'Ended', tone: 'neutral' };
  if (startOn > today) return { label: `Starts ${formatDate(startOn, 'dayMonth')}`, tone: 'neutral' };
  if (endOn === null) return { label: 'Active', tone: 'primary' };

  const dayNumber = countDaysBetween(startOn, today) + 1;
  const dayCount = countDaysBetween(startOn, endOn) + 1;
  return { label: `Day ${dayNumber} of ${dayCount}`, tone: 'primary' };
}
