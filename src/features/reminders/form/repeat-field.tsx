import type { ReactElement } from 'react';

import type { ReminderRepeat } from '@/core/queries/reminders';
import { OptionSheet, PickerField, useSheetState } from '@/ui';

import { REPEAT_LABELS, REPEAT_OPTIONS } from '../repeat-options';

interface RepeatFieldProps {
  value: ReminderRepeat;
  onChange: (repeat: ReminderRepeat) => void;
}

export function RepeatField({ value, onChange }: RepeatFieldProps): ReactElement {
  const sheet = useSheetState();
  return (
    <>
      <PickerField
        label="Repeat"
        value={REPEAT_LABELS[value]}
        placeholder="How often?"
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Repeat"
        options={REPEAT_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
