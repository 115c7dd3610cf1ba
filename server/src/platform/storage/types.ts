import type { ByteRange } from '@voicemail/contract';
import type { Readable } from 'node:stream';

export type ObjectBody = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface StoredObject {
  key: string;
  size: number;
}

/** Keys look like `videos/{id}/poster.jpg`. A prefix is a key's first folders, with its last slash. */
export interface Storage {
  /**
   * Resolves with the size once the object is durable. If `body` throws, nothing
   * is stored: to keep what arrived of a cut-off stream, end the body instead.
   */
  put(key: string, body: ObjectBody): Promise<number>;
  /** Like `put`, from a scratch file, which may be gone afterwards. */
  putFile(key: string, scratchPath: string): Promise<void>;
  /** Reads all of it, or `[start, end)`. Rejects with `MissingObject`. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Where the object would be on this machine's disk, if the driver has one. */
  localPath(key: string): string | null;
  list(prefix: string): AsyncIterable<StoredObject>;
  remove(key: string): Promise<void>;
  removePrefix(prefix: string): Promise<void>;
  /** Rejects if a `put` would fail now. */
  check(): Promise<void>;
}
