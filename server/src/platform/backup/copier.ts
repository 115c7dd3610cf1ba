import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Database, Transaction } from '../database/types';
import type { ObjectBody, Storage, StoredObject } from '../storage/types';
import { describeFiles, type Manifest, type OnProgress } from './layout';

// A small file's time goes on waiting for a sync or for S3.
const FILES_AT_ONCE = 8;
const HEADER_BYTES = 16;

export interface ExpectedFile {
  key: string;
  size?: number;
  sha256?: string;
  /** Of an upload. The sender's app can send it again. */
  isPart?: boolean;
}

/** What the database says about the stored files. */
export interface FileRecords {
  list(db: Database): AsyncIterable<ExpectedFile>;
  forgetParts(tx: Transaction, keys: string[]): Promise<void>;
}

export interface CopyTarget {
  put(key: string, body: ObjectBody): Promise<unknown>;
  remove(key: string): Promise<void>;
}

interface CopiedFile {
  size: number;
  sha256: string;
  startsWithZeros: boolean;
}

class Unreadable extends Error {}

async function* chunksOf(source: Storage, key: string): AsyncIterable<Buffer> {
  try {
    yield* await source.read(key);
  } catch (cause) {
    throw new Unreadable(key, { cause });
  }
}

/** Copies each stored file once, since none ever changes, and notes what it held. */
export class Copier {
  readonly copied = new Map<string, CopiedFile>();
  readonly totals: Manifest['objects'] = { count: 0, bytes: 0 };

  constructor(
    private readonly source: Storage,
    private readonly target: CopyTarget,
    private readonly onProgress: OnProgress
  ) {}

  /** Resolves with the keys of `files`. One that can't be read is left out of `copied`. */
  async copyNew(
    files: AsyncIterable<StoredObject> | ExpectedFile[] = this.source.list('')
  ): Promise<Set<string>> {
    const keys = new Set<string>();
    await Readable.from(files).forEach(
      async ({ key }: ExpectedFile) => {
        keys.add(key);
        if (!this.copied.has(key)) await this.copy(key);
      },
      { concurrency: FILES_AT_ONCE }
    );
    return keys;
  }

  async drop(key: string): Promise<void> {
    const file = this.copied.get(key);
    if (!file) return;
    await this.target.remove(key);
    this.copied.delete(key);
    this.totals.count -= 1;
    this.totals.bytes -= file.size;
  }

  faultOf(expected: ExpectedFile): 'missing' | 'damaged' | null {
    const found = this.copied.get(expected.key);
    if (!found) return 'missing';
    const { size = found.size, sha256 = found.sha256, isPart } = expected;
    // A video that is not checked yet has no checksum, but no MP4 or JPEG starts so.
    const isBlank = found.startsWithZeros && isPart === false;
    const isSound = size === found.size && sha256 === found.sha256 && !isBlank;
    return isSound ? null : 'damaged';
  }

  private async copy(key: string): Promise<void> {
    try {
      await this.target.put(key, this.read(key));
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      await this.target.remove(key);
    }
  }

  private async *read(key: string): AsyncIterable<Buffer> {
    const hash = createHash('sha256');
    let [size, startsWithZeros] = [0, false];
    for await (const chunk of chunksOf(this.source, key)) {
      if (size === 0) {
        startsWithZeros = !chunk.subarray(0, HEADER_BYTES).some(Boolean);
      }
      size += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
    this.copied.set(key, { size, startsWithZeros, sha256: hash.digest('hex') });
    this.totals.count += 1;
    this.totals.bytes += size;
    this.onProgress(`Copied ${describeFiles(this.totals)}`);
  }
}
