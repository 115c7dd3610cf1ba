import {
  BottomTabBar,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { Role } from '@voicemail/contract';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '../../constants/routes';
import { useLook } from '../../hooks/common/useLook';
import { useSession } from '../../hooks/account/useSession';
import { useUnreadCounts } from '../../hooks/threads/useUnreadCounts';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { Icon, type IconName } from '../components/common/Icon';
import { DraftNotice } from '../components/recorder/DraftNotice';
import { SCREENS } from './screens';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;
const MOST_COUNTED = 99;

interface Tab {
  name: keyof TabRoutes;
  icon: IconName;
  screen: ComponentType;
}

const SETTINGS: Tab = {
  name: 'Settings',
  icon: 'cog',
  screen: SCREENS.Settings,
};

const TABS: Record<Role, Tab[]> = {
  caller: [
    { name: 'Find', icon: 'search', screen: SCREENS.Find },
    { name: 'Conversations', icon: 'comments', screen: SCREENS.Conversations },
    SETTINGS,
  ],
  holder: [
    { name: 'Inbox', icon: 'inbox', screen: SCREENS.Conversations },
    { name: 'Greetings', icon: 'video-camera', screen: SCREENS.Greetings },
    { name: 'Company', icon: 'briefcase', screen: SCREENS.Company },
    SETTINGS,
  ],
};

function tabOptions(
  { name, icon, screen }: Tab,
  unread: number
): BottomTabNavigationOptions {
  const count = screen === SCREENS.Conversations ? unread : 0;
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={22} color={focused ? 'accent' : 'secondary'} />
    ),
    tabBarAccessibilityLabel: count ? `${name}, ${count} unread` : name,
    tabBarBadge: count > MOST_COUNTED ? `${MOST_COUNTED}+` : count || undefined,
  };
}

export function HomeTabs(): ReactElement | null {
  const { colors } = useLook();
  const insets = useSafeAreaInsets();
  const { role } = useSession().user;
  const unread = useUnreadCounts()[role];

  // Beneath a linked screen, Home waits its turn to load its script and lists.
  const isFocused = useIsFocused();
  const [wasShown, setShown] = useState(isFocused);
  if (isFocused && !wasShown) setShown(true);
  if (!wasShown) return null;

  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 12,
          lineHeight: 16,
          fontWeight: '600',
        },
        tabBarBadgeStyle: {
          color: colors.onAccent,
          fontWeight: '700',
          fontSize: 11,
          fontFamily: 'System',
          end: -8,
        },
      }}
      tabBar={props => (
        <>
          <DraftNotice />
          <BottomTabBar {...props} />
        </>
      )}
    >
      {TABS[role].map(tab => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.screen}
          options={tabOptions(tab, unread)}
        />
      ))}
    </Tabs.Navigator>
  );
}
