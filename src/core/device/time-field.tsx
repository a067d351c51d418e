import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactElement } from 'react';

import { formatTimeOfDay } from '@/core/time';
import { PickerField } from '@/ui';

import { useAdapters } from './adapters';

const DEFAULT_TIME = '09:00';

export interface TimeFieldProps {
  label: string;
  /** A time of day in the format `HH:mm`. */
  value: string | null;
  onChange: (time: string) => void;
  /** When set, a field that has a value shows a clear button. */
  onClear?: () => void;
  /** Hides the label and the icon, for fields that share a row. */
  isCompact?: boolean;
  placeholder?: string;
  hint?: string;
  error?: string;
}

export function TimeField({
  value,
  onChange,
  isCompact = false,
  placeholder = 'Choose a time',
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        isLabelHidden={isCompact}
        icon={isCompact ? null : ClockIcon}
        placeholder={placeholder}
        value={value ? formatTimeOfDay(value) : null}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        mode="time"
        title={fieldProps.label}
        initialValue={value || DEFAULT_TIME}
        onConfirm={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
