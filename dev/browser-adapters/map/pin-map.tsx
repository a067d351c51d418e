import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { MAP_PIN_SIZE, MapPin } from '@/core/device/map-pin';
import { getStreetLevelRegion } from '@/core/device/map-region';
import type { PinMapProps } from '@/core/device/types/map';

import { MapOverlay } from './map-overlay';
import { MapSurface } from './map-surface';
import { createProjection, type Point, type Size } from './projection';

function getEventPoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

function isOutside({ x, y }: Point, { width, height }: Size): boolean {
  return x < 0 || x > width || y < 0 || y > height;
}

export function BrowserPinMap({
  accessibilityLabel,
  position,
  onPositionChange,
  style,
}: PinMapProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [mapCenter, setMapCenter] = useState(position);
  const [dragPoint, setDragPoint] = useState<Point | null>(null);
  const projection = createProjection(getStreetLevelRegion(mapCenter), { ...size, x: 0, y: 0 });
  const positionPoint = projection.convertToPoint(position);
  const pinTip = dragPoint ?? positionPoint;

  if (isOutside(positionPoint, size)) {
    setMapCenter(position);
  }

  function endDrag(event: GestureResponderEvent): void {
    setDragPoint(null);
    onPositionChange(projection.convertToPosition(getEventPoint(event)));
  }

  return (
    <MapSurface
      aria-label={accessibilityLabel}
      style={style}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDragPoint(getEventPoint(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={() => setDragPoint(null)}
    >
      <MapOverlay center={{ x: pinTip.x, y: pinTip.y - MAP_PIN_SIZE / 2 }}>
        <View role="img" aria-label="Map pin">
          <MapPin />
        </View>
      </MapOverlay>
    </MapSurface>
  );
}
