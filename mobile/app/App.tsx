import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { watchLinks } from '../services/links/pendingLink';
import { createQueryClient } from '../services/sync/queryCache';
import { SessionProvider } from '../store/session';
import { watchSpaceKey } from '../utils/spaceKey';
import { ConfirmHost } from './components/common/ConfirmHost';
import { CrashBoundary } from './components/common/CrashBoundary';
import { DoubleTapGuard } from './components/common/DoubleTapGuard';
import { SessionGate } from './navigation/SessionGate';

// A browser has none yet, and without any the first frame would be blank.
const FIRST_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App(): ReactElement {
  // Serves Welcome only: each account brings a client of its own.
  const [signedOutClient] = useState(createQueryClient);
  useEffect(watchLinks, []);
  useEffect(watchSpaceKey, []);
  useEffect(() => () => signedOutClient.clear(), [signedOutClient]);
  return (
    <SafeAreaProvider initialMetrics={FIRST_METRICS}>
      <StatusBar style='auto' />

      <DoubleTapGuard>
        <CrashBoundary>
          <QueryClientProvider client={signedOutClient}>
            <SessionProvider>
              <SessionGate />
            </SessionProvider>
          </QueryClientProvider>
        </CrashBoundary>

        <ConfirmHost />
      </DoubleTapGuard>
    </SafeAreaProvider>
  );
}
