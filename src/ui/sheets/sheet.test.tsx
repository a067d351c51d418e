import { render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { Sheet } from './sheet';
import { SheetProvider } from './sheet-provider';

function HoursScreen({ isOpen, isNestedSheetOpen = false, onClose = jest.fn() }) {
  return (
    <SheetProvider>
      <Text>Weekly hours</Text>
      <Sheet isOpen={isOpen} onClose={onClose} title="Monday">
        <Text>Opening hours</Text>
        <Sheet isOpen={isNestedSheetOpen} onClose={jest.fn()} title="Start time">
          <Text>09:00</Text>
        </Sheet>
      </Sheet>
    </SheetProvider>
  );
}

it('renders no content while closed', () => {
  render(<HoursScreen isOpen={false} />);

  expect(screen.queryByText('Opening hours', { includeHiddenElements: true })).toBeNull();
});

it('calls onClose when Close is pressed', async () => {
  const onClose = jest.fn();
  render(<HoursScreen isOpen onClose={onClose} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('a screen reader', () => {
  it('cannot reach the screen behind an open sheet', () => {
    render(<HoursScreen isOpen />);

    expect(screen.queryByText('Weekly hours')).toBeNull();
  });

  it('reaches the screen again once the sheet closes', () => {
    render(<HoursScreen isOpen />);

    screen.rerender(<HoursScreen isOpen={false} />);

    expect(screen.getByText('Weekly hours')).toBeOnTheScreen();
  });

  it('reaches only the upper of two sheets', () => {
    render(<HoursScreen isOpen />);

    screen.rerender(<HoursScreen isOpen isNestedSheetOpen />);

    expect(screen.getByRole('heading')).toHaveTextContent('Start time');
  });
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
    const onClose = jest.fn();
    render(<HoursScreen isOpen onClose={onClose} />);
    const handleBackPress = jest.mocked(BackHandler.addEventListener).mock.lastCall?.[1];

    const isHandled = handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(isHandled).toBe(true);
  });

  it('is not intercepted by a closed sheet', () => {
    render(<HoursScreen isOpen={false} />);

    expect(BackHandler.addEventListener).not.toHaveBeenCalled();
  });
});
