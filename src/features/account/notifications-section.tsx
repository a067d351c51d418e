import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useUpdateAccount } from '@/core/queries/account';
import { useAccount } from '@/core/session';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { useExactAlarmSetting } from '@/features/notifications/use-exact-alarm-setting';
import { type IconComponent, ListRow, RowGroup, Section, SwitchRow } from '@/ui';

interface PreferenceRowProps {
  name: 'pushEnabled' | 'emailEnabled';
  icon: IconComponent;
  title: string;
  subtitle: string;
}

export function NotificationsSection(): ReactElement {
  const { pushEnabled, role } = useAccount();
  const exactAlarmSetting = useExactAlarmSetting();
  return (
    <Section title="Notifications">
      {pushEnabled && <NotificationPermissionBanner trigger="when something needs you" />}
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
        {exactAlarmSetting.isRequired && (
          <ListRow
            icon={AlarmIcon}
            title="Alerts on time"
            subtitle="Allow “Alarms & reminders” in Android's settings"
            onPress={exactAlarmSetting.openSetting}
          />
        )}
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
