import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useUpdateAccount } from '@/core/queries/account';
import { useAccount } from '@/core/session';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { type IconComponent, RowGroup, Section, SwitchRow } from '@/ui';

interface PreferenceRowProps {
  name: 'pushEnabled' | 'emailEnabled';
  icon: IconComponent;
  title: string;
  subtitle: string;
}

export function NotificationsSection(): ReactElement {
  const { pushEnabled, role } = useAccount();
  return (
    <Section title="Notifications">
      {pushEnabled && <NotificationPermissionBanner reason="Allow Tailwell to show alerts on this phone." />}
      <RowGroup>
        <PreferenceRow
          name="pushEnabled"
          icon={BellIcon}
          title="Phone alerts"
          subtitle={role === 'vet' ? 'Requests and changes to visits' : 'Reminders, visits and answers'}
        />
        <PreferenceRow
          name="emailEnabled"
          icon={PaperPlaneTiltIcon}
          title="Email updates"
          subtitle="Only when you miss an update"
        />
      </RowGroup>
    </Section>
  );
}

function PreferenceRow({ name, ...rowProps }: PreferenceRowProps): ReactElement {
  const account = useAccount();
  const update = useUpdateAccount();
  const showErrorToast = useErrorToast();
  return (
    <SwitchRow
      {...rowProps}
      isOn={update.isPending ? update.variables[name] === true : account[name]}
      isDisabled={update.isPending}
      onChange={(isOn) => update.mutate({ [name]: isOn }, { onError: showErrorToast })}
    />
  );
}
