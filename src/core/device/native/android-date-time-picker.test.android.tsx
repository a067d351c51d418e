import '@dev/testing/native-modules';

import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { render, waitFor } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './android-date-time-picker';

const PICKER_PROPS = { isOpen: true, mode: 'date', title: 'Birth date', initialValue: '2027-04-06' };

it('confirms the chosen date in the time zone of the device', async () => {
  mockAndroidDialogDateChange(new Date('2027-06-01T00:30:00'));
  const onConfirm = jest.fn();

  render(<AndroidDateTimePicker {...PICKER_PROPS} onConfirm={onConfirm} onClose={jest.fn()} />);

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('2027-06-01'));
});

it('closes without a value when the dialog is dismissed', async () => {
  mockAndroidDialogDismissal();
  const onConfirm = jest.fn();
  const onClose = jest.fn();

  render(<AndroidDateTimePicker {...PICKER_PROPS} onConfirm={onConfirm} onClose={onClose} />);

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onConfirm).not.toHaveBeenCalled();
});
