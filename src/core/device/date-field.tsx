import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState, type ReactElement } from 'react';

import { formatDate, getToday, type CalendarDate } from '@/core/time';
import { PickerField } from '@/ui';

import { useAdapters } from './adapters';

export interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** When set, a field that has a value shows a clear button. */
  onClear?: () => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
  hint?: string;
  error?: string;
}

function clampDate(date: CalendarDate, minimumDate = date, maximumDate = date): CalendarDate {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarBlankIcon}
        placeholder={placeholder}
        value={value ? formatDate(value) : null}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        mode="date"
        title={fieldProps.label}
        initialValue={clampDate(value || getToday(), minimumDate, maximumDate)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
