import { fireEvent, render, screen } from '@testing-library/react-native';

import { DoubleTapGuard } from './double-tap-guard';
import { PressableScale } from './pressable-scale';

const TAP_POSITION = { pageX: 120, pageY: 700 };

function renderControl() {
  const onPress = jest.fn();
  render(
    <PressableScale label="Save" onPress={onPress}>
      {null}
    </PressableScale>,
    { wrapper: DoubleTapGuard },
  );
  return onPress;
}

function pressControl(nativeEvent) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent });
}

jest.useFakeTimers();

it.each([
  [299, 1],
  [300, 2],
])('for two taps that reach a control %i ms apart, the press count is %i', (intervalMs, expectedCount) => {
  const onPress = renderControl();

  pressControl({ ...TAP_POSITION, timestamp: 0 });
  pressControl({ ...TAP_POSITION, timestamp: intervalMs });

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

it('accepts every press that has no coordinates', () => {
  const onPress = renderControl();

  pressControl({ timestamp: 0 });
  pressControl({ timestamp: 1 });

  expect(onPress).toHaveBeenCalledTimes(2);
});
