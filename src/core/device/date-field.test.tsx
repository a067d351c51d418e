import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeDevice } from '@dev/testing/fake-device';

import { AdaptersContext } from './adapters';
import { DateField } from './date-field';

jest.useFakeTimers({ now: new Date('2027-04-06T12:00:00Z') });

function renderDateField(props) {
  render(
    <AdaptersContext value={createFakeDevice()}>
      <DateField label="Birth date" value={null} onChange={jest.fn()} {...props} />
    </AdaptersContext>,
  );
}

it('formats the value in the device locale', () => {
  renderDateField({ value: '2025-02-03' });

  expect(screen.getByText('3 Feb 2025')).toBeOnTheScreen();
});

it('reports the confirmed date', () => {
  const onChange = jest.fn();
  renderDateField({ onChange });

  fireEvent.press(screen.getByText('Choose a date'));
  fireEvent.changeText(screen.getByLabelText('Selected date'), '2025-02-03');

  expect(onChange).toHaveBeenCalledWith('2025-02-03');
});

it.each([
  [{}, '2027-04-06'],
  [{ minimumDate: '2027-05-01' }, '2027-05-01'],
  [{ maximumDate: '2027-03-01' }, '2027-03-01'],
])('opens an empty field with the limits %j on %s', (limits, expectedDate) => {
  renderDateField(limits);

  fireEvent.press(screen.getByText('Choose a date'));

  expect(screen.getByLabelText('Selected date')).toHaveDisplayValue(expectedDate);
});
