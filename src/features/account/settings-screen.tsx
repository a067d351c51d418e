import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/core/components';
import { useAccountQuery } from '@/core/queries/account';
import { useAccount } from '@/core/session';
import { appVersion } from '@/core/storage/app-version';
import { ListRow, RowGroup, Screen, Section, StackHeader } from '@/ui';

import { ExportRow } from './export-row';
import { NotificationsSection } from './notifications-section';

export function SettingsScreen(): ReactElement {
  const query = useAccountQuery();
  return (
    <Screen
      header={<StackHeader title="Settings and privacy" fallbackHref="/profile" />}
      banner={<OfflineBanner query={query} />}
    >
      <AccountSection />
      <NotificationsSection />
      <PrivacySection />
      <AboutSection />
      <RowGroup>
        <ListRow
          icon={TrashIcon}
          iconTone="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
    </Screen>
  );
}

function AccountSection(): ReactElement {
  const { email, name, role } = useAccount();
  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon={UserIcon}
          title="Your details"
          subtitle={name}
          subtitleLineCount={1}
          onPress={() => router.navigate(role === 'vet' ? '/vet-profile/edit' : '/profile/edit')}
        />
        <ListRow icon={EnvelopeSimpleIcon} title="Sign-in email" subtitle={email} />
      </RowGroup>
    </Section>
  );
}

function PrivacySection(): ReactElement {
  return (
    <Section title="Privacy">
      <RowGroup>
        <ListRow
          icon={ProhibitIcon}
          title="Blocked accounts"
          onPress={() => router.navigate('/settings/blocks')}
        />
        <ExportRow />
        <ListRow icon={LockSimpleIcon} title="Privacy notice" onPress={() => router.navigate('/privacy')} />
      </RowGroup>
    </Section>
  );
}

function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          icon={FileTextIcon}
          iconTone="neutral"
          title="Terms of use"
          onPress={() => router.navigate('/terms')}
        />
        <ListRow icon={InfoIcon} iconTone="neutral" title="Version" value={appVersion} />
      </RowGroup>
    </Section>
  );
}
