import { screenLoader } from './screenLoader';

const load = screenLoader(prepareForOffline);

export const SCREENS = {
  Company: load(() => import('../screens/CompanyScreen')),
  CompanyPage: load(() => import('../screens/CompanyPageScreen')),
  Conversations: load(() => import('../screens/ConversationsScreen')),
  Find: load(() => import('../screens/FindScreen')),
  Greetings: load(() => import('../screens/GreetingsScreen')),
  Onboarding: load(() => import('../screens/OnboardingScreen')),
  Plan: load(() => import('../screens/PlanScreen')),
  Recorder: load(() => import('../screens/RecorderScreen')),
  Settings: load(() => import('../screens/SettingsScreen')),
  Thread: load(() => import('../screens/ThreadScreen')),
};

const HEAD_START_MS = 1_000;
let isPrepared = false;

/** Once a screen is up, fetches what a customer needs if the signal drops. */
function prepareForOffline(): void {
  if (isPrepared) return;
  isPrepared = true;
  setTimeout(() => {
    // An insecure origin has no service worker, and the app runs without it.
    navigator.serviceWorker?.register('/sw.js').catch(() => {});
    for (const screen of [
      SCREENS.Recorder,
      SCREENS.Thread,
      SCREENS.CompanyPage,
      SCREENS.Conversations,
    ]) {
      screen.preload();
    }
  }, HEAD_START_MS);
}
