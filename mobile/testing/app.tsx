import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { timeoutManager } from '@tanstack/react-query';
import { APP_SCHEME } from '@voicemail/contract';
import {
  type SpawnedServer,
  type SpawnOptions,
  spawnServer,
} from '../../server/testing/spawnServer';
import type { Account } from '../../testing/scenarios';
import { App } from '../app/App';
import { signInStore } from '../services/session/signInStore';
import { phoneLinks } from './phone';

// The cache's timers run for weeks, and would keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => (setTimeout(run, delay) as any).unref(),
  clearTimeout: timer => clearTimeout(timer as number),
  setInterval: (run, delay) => setInterval(run, delay),
  clearInterval: timer => clearInterval(timer as number),
});

/** One real server for the file's tests. Its fields are set once they run. */
export function serverForTests(options?: SpawnOptions): SpawnedServer {
  const server = {} as SpawnedServer;
  beforeAll(async () => {
    Object.assign(server, await spawnServer(options));
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  }, 120_000);
  afterAll(() => server.stop());
  return server;
}

/**
 * Starts the whole app as the phone would, with what its storage holds. Give
 * an account to start signed in, and a path such as `/t/…` to start by a link.
 */
export async function launchApp(account?: Account, path?: string) {
  if (account)
    await signInStore.save({ token: account.token, user: account.user });
  phoneLinks.launchUrl = path ? `${APP_SCHEME}:/${path}` : null;
  render(<App />);
}

/** Ends the app and starts it again. Storage is kept. */
export async function relaunchApp(path?: string) {
  screen.unmount();
  await launchApp(undefined, path);
}

/** Waits for a control to be there and enabled, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name: string) {
  // A tab's role differs by platform, and its label may add an unread count.
  const label = new RegExp(`^${name}(, \\d+ unread)?$`);
  await waitFor(() => screen.getAllByLabelText(label));
  fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
