import { lazyView } from '../components/common/lazyView';
import { ScreenFrame } from '../components/common/ScreenFrame';

type LaterScreens = typeof import('./laterScreens');

// Lets the first screen have the connection to itself.
const FIRST_SCREEN_MS = 1_000;

export const loadLaterScreens = (): Promise<LaterScreens> =>
  import('./laterScreens');

const lazyScreen: typeof lazyView = load => lazyView(load, ScreenFrame);

export const SCREENS = {
  Conversations: lazyScreen(
    async () => (await loadLaterScreens()).Conversations
  ),
  Find: lazyScreen(async () => (await loadLaterScreens()).Find),
  Greetings: lazyScreen(async () => (await loadLaterScreens()).Greetings),
  Plan: lazyScreen(async () => (await loadLaterScreens()).Plan),
  Recorder: lazyScreen(async () => (await loadLaterScreens()).Recorder),
  Settings: lazyScreen(async () => (await loadLaterScreens()).Settings),
  Thread: lazyScreen(async () => (await loadLaterScreens()).Thread),
  // Apart from the rest, since it alone needs the tables of phone numbers.
  Company: lazyScreen(
    async () => (await import('../screens/CompanyScreen')).default
  ),
};

/** Fetches the rest of the app, so that it works when the signal drops. */
export function prepareForOffline(): void {
  setTimeout(() => {
    // Offline these fail, and an insecure origin has no service worker.
    void Promise.allSettled([
      loadLaterScreens(),
      import('./HomeTabs'),
      navigator.serviceWorker?.register('/sw.js'),
    ]);
  }, FIRST_SCREEN_MS);
}
