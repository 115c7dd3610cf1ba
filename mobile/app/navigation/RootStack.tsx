import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Platform } from 'react-native';
import type { StackRoutes } from '../../constants/routes';
import { useLiveEvents } from '../../hooks/threads/useLiveEvents';
import { useLook } from '../../hooks/common/useLook';
import { usePushDelivery } from '../../hooks/account/usePushDelivery';
import { useUnreadInTitle } from '../../hooks/account/useUnreadInTitle';
import type { Look } from '../../styles/look';
import { AppColumn } from '../components/common/AppColumn';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { ScreenNotices } from '../components/common/ScreenFrame';
import { OutboxNotice } from '../components/outbox/OutboxNotice';
import { PanesContext } from '../components/threads/panes';
import CompanyPageScreen from '../screens/CompanyPageScreen';
import { LINKING } from './linking';
import { prepareForOffline, SCREENS } from './screens';
import { Stack } from './stack';
import { HomeTabs } from './tabs';

const NOTICES = <OutboxNotice />;

// Not a modal: iOS would present the thread that replaces it as one too.
const RECORDER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
  // Android films the way the screen is turned. This turns it with auto-rotate off.
  orientation: Platform.select({ android: 'all' }),
};

function navigationTheme({ colors, isDark }: Look): Theme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

/** The thread or company that a screen is about, if any. */
function subjectOf(params: object | undefined): string | undefined {
  const { threadId, slug }: { threadId?: string; slug?: string } = {
    ...params,
  };
  return threadId ?? slug;
}

/** Beneath a linked screen, Home waits its turn to load its script and lists. */
function Home(): ReactElement | null {
  const { openThreadId } = useContext(PanesContext);
  const isShown = useIsFocused() || openThreadId !== null;
  const [wasShown, setShown] = useState(isShown);
  if (isShown && !wasShown) setShown(true);
  return wasShown ? <HomeTabs /> : null;
}

function Scene({
  name,
  children,
}: {
  name: keyof StackRoutes;
  children: ReactNode;
}): ReactElement {
  const { isSplit } = useContext(PanesContext);
  const isPane = isSplit && (name === 'Home' || name === 'Thread');
  // Beside the list, a thread leaves the app's notices to it.
  const notices = isSplit && name === 'Thread' ? null : NOTICES;
  return (
    <AppColumn wide={isPane || name === 'CompanyPage'}>
      <ScreenNotices value={notices}>{children}</ScreenNotices>
    </AppColumn>
  );
}

export function RootStack(): ReactElement {
  const look = useLook();
  const theme = useMemo(() => navigationTheme(look), [look]);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setReady] = useState(false);

  const threads = useMemo(() => {
    const isShowing = (threadId: string): boolean => {
      const route = navigation.getCurrentRoute();
      return route?.name === 'Thread' && subjectOf(route.params) === threadId;
    };
    const show = (threadId: string): void => {
      if (isShowing(threadId)) return;
      navigation.dispatch(StackActions.push('Thread', { threadId }));
    };
    return { isShowing, show };
  }, [navigation]);
  usePushDelivery(isReady ? threads : null);
  useUnreadInTitle();
  useLiveEvents();
  useEffect(prepareForOffline, []);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route, navigation: screen }) => (
          // A link can point an open screen at another thread or company. The
          // key then keeps the first one's draft and player out of the second.
          <CrashBoundary
            key={subjectOf(route.params)}
            onBack={route.name === 'Home' ? undefined : screen.goBack}
          >
            <Scene name={route.name}>{children}</Scene>
          </CrashBoundary>
        )}
      >
        <Stack.Screen name='Home' component={Home} />
        <Stack.Screen name='CompanyPage' component={CompanyPageScreen} />
        <Stack.Screen name='Thread' component={SCREENS.Thread} />
        <Stack.Screen name='Plan' component={SCREENS.Plan} />
        <Stack.Screen
          name='Recorder'
          component={SCREENS.Recorder}
          options={RECORDER_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
