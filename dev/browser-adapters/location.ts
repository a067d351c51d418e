import { POSITION_TIMEOUT_MS, type LocationAdapter, type Position } from '@/core/device/types/location';

function getCurrentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    // The `timeout` option of the Geolocation API excludes the time that the browser's own prompt is open.
    setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
    );
  });
}

export const browserLocation: LocationAdapter = { getCurrentPosition };
