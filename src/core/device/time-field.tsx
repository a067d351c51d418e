import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactElement } from 'react';

import { formatTimeOfDay } from '@/core/time';
import { PickerField } from '@/ui';

import { useAdapters } from './adapters';

interface TimeFieldProps {
  label: string;
  /** A time of day in the format `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  /** Hides the label and the icon, for fields that share a row. */
  isCompact?: boolean;
  error?: string;
}

export function TimeField({
  value,
  onChange,
  isCompact = false,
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
        placeholder="Choose a time"
        value={formatTimeOfDay(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        mode="time"
        title={fieldProps.label}
        initialValue={value}
        onConfirm={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
