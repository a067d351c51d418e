import type { MapRegion } from '@/core/device/map-region';
import type { Position } from '@/core/device/types/location';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  convertToPoint: (position: Position) => Point;
  convertToPosition: (point: Point) => Position;
}

/** Creates the equirectangular projection that centres `region` in `frame` at the largest scale that fits. */
export function createProjection(region: MapRegion, frame: Point & Size): Projection {
  const longitudeRatio = Math.cos((region.latitude * Math.PI) / 180);
  const latitudeScale = Math.min(
    frame.height / region.latitudeDelta,
    frame.width / (region.longitudeDelta * longitudeRatio),
  );
  const longitudeScale = latitudeScale * longitudeRatio;
  const center = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };

  return {
    convertToPoint: ({ lat, lng }) => ({
      x: center.x + (lng - region.longitude) * longitudeScale,
      y: center.y - (lat - region.latitude) * latitudeScale,
    }),
    convertToPosition: ({ x, y }) => ({
      lat: region.latitude - (y - center.y) / latitudeScale,
      lng: region.longitude + (x - center.x) / longitudeScale,
    }),
  };
}
