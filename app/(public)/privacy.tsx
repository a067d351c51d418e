import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/account/legal/legal-screen';
import { PRIVACY_NOTICE } from '@/features/account/legal/privacy-notice';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen document={PRIVACY_NOTICE} />;
}
