import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useUpdateAutoAccept, useVetProfile } from '@/core/queries/vet-profile';
import { SwitchRow } from '@/ui';

export function AutoAcceptRow(): ReactElement {
  const { data: profile } = useVetProfile();
  const update = useUpdateAutoAccept();
  const showErrorToast = useErrorToast();

  return (
    <SwitchRow
      icon={LightningIcon}
      title="Instant confirmation"
      subtitle="Auto-accept new requests"
      isOn={update.isPending ? update.variables : profile?.isAutoAcceptEnabled === true}
      isDisabled={profile === undefined || update.isPending}
      onChange={(isEnabled) => update.mutateAsync(isEnabled).catch(showErrorToast)}
    />
  );
}
