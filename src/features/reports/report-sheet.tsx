import type { ReactElement } from 'react';

import { type PostTarget, useCreateReport } from '@/core/queries/reports';
import { useToast } from '@/ui';

import { ReasonSheet } from './reason-sheet';

export function ReportSheet({ target, onClose }: { target: PostTarget; onClose: () => void }): ReactElement {
  const createReport = useCreateReport();
  const { showToast } = useToast();

  function handleSuccess({ resolved }: { resolved: boolean }): void {
    onClose();
    showToast(
      resolved
        ? { message: 'A moderator has already checked your report.', tone: 'info' }
        : { message: 'Report sent. A moderator will check it.' },
    );
  }

  return (
    <ReasonSheet
      title={`Report this ${target.targetType}`}
      message="The author won't know who reported it."
      confirmLabel="Send report"
      mutation={createReport}
      onConfirm={(reason) => createReport.mutate({ ...target, reason }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
