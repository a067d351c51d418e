import { useWindowDimensions, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

export interface ZoomState {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface Zoom {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

/** Pinch or double-tap scales a window-sized view. Dragging moves it only while zoomed, so a pager can scroll. */
export function useZoom({ isZoomed, onZoomChange }: ZoomState): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomStyle };
}

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}
