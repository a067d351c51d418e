import { type ReactElement, useState } from 'react';

import { WriteErrorBanner } from '@/core/components';
import type { ReportReason } from '@/core/queries/reports';
import { AppText, Button, OptionList, Sheet } from '@/ui';

import { REPORT_REASON_OPTIONS } from './report-reasons';

interface ReasonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  initialReason?: ReportReason;
  mutation: { isPending: boolean; error: Error | null };
  onConfirm: (reason: ReportReason) => void;
  onClose: () => void;
}

/** Asks what is wrong with a post. It is open for as long as it is mounted. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  initialReason,
  mutation,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactElement {
  const [reason, setReason] = useState(initialReason);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={
        <>
          <WriteErrorBanner error={mutation.error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={mutation.isPending}
            disabledReason={reason ? undefined : 'Choose a reason first.'}
            onPress={() => reason && onConfirm(reason)}
          />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      <OptionList options={REPORT_REASON_OPTIONS} value={reason} onChange={setReason} />
    </Sheet>
  );
}
