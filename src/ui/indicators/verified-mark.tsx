import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../images/app-icon';

export function VerifiedMark(): ReactElement {
  return (
    <View accessible role="img" aria-label="Verified vet">
      <AppIcon icon={SealCheckIcon} size="sm" color="verified" weight="fill" />
    </View>
  );
}
