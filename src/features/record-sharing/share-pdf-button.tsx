import { useMutation } from '@tanstack/react-query';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';

import { useAdapters } from '@/core/device/adapters';
import type { PetRecord } from '@/core/queries/pets';
import { useAccount } from '@/core/session';
import { getToday } from '@/core/time';
import { IconButton, useToast } from '@/ui';

import { renderHealthSummary } from './health-summary/document';

interface SharePdfButtonProps {
  record: PetRecord;
  variant: 'muted' | 'raised';
}

/** Builds the PDF on the phone from `record`, so it needs no connection. */
export function SharePdfButton({ record, variant }: SharePdfButtonProps): ReactElement {
  const { sharing } = useAdapters();
  const owner = useAccount();
  const { showToast } = useToast();
  const sharePdf = useMutation({
    mutationFn: () =>
      sharing.sharePdf({
        html: renderHealthSummary(record, owner, getToday()),
        fileName: `${record.pet.name} health summary.pdf`,
      }),
    onError: () => showToast({ tone: 'error', message: "We couldn't create the PDF. Please try again." }),
  });

  return (
    <IconButton
      icon={ExportIcon}
      label="Share as PDF"
      variant={variant}
      isDisabled={sharePdf.isPending}
      onPress={() => sharePdf.mutate()}
    />
  );
}
