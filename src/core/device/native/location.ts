import * as Location from 'expo-location';

import { POSITION_TIMEOUT_MS, type LocationAdapter, type Position } from '../types/location';

const MAX_CACHED_POSITION_AGE_MS = 60_000;

const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  // With location services off, Android would otherwise open its dialog on each automatic refetch.
  mayShowUserSettingsDialog: false,
};

async function readPosition(): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
  return { lat: coords.latitude, lng: coords.longitude };
}

// expo-location has no timeout option, and rejects when location services are off.
function getCurrentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationAdapter = { getCurrentPosition };
