import { addToDate, type CalendarDate } from '@/core/time';
import type { Option } from '@/ui';

export function listNextDueOptions(givenOn: CalendarDate): Option<CalendarDate>[] {
  return [
    { label: '4 weeks', value: addToDate(givenOn, 4, 'week') },
    { label: '6 months', value: addToDate(givenOn, 6, 'month') },
    { label: '1 year', value: addToDate(givenOn, 1, 'year') },
    { label: '3 years', value: addToDate(givenOn, 3, 'year') },
  ];
}
