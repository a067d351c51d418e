import type { ReactElement } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';

import { DateField } from '@/core/device/date-field';
import { FormDateField } from '@/core/forms';
import type { LocalPeriod } from '@/core/queries/blocked-periods';
import type { CalendarDate } from '@/core/time';
import { TimeRangeField } from '@/features/availability/time-range-field';
import { SegmentedControl } from '@/ui';

import type { PeriodFormValues } from './period-schema';

const DURATION_OPTIONS = [
  { value: false, label: 'Whole days' },
  { value: true, label: 'Part of a day' },
];

interface PeriodFieldsProps {
  control: Control<PeriodFormValues, unknown, LocalPeriod>;
  today: CalendarDate;
}

export function PeriodFields({ control, today }: PeriodFieldsProps): ReactElement {
  const {
    field: { value: isPartOfDay, onChange: setIsPartOfDay },
  } = useController({ control, name: 'isPartOfDay' });
  const {
    field: { value: startDate, onChange: setStartDate },
    fieldState: { error: startDateError },
  } = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });

  return (
    <>
      <SegmentedControl
        label="Length"
        options={DURATION_OPTIONS}
        value={isPartOfDay}
        onChange={setIsPartOfDay}
      />
      <DateField
        label={isPartOfDay ? 'Date' : 'First day'}
        value={startDate}
        onChange={setStartDate}
        error={startDateError?.message}
        minimumDate={today}
      />
      {isPartOfDay ? (
        <Controller
          control={control}
          name="timeRange"
          render={({ field, fieldState }) => (
            <TimeRangeField
              label="Hours"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ) : (
        <FormDateField
          control={control}
          name="endDate"
          label="Last day"
          placeholder="Same day"
          minimumDate={startDate ?? today}
          isClearable
        />
      )}
    </>
  );
}
