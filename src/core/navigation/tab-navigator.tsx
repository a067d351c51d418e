import { Tabs } from 'expo-router/js-tabs';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import type { Account } from '@/core/api';
import { useAccount } from '@/core/session';
import { colors, FloatingTabBar, type IconComponent } from '@/ui';

const TABS = [
  { name: 'index', label: 'Home', icon: HouseIcon, audience: 'owner' },
  { name: 'vets', label: 'Vets', icon: StethoscopeIcon, audience: 'owner' },
  { name: 'consult', label: 'Consult', icon: ChatsCircleIcon, audience: 'owner' },
  { name: 'schedule', label: 'Schedule', icon: CalendarCheckIcon, audience: 'vet' },
  { name: 'questions', label: 'Questions', icon: ChatsCircleIcon, audience: 'vet' },
  { name: 'articles', label: 'Articles', icon: BookOpenTextIcon, audience: 'everyone' },
  { name: 'profile', label: 'Profile', icon: PawPrintIcon, audience: 'everyone' },
  { name: 'moderation', label: 'Moderation', icon: ShieldCheckIcon, audience: 'moderator' },
] as const;

type Tab = (typeof TABS)[number];

interface TabNavigatorProps {
  badgeCounts?: Partial<Record<Tab['name'], number>>;
}

export function TabNavigator({ badgeCounts = {} }: TabNavigatorProps): ReactElement {
  const account = useAccount();
  const visibleTabs = TABS.filter((tab) => canOpenTab(account, tab)).map((tab) => ({
    ...tab,
    icon: getTabIcon(account, tab),
    badgeCount: badgeCounts[tab.name],
  }));

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={(props) => <FloatingTabBar {...props} tabs={visibleTabs} />}
    >
      {TABS.map((tab) => (
        <Tabs.Protected key={tab.name} guard={canOpenTab(account, tab)}>
          <Tabs.Screen name={tab.name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

function getTabIcon(account: Account, tab: Tab): IconComponent {
  return tab.name === 'profile' && account.role === 'vet' ? UserIcon : tab.icon;
}

function canOpenTab(account: Account, { audience }: Tab): boolean {
  if (audience === 'moderator') return account.isModerator;
  return audience === 'everyone' || audience === account.role;
}
