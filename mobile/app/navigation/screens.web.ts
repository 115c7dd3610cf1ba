import { lazyView } from '../components/common/lazyView';
import { ScreenFrame } from '../components/common/ScreenFrame';

type LaterScreens = typeof import('./laterScreens');

// Lets the first screen have the connection to itself.
const HEAD_START_MS = 1_000;

const loadLater = (): Promise<LaterScreens> => import('./laterScreens');

const lazyScreen: typeof lazyView = load => lazyView(load, ScreenFrame);

export const SCREENS = {
  Conversations: lazyScreen(async () => (await loadLater()).Conversations),
  Find: lazyScreen(async () => (await loadLater()).Find),
  Greetings: lazyScreen(async () => (await loadLater()).Greetings),
  Plan: lazyScreen(async () => (await loadLater()).Plan),
  Recorder: lazyScreen(async () => (await loadLater()).Recorder),
  Settings: lazyScreen(async () => (await loadLater()).Settings),
  Thread: lazyScreen(async () => (await loadLater()).Thread),
  // Apart from the rest, since it alone needs the tables of phone numbers.
  Company: lazyScreen(
    async () => (await import('../screens/CompanyScreen')).default
  ),
};

/** Fetches the rest of the app, so that it works when the signal drops. */
export function prepareForOffline(): void {
  setTimeout(() => {
    // Offline both fail, and an insecure origin has no service worker.
    void Promise.allSettled([
      loadLater(),
      navigator.serviceWorker?.register('/sw.js'),
    ]);
  }, HEAD_START_MS);
}
