import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { getEnclosingRegion, MARKER_MARGIN, NO_EDGE_PADDING } from '@/core/device/map-region';
import { PositionDot } from '@/core/device/position-dot';
import type { EdgePadding, MarkerMapProps } from '@/core/device/types/map';

import { MapOverlay } from './map-overlay';
import { MapSurface } from './map-surface';
import { createProjection, type Point, type Size } from './projection';

function getMarkerFrame(size: Size, padding: EdgePadding): Point & Size {
  return {
    x: padding.left + MARKER_MARGIN,
    y: padding.top + MARKER_MARGIN,
    width: Math.max(0, size.width - padding.left - padding.right - 2 * MARKER_MARGIN),
    height: Math.max(0, size.height - padding.top - padding.bottom - 2 * MARKER_MARGIN),
  };
}

export function BrowserMarkerMap({
  accessibilityLabel,
  markers,
  userPosition,
  edgePadding = NO_EDGE_PADDING,
  isInteractive = true,
  style,
}: MarkerMapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const region = getEnclosingRegion(markers, userPosition);
  const projection = region && size && createProjection(region, getMarkerFrame(size, edgePadding));

  return (
    <MapSurface
      aria-label={accessibilityLabel}
      style={[style, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {projection && userPosition && (
        <MapOverlay center={projection.convertToPoint(userPosition)}>
          <PositionDot />
        </MapOverlay>
      )}
      {projection &&
        markers.map((marker) => (
          <MapOverlay
            key={marker.id}
            center={projection.convertToPoint(marker.position)}
            zIndex={marker.isSelected ? 2 : 1}
          >
            <Pressable
              role={marker.onPress ? 'button' : 'img'}
              tabIndex={marker.onPress ? 0 : -1}
              aria-label={marker.accessibilityLabel}
              onPress={marker.onPress}
            >
              {marker.content}
            </Pressable>
          </MapOverlay>
        ))}
    </MapSurface>
  );
}
