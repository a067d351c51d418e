import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from './icon-button';

type MoreButtonProps = Pick<IconButtonProps, 'onPress' | 'variant'> & { label?: string };

/** The button that opens an ActionSheet. */
export function MoreButton({ label = 'More options', ...buttonProps }: MoreButtonProps): ReactElement {
  return <IconButton {...buttonProps} icon={DotsThreeIcon} iconWeight="bold" label={label} />;
}
