import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { type CSSProperties, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import type { StackRoutes } from '../../constants/routes';
import { useIsWide } from '../components/common/AppColumn';
import {
  LIST_PANE_WIDTH,
  PanesContext,
  TAB_RAIL_WIDTH,
} from '../components/threads/panes';

const SCENE: CSSProperties = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  display: 'flex',
  flexDirection: 'column',
};

/**
 * native-stack's web view hides a covered screen with `display: none`. Its lists
 * then measure as empty and lose their place. Here it keeps its layout, and in
 * a wide window Home stays in use beside a thread.
 */
function BrowserStack({
  children,
  screenLayout,
}: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    { children, screenLayout } as Parameters<typeof useNavigationBuilder>[1]
  );
  const isSplit = useIsWide();
  const top = state.routes[state.index];
  const openThreadId =
    isSplit && top?.name === 'Thread'
      ? (top.params as StackRoutes['Thread']).threadId.toLowerCase()
      : null;
  const panes = useMemo(
    () => ({ isSplit, openThreadId }),
    [isSplit, openThreadId]
  );

  return (
    <NavigationContent>
      <PanesContext value={panes}>
        <View style={{ flex: 1 }}>
          {state.routes.map((route, index) => {
            const isShown = route === top || (index === 0 && !!openThreadId);
            const isPane = isSplit && route.name === 'Thread';
            return (
              <div
                key={route.key}
                inert={!isShown}
                aria-hidden={!isShown}
                style={{
                  ...SCENE,
                  left: isPane ? TAB_RAIL_WIDTH + LIST_PANE_WIDTH : 0,
                  visibility: isShown ? 'visible' : 'hidden',
                }}
              >
                {descriptors[route.key]?.render()}
              </div>
            );
          })}
        </View>
      </PanesContext>
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(BrowserStack)();
