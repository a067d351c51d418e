import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../theme';
import { useGuardedPress } from './double-tap-guard';
import { playSelectionHaptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;

type PressableScaleProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> & {
  /** The accessible name, or null when the text in `children` names the control. */
  label: string | null;
  onPress: () => void;
  hasSelectionHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control. Reanimated skips the transition when the system requests reduced motion. */
export function PressableScale({
  label,
  onPress,
  hasSelectionHaptic = false,
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  const handlePress = useGuardedPress(() => {
    if (hasSelectionHaptic) {
      playSelectionHaptic();
    }
    onPress();
  });

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label ?? undefined}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      style={[style, pressStyle]}
    />
  );
}
