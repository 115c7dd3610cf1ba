import type { Unsubscribe } from '../../utils/signal';

export interface PushMessage {
  title: string;
  body: string;
  /** The thread that a tap opens. A test message has none. */
  threadId: string | null;
}

/** All that the app needs of a push vendor. */
export interface PushService {
  /** Asks if the system still lets us, and says whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** Gives this device's token to the server. */
  register: () => Promise<void>;
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
}

/** The system's own notifications. */
export interface Notifier {
  isPermitted: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Null where the system has no push service set up for the app. */
  getDeviceToken: () => Promise<string | null>;
  show: (message: PushMessage) => Promise<void>;
  onTap: (listener: (threadId: string) => void) => Unsubscribe;
  dismissAll: () => Promise<void>;
}
