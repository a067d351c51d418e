import type { Dose, DoseLog } from '@/core/queries/doses';
import { formatDate, getCalendarDate } from '@/core/time';
import type { ColorName, Tone } from '@/ui';

export const DOSE_STATUSES: Record<Dose['status'], { label: string; tone: Tone; color: ColorName }> = {
  upcoming: { label: 'Upcoming', tone: 'neutral', color: 'textMuted' },
  due: { label: 'Due now', tone: 'warning', color: 'warning' },
  missed: { label: 'Missed', tone: 'danger', color: 'danger' },
  given: { label: 'Given', tone: 'primary', color: 'primary' },
  skipped: { label: 'Skipped', tone: 'neutral', color: 'textMuted' },
};

export function formatCourseTitle({ drug, dose }: DoseLog): string {
  return `${drug}, ${dose}`;
}

/** "3 Apr to 12 Apr 2027". The year of `startOn` is omitted when it is also that of `endOn`. */
export function formatCourseDates({ startOn, endOn }: Pick<DoseLog, 'startOn' | 'endOn'>): string {
  if (endOn === null) return `From ${formatDate(startOn)}`;

  const isSameYear = startOn.slice(0, 4) === endOn.slice(0, 4);
  return `${formatDate(startOn, isSameYear ? 'dayMonth' : 'medium')} to ${formatDate(endOn)}`;
}

/** "from 4 Feb", or null when the log reaches back to the course's first day. */
export function formatLogStart({ startOn, doses: [firstDose] }: DoseLog): string | null {
  const firstDate = firstDose ? getCalendarDate(firstDose.dueAt) : startOn;
  return firstDate > startOn ? `from ${formatDate(firstDate, 'dayMonth')}` : null;
}

export function countPastDoses({ doses }: DoseLog): { label: string; count: number }[] {
  return (['given', 'skipped', 'missed'] as const).map((status) => ({
    label: DOSE_STATUSES[status].label,
    count: doses.filter((dose) => dose.status === status).length,
  }));
}
