import type { Unsubscribe } from '../../utils/signal';
import type { ClipFiles } from '../clips/clipTypes';
import type { Locks } from '../storage/processLocks';
import type { UploadPorts } from '../upload/ports';
import type { Records } from './records';
import type { Send, SendResult } from './types';

export type TabMessage =
  | { type: 'changed' }
  | { type: 'progress'; id: string; percent: number | null }
  | { type: 'sent'; send: Send; result: SendResult };

/** Reaches the same account's outbox in the browser's other tabs. */
export interface OtherTabs {
  tell(message: TabMessage): void;
  listen(listener: (message: TabMessage) => void): Unsubscribe;
}

export interface HeadStartPorts {
  isPossible(): boolean;
  /** The user's switch. */
  isOn(): boolean;
  setOn(isOn: boolean): void;
  readClip(clipId: string): Promise<Blob>;
}

/** All that the outbox touches outside itself. */
export interface OutboxPorts extends UploadPorts {
  records: Records;
  files: Pick<ClipFiles, 'measure' | 'remove'>;
  locks: Locks;
  newId(): string;
  otherTabs?: OtherTabs;
  headStart?: HeadStartPorts;
  /** The send stays until this resolves, so that its row never blinks out. */
  onDelivered(result: SendResult): Promise<void>;
}
