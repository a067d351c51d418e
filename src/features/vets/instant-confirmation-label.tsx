import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';

import { IconLabel } from '@/ui';

export function InstantConfirmationLabel({ isCentered }: { isCentered?: boolean }): ReactElement {
  return (
    <IconLabel
      label="Instant confirmation"
      icon={LightningIcon}
      iconWeight="fill"
      variant="captionBold"
      color="primary"
      isCentered={isCentered}
    />
  );
}
