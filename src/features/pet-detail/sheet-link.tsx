import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/ui';

interface SheetLinkProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  href: Href;
  onClose: () => void;
}

/** A button in a sheet that opens another screen. It closes the sheet, which would otherwise cover that screen. */
export function SheetLink({ href, onClose, ...buttonProps }: SheetLinkProps): ReactElement {
  function openScreen(): void {
    onClose();
    router.navigate(href);
  }
  return <Button {...buttonProps} onPress={openScreen} />;
}
