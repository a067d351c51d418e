import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn as FadeInAnimation } from 'react-native-reanimated';

import { durationsMs } from '../theme';

const ENTERING_ANIMATION = FadeInAnimation.duration(durationsMs.enter);

/** Fades in on mount. Reanimated skips the animation when the system requests reduced motion. */
export function FadeIn(props: ViewProps): ReactElement {
  return <Animated.View {...props} entering={ENTERING_ANIMATION} />;
}
