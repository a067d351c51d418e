import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { Position } from '@/core/device/types/location';
import { type GeocodeMatch, useGeocodeMatch } from '@/core/queries/geocoding';
import { useDebouncedValue } from '@/core/time';

import type { VetProfileForm } from './vet-profile-form';

export interface ClinicPin {
  position: Position | null;
  error: string | undefined;
  /** The address's match, while the pin follows the address. */
  followedMatch: GeocodeMatch | null;
  /** The address's match, when the address was edited after the vet placed the pin. */
  suggestedMatch: GeocodeMatch | null;
  isAddressUnmatched: boolean;
  hasLookupFailed: boolean;
  setPinPosition: (position: Position) => void;
}

/** The pin follows the typed address until the vet places it. After that, an edit never moves it by itself. */
export function useClinicPin({ control, getValues, setValue }: VetProfileForm): ClinicPin {
  const { field, fieldState } = useController({ control, name: 'position' });
  const address = useDebouncedValue(useWatch({ control, name: 'address' }).trim());
  const [addressAtPlacement, setAddressAtPlacement] = useState(field.value ? address : null);
  const { data: match = null, isSuccess, isError } = useGeocodeMatch(address);

  const isPositionManual = addressAtPlacement !== null;
  const followedMatch = isPositionManual ? null : match;

  // Without a match the pin is removed: the match of "14 Bath" is not the position of "14 Bath Road".
  const followMatch = useEffectEvent((newMatch: GeocodeMatch | null) => {
    if (newMatch) field.onChange({ lat: newMatch.lat, lng: newMatch.lng });
    else setValue('position', null);
  });
  useEffect(() => {
    if (!isPositionManual) followMatch(match);
  }, [isPositionManual, match]);

  function setPinPosition({ lat, lng }: Position): void {
    setAddressAtPlacement(getValues('address').trim());
    field.onChange({ lat, lng });
  }

  return {
    position: field.value,
    error: fieldState.error?.message,
    followedMatch,
    suggestedMatch: isPositionManual && address !== addressAtPlacement ? match : null,
    isAddressUnmatched: address !== '' && isSuccess && match === null,
    hasLookupFailed: isError,
    setPinPosition,
  };
}
