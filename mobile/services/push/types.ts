import type { LiveEvent } from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';

export interface PushMessage {
  title: string;
  body: string;
  /** The thread that a tap opens. A test message has none. */
  threadId: string | null;
}

/** `on` once the system permits notifications, until the user mutes them. */
export type PushStatus = 'on' | 'off' | 'unsupported';

/** All that the app knows of notifications, for one account. */
export interface PushService {
  /** Asks if the system still lets us, and says whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** Gives this device's token to the server, and starts the background checks. */
  register: () => Promise<void>;
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
  /** Stops the background checks, and clears the account's notifications. */
  unregister: () => Promise<void>;
  getStatus: () => Promise<PushStatus>;
  setMuted: (muted: boolean) => Promise<void>;
  /** Does nothing unless the status is `on`. */
  show: (message: PushMessage) => Promise<void>;
  onTap: (listener: (threadId: string) => void) => Unsubscribe;
  /** Clears a thread's notification. */
  dismiss: (threadId: string) => void;
  /** Whether anything can arrive while the app is closed. */
  worksWhenClosed: boolean;
}

/** With no vendor, messages are made here of what the app learns by itself. */
export interface LocalPushService extends PushService {
  announce: (event: Extract<LiveEvent, { type: 'message' }>) => void;
  /** Announces what arrived while the live connection was down. */
  catchUp: () => void;
  emitTestEvent: () => void;
}

/** The system's own notifications. A browser holds several accounts' at once. */
export interface Notifier {
  isSupported: boolean;
  isPermitted: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Null where the system has no push service set up for the app. */
  getDeviceToken: () => Promise<string | null>;
  show: (accountKey: string, message: PushMessage) => Promise<void>;
  onTap: (listener: (threadId: string) => void) => Unsubscribe;
  /** With no thread, clears all of the account's. */
  dismiss: (accountKey: string, threadId?: string) => Promise<void>;
}

/** The system's waking of a closed app. */
export interface BackgroundTask {
  isSupported: boolean;
  /** Call it as the script loads: the system starts the app with no screens. */
  define: (check: () => Promise<void>) => void;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}
