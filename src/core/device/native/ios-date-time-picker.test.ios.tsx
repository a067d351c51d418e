import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { UiProvider } from '@/ui';

import { IosDateTimePicker } from './ios-date-time-picker';

function renderTimePicker(onConfirm: (time: string) => void): void {
  render(
    <UiProvider sheetTextInput={TextInput}>
      <IosDateTimePicker
        isOpen
        mode="time"
        title="Time"
        initialValue="09:00"
        onConfirm={onConfirm}
        onClose={jest.fn()}
      />
    </UiProvider>,
  );
}

it('confirms the initial value when the wheels were not turned', () => {
  const onConfirm = jest.fn();
  renderTimePicker(onConfirm);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['09:00']]);
});

it('confirms the value on the wheels', () => {
  const onConfirm = jest.fn();
  renderTimePicker(onConfirm);
  const timestamp = new Date('2027-04-06T20:15:00').getTime();

  fireEvent(screen.getByLabelText('Selected time'), 'change', { nativeEvent: { timestamp } });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['20:15']]);
});
