import { convertToInstant, getCalendarDate, getTimeOfDay } from '@/core/time';

import type { DateTimePickerMode, DateTimePickerProps } from '../types/date-time-picker';

// A date without a DST transition, on which every time of day exists.
const TIME_REFERENCE_DATE = '2024-01-10';

// Without both bounds, Android can stop at 1970, and the iOS wheel reaches years that do not have four digits.
const DEFAULT_MINIMUM_DATE = '1900-01-01';
const DEFAULT_MAXIMUM_DATE = '2100-12-31';

/** The native pickers exchange `Date` objects, which they interpret in the device's time zone. */
export function parsePickerValue(mode: DateTimePickerMode, value: string): Date {
  return mode === 'date' ? convertToInstant(value, '12:00') : convertToInstant(TIME_REFERENCE_DATE, value);
}

export function formatPickerValue(mode: DateTimePickerMode, date: Date): string {
  return mode === 'date' ? getCalendarDate(date) : getTimeOfDay(date);
}

export function getPickerBounds({
  minimumDate = DEFAULT_MINIMUM_DATE,
  maximumDate = DEFAULT_MAXIMUM_DATE,
}: Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>): { minimumDate: Date; maximumDate: Date } {
  return {
    minimumDate: convertToInstant(minimumDate, '00:00'),
    maximumDate: convertToInstant(maximumDate, '23:59'),
  };
}
