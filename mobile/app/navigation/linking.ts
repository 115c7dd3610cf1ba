import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { APP_SCHEME, tidyLinkPath } from '@voicemail/contract';
import type { StackRoutes } from '../../constants/routes';
import {
  onLinkArrival,
  takePendingLink,
} from '../../services/links/pendingLink';

const PREFIX = `${APP_SCHEME}://`;

// What each of the Recorder's purposes can't do without.
const RECORDER_NEEDS = new Map([
  ['thread', 'slug'],
  ['reply', 'threadId'],
  ['greeting', 'purpose'],
  ['replacement', 'greetingId'],
]);

function isComplete({
  name,
  params,
}: {
  name: string;
  params?: object;
}): boolean {
  if (name !== 'Recorder') return true;
  const given: Record<string, string | undefined> = { ...params };
  return Boolean(given[RECORDER_NEEDS.get(given.purpose ?? '') ?? '']);
}

async function takeLinkUrl(): Promise<string | null> {
  const path = await takePendingLink();
  return path && PREFIX + path.slice(1);
}

export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [PREFIX],
  config: {
    // Puts Home beneath whatever a link opens.
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Find: 'app/find',
          Conversations: 'app/conversations',
          Inbox: 'app/inbox',
          Greetings: 'app/greetings',
          Company: 'app/company',
          Settings: 'app/settings',
        },
      },
      CompanyPage: 'c/:slug/:greetingId?',
      Thread: 't/:threadId',
      Plan: 'app/plan',
      Recorder: 'app/record',
    },
  },
  getInitialURL: takeLinkUrl,
  subscribe: open =>
    onLinkArrival(() => void takeLinkUrl().then(url => url && open(url))),
  // A link that was cut short or garbled leads to Home.
  getStateFromPath: (path, options) => {
    try {
      const state = getStateFromPath(tidyLinkPath(path) ?? path, options);
      return state?.routes.every(isComplete) ? state : undefined;
    } catch {
      return undefined;
    }
  },
};
