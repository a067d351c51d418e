import type { Position } from './types/location';
import type { EdgePadding, MapMarker } from './types/map';

/** About 650 m of latitude. Without a minimum, a single position would be shown at the maximum zoom level. */
const MIN_SPAN_DEGREES = 0.006;

/** Keeps the view of a marker on the edge of the region fully visible. */
export const MARKER_MARGIN = 48;

export const NO_EDGE_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function getRange(values: number[]): { center: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, span: Math.max(maximum - minimum, MIN_SPAN_DEGREES) };
}

/** Returns the smallest region that contains `markers` and `userPosition`, or undefined when there are none. */
export function getEnclosingRegion(
  markers: Pick<MapMarker, 'position'>[],
  userPosition?: Position,
): MapRegion | undefined {
  const positions = markers.map((marker) => marker.position).concat(userPosition ?? []);
  if (positions.length === 0) {
    return undefined;
  }
  const latitudeRange = getRange(positions.map((position) => position.lat));
  const longitudeRange = getRange(positions.map((position) => position.lng));
  return {
    latitude: latitudeRange.center,
    longitude: longitudeRange.center,
    latitudeDelta: latitudeRange.span,
    longitudeDelta: longitudeRange.span,
  };
}

export function getStreetLevelRegion({ lat, lng }: Position): MapRegion {
  return { latitude: lat, longitude: lng, latitudeDelta: MIN_SPAN_DEGREES, longitudeDelta: MIN_SPAN_DEGREES };
}
