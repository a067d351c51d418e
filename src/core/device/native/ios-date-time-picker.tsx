import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PickerSheet } from '../picker-sheet';
import type { DateTimePickerProps } from '../types/date-time-picker';
import { formatPickerValue, getPickerBounds, parsePickerValue } from './picker-value';

export function IosDateTimePicker({
  mode,
  minimumDate,
  maximumDate,
  ...sheetProps
}: DateTimePickerProps): ReactElement {
  return (
    <PickerSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <DateTimePicker
          {...getPickerBounds({ minimumDate, maximumDate })}
          accessibilityLabel={`Selected ${mode}`}
          mode={mode}
          display="spinner"
          themeVariant="light"
          style={styles.picker}
          value={parsePickerValue(mode, value)}
          onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
