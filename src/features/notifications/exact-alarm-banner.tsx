import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { useStoredState } from '@/core/storage/use-stored-state';
import { Banner } from '@/ui';

import { useExactAlarmSetting } from './use-exact-alarm-setting';

const flagSchema = z.boolean();

/** The app cannot read the setting, so the banner stays until the user has opened it once. */
export function ExactAlarmBanner(): ReactElement | null {
  const { isRequired, openSetting } = useExactAlarmSetting();
  const [hasOpenedSetting, setHasOpenedSetting] = useStoredState('hasOpenedExactAlarmSetting', flagSchema);
  if (!isRequired || hasOpenedSetting) return null;

  function openAndDismiss(): void {
    setHasOpenedSetting(true);
    openSetting();
  }

  return (
    <Banner
      tone="info"
      icon={AlarmIcon}
      message="Android may delay your alerts until you allow “Alarms & reminders” for Tailwell."
      action={{ label: 'Open settings', onPress: openAndDismiss }}
    />
  );
}
