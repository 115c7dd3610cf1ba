import type { WorkerRequest } from './workerMessages';
import type { Notifier } from './types';

// Phone browsers show notifications only through a service worker, and an
// insecure origin has none.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

async function askWorker(request: WorkerRequest): Promise<void> {
  (await navigator.serviceWorker.ready).active?.postMessage(request);
}

export const notifier: Notifier = {
  isSupported,
  isPermitted: async () => isSupported && Notification.permission === 'granted',
  requestPermission: async () =>
    isSupported && (await Notification.requestPermission()) === 'granted',
  getDeviceToken: async () => null,
  show: (accountKey, message) =>
    askWorker({ type: 'show', accountKey, message }),
  onTap: listener => {
    if (!isSupported) return () => {};
    const handle = ({ data }: MessageEvent<string>): void => listener(data);
    navigator.serviceWorker.addEventListener('message', handle);
    return () => navigator.serviceWorker.removeEventListener('message', handle);
  },
  dismiss: async (accountKey, threadId) => {
    if (isSupported) void askWorker({ type: 'dismiss', accountKey, threadId });
  },
};
