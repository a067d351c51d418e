import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/ui';

import { clearAttributeFilters, type FilterProps, findWiderRadius, hasAttributeFilter } from './vet-filters';

interface NoVetsStateProps extends FilterProps {
  onChooseCity: () => void;
  variant?: 'compact';
}

export function NoVetsState({
  filters,
  onFiltersChange,
  onChooseCity,
  variant,
}: NoVetsStateProps): ReactElement {
  const widerRadiusKm = findWiderRadius(filters.radius);
  const isFiltered = hasAttributeFilter(filters);
  const suggestion = widerRadiusKm
    ? {
        message: 'Try a wider distance.',
        action: {
          label: `Search within ${widerRadiusKm} km`,
          onPress: () => onFiltersChange({ ...filters, radius: widerRadiusKm }),
        },
      }
    : { message: 'Try another town or city.', action: { label: 'Choose a city', onPress: onChooseCity } };

  return (
    <EmptyState
      artwork="search"
      variant={variant}
      title={`${isFiltered ? 'No matching vets' : 'No vets'} within ${filters.radius} km`}
      {...suggestion}
    >
      {isFiltered && (
        <Button
          label="Clear filters"
          variant="text"
          size="small"
          onPress={() => onFiltersChange(clearAttributeFilters(filters))}
        />
      )}
    </EmptyState>
  );
}
