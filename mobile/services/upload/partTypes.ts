import type { ByteRange } from '@voicemail/contract';
import type { LocalClip } from '../clips/clipTypes';

export interface PartRequest {
  clip: LocalClip;
  range: ByteRange;
  /** As the server gave it. */
  uploadUrl: string;
  signal: AbortSignal;
  /** Bytes of this part that have been handed to the network. */
  onProgress(sentBytes: number): void;
}

export interface PartReply {
  status: number;
  body: string;
}

/** Sends byte ranges of a stored clip. */
export interface PartTransport {
  partsAtOnce: number;
  /** The system carries the parts on while the app is suspended or offline. */
  runsInBackground: boolean;
  /** Resolves on any reply. Rejects when there is none, and on an abort. */
  put(part: PartRequest): Promise<PartReply>;
}

export function partHeaders({
  clip,
  range: [start, end],
}: PartRequest): Record<string, string> {
  return {
    'Content-Type': 'application/octet-stream',
    'Content-Range': `bytes ${start}-${end - 1}/${clip.sizeBytes}`,
  };
}
