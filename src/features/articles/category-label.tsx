import type { ReactElement } from 'react';

import { categoryLabels } from '@/core/format';
import type { Category } from '@/core/queries/articles';
import { AppText } from '@/ui';

export function CategoryLabel({ category }: { category: Category }): ReactElement {
  return (
    <AppText variant="captionBold" color="primary">
      {categoryLabels[category]}
    </AppText>
  );
}
