import type { ReactElement } from 'react';

import { Banner } from '@/ui';

export function AllergyBanner({ allergies }: { allergies: string | null }): ReactElement | null {
  return allergies === null ? null : <Banner tone="danger" lead="Allergies:" message={allergies} />;
}
