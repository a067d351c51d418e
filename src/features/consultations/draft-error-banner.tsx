import type { ReactElement } from 'react';

import { EarlierVersionStoredError } from '@/core/api';
import { WriteErrorBanner } from '@/core/components';
import { Banner } from '@/ui';

/** Explains why a question or an answer was not posted. */
export function DraftErrorBanner({ error }: { error: Error | null }): ReactElement {
  if (!(error instanceof EarlierVersionStoredError)) return <WriteErrorBanner error={error} />;
  return (
    <Banner
      tone="warning"
      lead="Your earlier version went through after all."
      message="It can't be edited. Post again only if you want to add this one too."
    />
  );
}
