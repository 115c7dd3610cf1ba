import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const SETTLE_MS = 2_000;

/** Never stops: iOS cancels its only monitor when the last listener leaves. */
export function watchConnection(report: (online: boolean) => void): void {
  // Android's event can say "connected" on a disconnect, so ask afresh.
  const check = (): void => {
    getNetworkStateAsync().then(
      state => report(state.isConnected !== false),
      () => report(true)
    );
  };
  addNetworkStateListener(() => {
    check();
    // Android announces a network before it is the active one, and never again.
    setTimeout(check, SETTLE_MS);
  });
  AppState.addEventListener('change', check);
  check();
}
