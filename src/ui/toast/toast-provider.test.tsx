import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setFooterHeight } from '../screens/footer-height';
import { useSheetStackEntry } from '../sheets/sheet-stack';
import type { ToastOptions } from './toast';
import { ToastProvider, useToast } from './toast-provider';

function showToast(options: ToastOptions) {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  act(() => result.current.showToast(options));
}

beforeEach(() => {
  jest.useFakeTimers();
  setFooterHeight(0);
});

afterEach(() => {
  jest.useRealTimers();
});

it('announces the message to screen readers', () => {
  showToast({ message: 'Pet saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Pet saved');
});

it('runs the action and hides the toast when Undo is pressed', () => {
  const onUndo = jest.fn();
  showToast({ message: 'Reminder done', action: { label: 'Undo', onPress: onUndo } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Reminder done')).toBeNull();
});

it('hides a toast without an action after 4 seconds', () => {
  showToast({ message: 'Pet saved' });

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Pet saved')).toBeNull();
});

it('keeps a toast with an action beyond 4 seconds', () => {
  showToast({ message: 'Reminder done', action: { label: 'Undo', onPress: jest.fn() } });

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.getByText('Reminder done')).toBeOnTheScreen();
});

it('shows the toast above a footer that is taller than the tab bar', () => {
  setFooterHeight(140);

  showToast({ message: 'Pet saved' });

  expect(screen.root).toHaveStyle({ bottom: 152 });
});

it('shows the toast at the top while a sheet is open', () => {
  renderHook(() => useSheetStackEntry(jest.fn()));

  showToast({ message: 'Pet saved' });

  expect(screen.root).toHaveStyle({ top: 20 });
});
