import type { ReactElement } from 'react';

import { EmptyState } from '@/ui';

interface NoOriginStateProps {
  onChooseCity: () => void;
  variant?: 'compact';
}

export function NoOriginState({ onChooseCity, variant }: NoOriginStateProps): ReactElement {
  return (
    <EmptyState
      artwork="search"
      variant={variant}
      title="Where should we look?"
      message="Choose a city, or use your phone's location."
      action={{ label: 'Choose where to search', onPress: onChooseCity }}
    />
  );
}
