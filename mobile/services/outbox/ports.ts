import type { Unsubscribe } from '../../utils/signal';
import type { Api } from '../api';
import type { ClipRecords } from './records';
import type { ClipFiles, Locks } from '../clips/clipTypes';
import type { PartTransport } from '../upload/partTypes';
import type { SendResult, Send } from './types';

export interface OutboxClock {
  now(): number;
  /** Returns the function that calls it off. */
  after(ms: number, run: () => void): () => void;
}

export interface DeviceSignals {
  isOnline(): boolean;
  isForeground(): boolean;
  onOnlineChange(listener: (online: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe;
}

export type TabMessage =
  | { type: 'changed' }
  | { type: 'progress'; id: string; percent: number | null }
  | { type: 'delivered'; item: Send; delivery: SendResult };

/** Reaches the same account's outbox in the browser's other tabs. */
export interface OtherTabs {
  tell(message: TabMessage): void;
  listen(listener: (message: TabMessage) => void): Unsubscribe;
}

/** All that the outbox touches outside itself. */
export interface OutboxPorts {
  api: Api;
  transport: PartTransport;
  records: ClipRecords;
  files: Pick<ClipFiles, 'measure' | 'remove'>;
  locks: Locks;
  device: DeviceSignals;
  clock: OutboxClock;
  newId(): string;
  otherTabs?: OtherTabs;
  /** The item stays until this resolves, so that its row never blinks out. */
  onDelivered(delivery: SendResult): Promise<void>;
}
