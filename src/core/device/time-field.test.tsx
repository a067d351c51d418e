import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeDevice } from '@dev/testing/fake-device';

import { AdaptersContext } from './adapters';
import { TimeField } from './time-field';

it('reports the confirmed time', () => {
  const onChange = jest.fn();
  render(
    <AdaptersContext value={createFakeDevice()}>
      <TimeField label="Time" value="18:30" onChange={onChange} />
    </AdaptersContext>,
  );

  fireEvent.press(screen.getByText('18:30'));
  fireEvent.changeText(screen.getByLabelText('Selected time'), '20:00');

  expect(onChange).toHaveBeenCalledWith('20:00');
});
