import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/account/legal/legal-screen';
import { TERMS } from '@/features/account/legal/terms';

export default function TermsRoute(): ReactElement {
  return <LegalScreen document={TERMS} />;
}
