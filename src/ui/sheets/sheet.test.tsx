import { render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { Sheet } from './sheet';

function renderSheet({ isOpen }: { isOpen: boolean }) {
  const onClose = jest.fn();
  render(
    <Sheet isOpen={isOpen} onClose={onClose} title="Monday">
      <Text>Opening hours</Text>
    </Sheet>,
  );
  return { onClose };
}

it('renders no content while closed', () => {
  renderSheet({ isOpen: false });

  expect(screen.queryByText('Opening hours')).toBeNull();
});

it('calls onClose when Close is pressed', async () => {
  const { onClose } = renderSheet({ isOpen: true });

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('Android Back', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener');
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  it('closes an open sheet instead of the screen', () => {
    const { onClose } = renderSheet({ isOpen: true });
    const handleBackPress = jest.mocked(BackHandler.addEventListener).mock.lastCall?.[1];

    const isHandled = handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(isHandled).toBe(true);
  });

  it('is not intercepted by a closed sheet', () => {
    renderSheet({ isOpen: false });

    expect(BackHandler.addEventListener).not.toHaveBeenCalled();
  });
});
