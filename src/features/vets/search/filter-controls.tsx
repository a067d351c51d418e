import type { ReactElement } from 'react';

import { listOptions, specialtyLabels } from '@/core/format';
import { Chip, ChipRow, type Option, OptionSheet, SearchField, useSheetState } from '@/ui';

import { type FilterProps, RADII_KM } from './vet-filters';

const MAX_NAME_LENGTH = 100;

const RADIUS_OPTIONS = RADII_KM.map((radiusKm) => ({ value: radiusKm, label: `Within ${radiusKm} km` }));
const SPECIALTY_OPTIONS = [{ value: undefined, label: 'Any specialty' }, ...listOptions(specialtyLabels)];
const RATING_OPTIONS = [
  { value: undefined, label: 'Any rating' },
  ...[4.5, 4, 3].map((rating) => ({ value: rating, label: `${rating} stars and up` })),
];

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function NameSearchField({
  filters,
  onFiltersChange,
  variant,
}: FilterProps & { variant?: 'raised' }): ReactElement {
  return (
    <SearchField
      placeholder="Vet or clinic name"
      variant={variant}
      maxLength={MAX_NAME_LENGTH}
      value={filters.name ?? ''}
      onChangeText={(name) => onFiltersChange({ ...filters, name })}
    />
  );
}

export function FilterChips({ filters, onFiltersChange }: FilterProps): ReactElement {
  return (
    <ChipRow>
      <FilterChip
        title="Distance"
        options={RADIUS_OPTIONS}
        value={filters.radius}
        onChange={(radius) => onFiltersChange({ ...filters, radius })}
      />
      <FilterChip
        title="Specialty"
        options={SPECIALTY_OPTIONS}
        value={filters.specialty}
        onChange={(specialty) => onFiltersChange({ ...filters, specialty })}
      />
      <FilterChip
        title="Rating"
        options={RATING_OPTIONS}
        value={filters.minRating}
        onChange={(minRating) => onFiltersChange({ ...filters, minRating })}
      />
    </ChipRow>
  );
}

function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const { title, options, value } = props;
  const sheet = useSheetState();
  const selectedOption = value === undefined ? undefined : options.find((option) => option.value === value);
  return (
    <>
      <Chip
        hasDropdown
        label={selectedOption?.label ?? title}
        isSelected={selectedOption !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet {...sheet.props} {...props} />
    </>
  );
}
