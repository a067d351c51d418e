import dayjs from 'dayjs';

import type { DateTimePickerMode, DateTimePickerProps } from '../types/date-time-picker';

const VALUE_FORMATS: Record<DateTimePickerMode, string> = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// A date without a DST transition, on which every time of day exists.
const TIME_REFERENCE_DATE = '2024-01-10';

/** The native pickers exchange `Date` objects, which they interpret in the device's time zone. */
export function parsePickerValue(mode: DateTimePickerMode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`).toDate();
}

export function formatPickerValue(mode: DateTimePickerMode, date: Date): string {
  return dayjs(date).format(VALUE_FORMATS[mode]);
}

export function getPickerBounds({
  minimumDate,
  maximumDate,
}: Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}
