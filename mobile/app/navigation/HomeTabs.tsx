import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { TabActions, useIsFocused } from '@react-navigation/native';
import type { Role } from '@voicemail/contract';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '../../constants/routes';
import { useLook } from '../../hooks/common/useLook';
import { useSession } from '../../hooks/account/useSession';
import { useUnreadCounts } from '../../hooks/threads/useUnreadCounts';
import { AppColumn } from '../components/common/AppColumn';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { Icon, type IconName } from '../components/common/Icon';
import { AboveTabBar } from '../components/common/ScreenFrame';
import { DraftNotice } from '../components/recorder/DraftNotice';
import { PanesContext, TAB_RAIL_WIDTH } from '../components/threads/panes';
import { SCREENS } from './screens';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;
const MOST_COUNTED = 99;
const AS_ROLE = { caller: 'as a customer', holder: 'for your business' };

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

const isList = (name: string): boolean =>
  name === 'Inbox' || name === 'Conversations';

type Badge = Pick<
  BottomTabNavigationOptions,
  'tabBarAccessibilityLabel' | 'tabBarBadge'
>;

/** The list counts what is unread in it. Settings, where the role is switched, counts the rest. */
function badgeOf(
  name: Tab['name'],
  role: Role,
  unread: Record<Role, number>
): Badge {
  const otherRole = role === 'holder' ? 'caller' : 'holder';
  const count = isList(name)
    ? unread[role]
    : name === 'Settings' && unread[otherRole];
  if (!count) return { tabBarAccessibilityLabel: name };
  const where = isList(name) ? '' : ` ${AS_ROLE[otherRole]}`;
  return {
    tabBarAccessibilityLabel: `${name}, ${count} unread${where}`,
    tabBarBadge: count > MOST_COUNTED ? `${MOST_COUNTED}+` : count,
  };
}

function TabBar(props: BottomTabBarProps): ReactElement {
  const { isSplit, openThreadId } = useContext(PanesContext);
  const { state, navigation } = props;
  const list = state.routeNames.find(isList);

  // However a thread was opened, the list is the tab beside it.
  useEffect(() => {
    if (openThreadId && list) navigation.dispatch(TabActions.jumpTo(list));
  }, [openThreadId, list, navigation]);

  return (
    <>
      {!isSplit && <DraftNotice />}
      <BottomTabBar {...props} />
    </>
  );
}

function TabScene({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  const { isSplit } = useContext(PanesContext);
  const isFocused = useIsFocused();
  return (
    <AppColumn wide={isSplit && isList(name)}>
      <AboveTabBar value>
        <CrashBoundary>{children}</CrashBoundary>
      </AboveTabBar>
      {isSplit && isFocused && <DraftNotice />}
    </AppColumn>
  );
}

export function HomeTabs(): ReactElement {
  const { colors } = useLook();
  const insets = useSafeAreaInsets();
  const { role } = useSession().user;
  const unread = useUnreadCounts();
  const { isSplit, openThreadId } = useContext(PanesContext);
  const list = TABS[role].find(tab => isList(tab.name));

  return (
    <Tabs.Navigator
      initialRouteName={openThreadId ? list?.name : undefined}
      screenLayout={({ children, route }) => (
        <TabScene name={route.name}>{children}</TabScene>
      )}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.secondary,
        ...(isSplit
          ? {
              tabBarPosition: 'left',
              tabBarVariant: 'material',
              tabBarActiveBackgroundColor: colors.accentTint,
              tabBarStyle: {
                width: TAB_RAIL_WIDTH,
                paddingStart: 6,
                paddingEnd: 6,
              },
            }
          : { tabBarStyle: { height: BAR_HEIGHT + insets.bottom } }),
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 12,
          lineHeight: 16,
          // "Conversations" needs the rail's padding too.
          ...(isSplit && { maxWidth: TAB_RAIL_WIDTH, marginHorizontal: -8 }),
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
      tabBar={props => <TabBar {...props} />}
    >
      {TABS[role].map(tab => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.screen}
          options={{
            ...badgeOf(tab.name, role, unread),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={tab.icon}
                size={22}
                color={focused ? 'accent' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
