import type { ReactElement } from 'react';

import { PickerSheet } from '@/core/device/picker-sheet';
import type { DateTimePickerProps } from '@/core/device/types/date-time-picker';

export function BrowserDateTimePicker({
  mode,
  minimumDate,
  maximumDate,
  ...sheetProps
}: DateTimePickerProps): ReactElement {
  return (
    <PickerSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <input
          className="date-time-input"
          aria-label={`Selected ${mode}`}
          type={mode}
          min={minimumDate}
          max={maximumDate}
          defaultValue={value}
          // An incomplete entry has an empty value, which a phone's picker never produces.
          onChange={(event) => onChange(event.target.value || value)}
        />
      )}
    />
  );
}
