import type { ReactElement } from 'react';

import { PickerField, useSheetState } from '@/ui';

import { CitySheet } from './city-sheet';

interface CityFieldProps {
  /** The label of a city, which is what the API stores. Empty when none is chosen. */
  value: string;
  onChange: (cityLabel: string) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: CityFieldProps): ReactElement {
  const sheet = useSheetState();
  return (
    <>
      <PickerField
        label="City"
        placeholder="Choose your city"
        hint="We show vets near it when your location is off."
        value={value}
        error={error}
        onPress={sheet.open}
      />
      <CitySheet {...sheet.props} onSelect={(city) => onChange(city.label)} />
    </>
  );
}
