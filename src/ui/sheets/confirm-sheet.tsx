import type { ReactElement, ReactNode } from 'react';

import { Button } from '../buttons/button';
import { Banner } from '../surfaces/banner';
import { AppText } from '../text/app-text';
import { Sheet, type SheetStateProps } from './sheet';

type ConfirmSheetProps = SheetStateProps & {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that the caller can show `isLoading` and `errorMessage`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string | null;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading = false,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}
