import { act, renderHook } from '@testing-library/react-native';

import { usePendingText } from './use-pending-text';

function renderWithTwoKeystrokes() {
  const hook = renderHook((value: string) => usePendingText({ value, onChangeText: jest.fn() }), {
    initialProps: '',
  });
  act(() => hook.result.current.onChangeText('a'));
  act(() => hook.result.current.onChangeText('ab'));
  return hook;
}

it('keeps the latest typed text when an earlier value arrives', () => {
  const { result, rerender } = renderWithTwoKeystrokes();

  rerender('a');

  expect(result.current.value).toBe('ab');
});

it('returns a value that was not typed', () => {
  const { result, rerender } = renderWithTwoKeystrokes();

  rerender('Bristol');

  expect(result.current.value).toBe('Bristol');
});

it('returns a cleared value after the typed text has arrived', () => {
  const { result, rerender } = renderWithTwoKeystrokes();
  rerender('ab');

  rerender('');

  expect(result.current.value).toBe('');
});
