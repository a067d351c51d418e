import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '../theme';

type SpinnerProps = { label?: string; color?: ColorName };

export function Spinner({ label = 'Loading', color = 'primary' }: SpinnerProps): ReactElement {
  return <ActivityIndicator accessible role="progressbar" aria-label={label} color={colors[color]} />;
}
