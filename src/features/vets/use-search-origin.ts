import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import type { Account } from '@/core/api';
import { useAdapters } from '@/core/device/adapters';
import type { Position } from '@/core/device/types/location';
import type { PermissionStatus } from '@/core/device/types/permissions';
import { usePermission } from '@/core/device/use-permission';
import { queryKeys } from '@/core/queries/query-keys';
import { useAccount } from '@/core/session';
import { useStoredState } from '@/core/storage/use-stored-state';

const POSITION_STALE_TIME_MS = 5 * 60_000;

/** About 100 m: GPS jitter seldom starts a new search, and the server never gets an exact position. */
const POSITION_DECIMAL_COUNT = 3;

const originSchema = z.object({
  position: z.object({ lat: z.number(), lng: z.number() }),
  /** Null for the device's position. */
  cityLabel: z.string().nullable(),
});
export type SearchOrigin = z.output<typeof originSchema>;

export interface SearchOriginState {
  /** Null while locating, and when there is neither a position nor a city. */
  origin: SearchOrigin | null;
  isLocating: boolean;
  /** Why the device's position is not used. Null when it is, or when the user has selected a city. */
  fallbackReason: Exclude<PermissionStatus, 'granted'> | 'unavailable' | null;
  selectCity: (city: Position & { label: string }) => void;
  /** Resolves to false when the user refuses the permission prompt. */
  selectDevicePosition: () => Promise<boolean>;
}

/** Distances are measured from the selected city, else the device's position, else the account's city. */
export function useSearchOrigin(): SearchOriginState {
  const account = useAccount();
  const { location } = useAdapters();
  const { status, requestPermission, openSettings } = usePermission('location');
  const [selectedCity, setSelectedCity] = useStoredState('searchCity', originSchema);
  const positionQuery = useQuery({
    queryKey: queryKeys.devicePosition,
    queryFn: location.getCurrentPosition,
    enabled: status === 'granted' && !selectedCity,
    staleTime: POSITION_STALE_TIME_MS,
  });

  function selectCity({ lat, lng, label }: Position & { label: string }): void {
    setSelectedCity({ position: { lat, lng }, cityLabel: label });
  }

  async function selectDevicePosition(): Promise<boolean> {
    if (status === 'blocked') await openSettings();
    else if ((await requestPermission()) === 'granted') void positionQuery.refetch();
    else return false;

    setSelectedCity(undefined);
    return true;
  }

  const state = { isLocating: false, fallbackReason: null, selectCity, selectDevicePosition };
  if (selectedCity) return { ...state, origin: selectedCity };
  if (status === undefined) return { ...state, origin: null, isLocating: true };
  if (status !== 'granted') return { ...state, origin: getAccountOrigin(account), fallbackReason: status };
  if (positionQuery.data) return { ...state, origin: getDeviceOrigin(positionQuery.data) };
  if (positionQuery.isFetching) return { ...state, origin: null, isLocating: true };
  return { ...state, origin: getAccountOrigin(account), fallbackReason: 'unavailable' };
}

function getAccountOrigin({ city, cityLocation }: Account): SearchOrigin | null {
  return cityLocation && { position: cityLocation, cityLabel: city };
}

function getDeviceOrigin({ lat, lng }: Position): SearchOrigin {
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(POSITION_DECIMAL_COUNT));
  return { position: { lat: roundDegrees(lat), lng: roundDegrees(lng) }, cityLabel: null };
}
