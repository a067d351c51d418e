import { focusManager } from '@tanstack/react-query';

import { createDeferredWriter, WRITE_DELAY_MS } from './deferred-writer';

jest.useFakeTimers();

it('writes only the last value of a burst', () => {
  const writeValue = jest.fn();
  const writer = createDeferredWriter(writeValue);

  writer.scheduleWrite('first');
  writer.scheduleWrite('second');
  jest.advanceTimersByTime(WRITE_DELAY_MS);

  expect(writeValue.mock.calls).toEqual([['second']]);
});

it('writes at once when the app leaves the foreground', () => {
  const writeValue = jest.fn();
  createDeferredWriter(writeValue).scheduleWrite('pending');

  focusManager.setFocused(false);

  expect(writeValue.mock.calls).toEqual([['pending']]);
});

it('does not write a cancelled value', () => {
  const writeValue = jest.fn();
  const writer = createDeferredWriter(writeValue);
  writer.scheduleWrite('pending');

  writer.cancelWrite();
  jest.advanceTimersByTime(WRITE_DELAY_MS);

  expect(writeValue).not.toHaveBeenCalled();
});
