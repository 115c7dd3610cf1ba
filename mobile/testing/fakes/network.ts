const listeners = new Set<(state: object) => void>();
let isConnected = true;

export const phoneNetwork = {
  /** Changes what the phone reports. Requests still reach the server. */
  setConnected(connected: boolean) {
    isConnected = connected;
    // As on Android, the event can't be trusted to say which way it went.
    listeners.forEach(listener => listener({ isConnected: true }));
  },
  /** As Android may: the event comes first, and the network a moment later. */
  async connectLate() {
    phoneNetwork.setConnected(false);
    await Promise.resolve();
    isConnected = true;
  },
  reset() {
    isConnected = true;
  },
};

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener: (state: object) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
