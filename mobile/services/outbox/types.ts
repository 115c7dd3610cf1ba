import type {
  Greeting,
  Message,
  RefusalCode,
  SendTarget,
  Thread,
} from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';
import type { ClipFiles, LocalClip } from '../clips/clipTypes';
import type { Locks } from '../storage/locks';
import type { UploadPorts } from '../upload/upload';
import type { Records } from './records';

export type SendRequest =
  | { target: SendTarget; draftId: string; text?: string | null }
  | { target: SendTarget<'reply'>; draftId?: undefined; text: string };

export interface SendRefusal {
  code: RefusalCode | 'clip_unreadable';
  message: string;
  /** When a daily limit lifts. */
  liftsAt?: number;
}

export type SendState =
  /** Waits for its turn, a network or a sign-in. */
  | { status: 'queued' }
  /** `moved` says whether this attempt got new bytes through. */
  | { status: 'sending'; moved: boolean }
  /** The server has every byte, and finishes without this device. */
  | { status: 'processing'; moved: boolean }
  | { status: 'retrying'; retryAt: number }
  | { status: 'failed'; retryAt: number | null; reason: string }
  | { status: 'refused'; refusal: SendRefusal }
  /** Stays until the server has agreed to drop it. */
  | { status: 'canceling'; retryAt: number | null }
  /** It went before the cancel did. Stays until the user has seen that. */
  | { status: 'sentAnyway' };

export type SendStatusName = SendState['status'];

export interface Send {
  /** Also the id of the message, new thread or new greeting that it creates. */
  id: string;
  /** Milliseconds; it rises with each send, so it also gives their order. */
  createdAt: number;
  target: SendTarget;
  text: string | null;
  /** Null for a text. */
  clip: LocalClip | null;
  /** Changes when the upload has to start again. Unused by a text. */
  videoId: string;
  /** Set when the upload goes on from a head start. */
  sealKey?: string;
  /** Whether the server may have heard of this send under `videoId`. */
  announced: boolean;
  /** Bytes that the server has confirmed. */
  confirmedBytes: number;
  /** Attempts in a row that moved nothing. */
  failures: number;
  state: SendState;
}

/** What the server made of a send. */
export type SendResult =
  | { kind: 'thread'; thread: Thread }
  | { kind: 'message'; message: Message }
  | { kind: 'greeting'; greeting: Greeting };

export type TabMessage =
  | { type: 'changed' }
  | { type: 'progress'; id: string; percent: number | null }
  | { type: 'sent'; send: Send; result: SendResult };

/** All that the outbox touches outside itself. */
export interface OutboxPorts extends UploadPorts {
  records: Records;
  files: Pick<ClipFiles, 'measure' | 'remove'>;
  locks: Locks;
  newId(): string;
  /** Reaches the same account's outbox in the browser's other tabs. */
  otherTabs?: {
    tell(message: TabMessage): void;
    listen(listener: (message: TabMessage) => void): Unsubscribe;
  };
  headStart?: {
    isPossible(): boolean;
    /** The user's switch. */
    isOn(): boolean;
    setOn(isOn: boolean): void;
    readClip(clipId: string): Promise<Blob>;
  };
  /** The send stays until this resolves, so that its row never blinks out. */
  onDelivered(result: SendResult): Promise<void>;
}
