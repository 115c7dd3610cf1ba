import type { ByteRange } from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';
import type { Clock } from '../../utils/waiting';
import type { Api } from '../api';
import type { LocalClip } from '../clips/clipTypes';

export interface PartRequest {
  clip: Pick<LocalClip, 'id' | 'sizeBytes'>;
  range: ByteRange;
  /** Encrypts the part. Only a browser has one. */
  sealKey?: string;
  /** As the server gave it. */
  uploadUrl: string;
  signal: AbortSignal;
  /** Bytes of this part that have been handed to the network. */
  onProgress(sentBytes: number): void;
}

export interface PartReply {
  status: number;
  body: string;
  retryAfter?: string;
}

/** Sends byte ranges of a stored clip. */
export interface PartTransport {
  partsAtOnce: number;
  /** The system carries the parts on while the app is suspended or offline. */
  runsInBackground: boolean;
  /** Resolves on any reply. Rejects when there is none, and on an abort. */
  put(part: PartRequest): Promise<PartReply>;
}

/** All that an upload touches outside itself. */
export interface UploadPorts {
  api: Api;
  transport: PartTransport;
  clock: Clock;
  device: {
    isOnline(): boolean;
    isForeground(): boolean;
    onOnlineChange(listener: (online: boolean) => void): Unsubscribe;
    onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe;
  };
}

export function partHeaders({
  clip,
  range: [start, end],
  sealKey,
}: PartRequest): Record<string, string> {
  // A sealed clip may still be growing.
  const total = sealKey ? '*' : clip.sizeBytes;
  return {
    'Content-Type': 'application/octet-stream',
    'Content-Range': `bytes ${start}-${end - 1}/${total}`,
  };
}
