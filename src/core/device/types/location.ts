export interface Position {
  lat: number;
  lng: number;
}

export const POSITION_TIMEOUT_MS = 5000;

export interface LocationAdapter {
  /**
   * Requires the location permission. Resolves to null when location services are off or no position
   * arrives within `POSITION_TIMEOUT_MS`.
   */
  getCurrentPosition: () => Promise<Position | null>;
}
