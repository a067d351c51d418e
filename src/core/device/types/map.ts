import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Position } from './location';

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  accessibilityLabel: string;
  /** A non-interactive view, centred on `position`. The map handles the press. */
  content: ReactNode;
  /** A selected marker is drawn above the others. */
  isSelected?: boolean;
  onPress?: () => void;
}

/** The viewport fits `markers` and `userPosition`, and fits again when their positions change. */
export interface MarkerMapProps {
  accessibilityLabel: string;
  markers: MapMarker[];
  userPosition?: Position;
  /** The part of the map that other views cover, in points. */
  edgePadding?: EdgePadding;
  /** When false, the map ignores all touches. Defaults to true. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A street-level map with one pin, which the user moves by dragging it or by tapping the map. */
export interface PinMapProps {
  accessibilityLabel: string;
  position: Position;
  onPositionChange: (position: Position) => void;
  style?: StyleProp<ViewStyle>;
}
