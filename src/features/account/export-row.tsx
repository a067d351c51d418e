import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useExportAccountData } from '@/core/queries/account-data';
import { ListRow, Spinner } from '@/ui';

const ROW_PROPS = { icon: DownloadSimpleIcon, title: 'Export my data' };

export function ExportRow(): ReactElement {
  const exportData = useExportAccountData();
  const showErrorToast = useErrorToast();

  if (exportData.isPending) {
    return <ListRow {...ROW_PROPS} subtitle="Preparing your file…" trailing={<Spinner />} />;
  }
  return (
    <ListRow
      {...ROW_PROPS}
      subtitle="One zip file, photos included"
      onPress={() => exportData.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
