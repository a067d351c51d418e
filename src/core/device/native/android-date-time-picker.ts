import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../types/date-time-picker';
import { formatPickerValue, getPickerBounds, parsePickerValue } from './picker-value';

/** Uses the imperative API, because the library's component resets the open dialog on each render. */
export function AndroidDateTimePicker({
  isOpen,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerBounds({ minimumDate, maximumDate }),
      mode,
      value: parsePickerValue(mode, initialValue),
      onValueChange: (_event, date) => {
        onConfirm(formatPickerValue(mode, date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}
