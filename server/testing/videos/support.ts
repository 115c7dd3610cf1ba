import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { request, type ClientRequest } from 'node:http';
import type { DeclaredVideo, Video } from '@voicemail/contract';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { ApiClient, type Reply } from '../../../testing/apiClient';
import { generateClip } from '../../../testing/clips';
import { signIn, type Account } from '../../../testing/scenarios';
import { startTestServer, type TestServer } from '..';
import type { TestServerOptions } from '../startTestServer';
import type { Storage } from '../../src/platform';
import { findVideo } from '../../src/videos/records';

export interface Stage {
  server: TestServer;
  /** A new account for each test. */
  sender: Account;
  stranger: ApiClient;
  /** A small clip that needs no conversion. */
  clip: Buffer;
}

/** One server for a file. FFMPEG_PATH and FFPROBE_PATH try it on another release. */
export function setStage(options: TestServerOptions = {}): Stage {
  const stage = {} as Stage;
  const { FFMPEG_PATH, FFPROBE_PATH } = process.env;
  beforeAll(async () => {
    stage.server = await startTestServer({
      ...options,
      env: { FFMPEG_PATH, FFPROBE_PATH, ...options.env },
    });
    stage.stranger = new ApiClient(stage.server.url);
    stage.clip = await readFile(await generateClip());
  });
  beforeEach(async () => {
    stage.sender = await signIn(stage.server.url);
  });
  afterAll(() => stage.server.stop());
  return stage;
}

export function tryDeclare(
  client: ApiClient,
  sizeBytes: number,
  more: object = {}
): Promise<Reply<any>> {
  const body = { id: randomUUID(), durationSec: null, sizeBytes, ...more };
  return client.call('POST', '/videos', body);
}

/** One declared video, and the calls that its owner makes on it. */
export class Upload {
  private constructor(
    readonly owner: Account,
    readonly bytes: Buffer,
    readonly declared: DeclaredVideo
  ) {}

  static async declare(owner: Account, bytes: Buffer, more?: object) {
    const reply = await tryDeclare(owner, bytes.length, more);
    if (reply.status !== 200) throw new Error(String(reply.bytes));
    return new Upload(owner, bytes, reply.body);
  }

  /** Declares the file and sends all of it, without waiting for the outcome. */
  static async send(owner: Account, file: string | Buffer, more?: object) {
    const bytes = typeof file === 'string' ? await readFile(file) : file;
    const upload = await Upload.declare(owner, bytes, more);
    await owner.ok('PUT', `${upload.path}/content`, bytes);
    return upload;
  }

  get id(): string {
    return this.declared.id;
  }

  get path(): string {
    return `/videos/${this.id}`;
  }

  put(start = 0, end = this.bytes.length, from = this.bytes) {
    return this.owner.call(
      'PUT',
      `${this.path}/content`,
      from.subarray(start, end),
      { 'content-range': `bytes ${start}-${end - 1}/${this.bytes.length}` }
    );
  }

  /** A PUT whose body the test writes by itself. */
  openPut(headers: Record<string, string | number> = {}): ClientRequest {
    return request(`${this.owner.url}${this.declared.uploadUrl}`, {
      method: 'PUT',
      headers,
      agent: false,
    }).on('error', () => undefined);
  }

  read(): Promise<Video> {
    return this.owner.ok('GET', this.path);
  }

  async outcome(): Promise<Video> {
    for (;;) {
      const video = await this.owner.ok<Video>('POST', `${this.path}/complete`);
      if (video.status !== 'uploading') return video;
    }
  }

  /** Once its check, and any repair, is over. */
  async checked(): Promise<Video> {
    expect((await this.outcome()).failure).toBeNull();
    await expect
      .poll(async () => (await this.read()).checked, { timeout: 100_000 })
      .toBe(true);
    return this.read();
  }

  async download(url: string | null): Promise<Buffer> {
    const { status, bytes } = await this.owner.call('GET', url!);
    expect(status).toBe(200);
    return bytes;
  }

  /** The bytes that a viewer gets. */
  async played(): Promise<Buffer> {
    const { playbackUrl, failure } = await this.outcome();
    if (!playbackUrl) throw new Error(failure?.message);
    return (await this.owner.call('GET', playbackUrl)).bytes;
  }
}

export async function listKeys(storage: Storage, prefix = '') {
  const keys: string[] = [];
  for await (const { key } of storage.list(prefix)) keys.push(key);
  return keys.sort();
}

/** Gives a function that lists the video's files by kind, even once it is erased. */
export async function watchFiles({ platform }: TestServer, id: string) {
  const { storageKey } = (await findVideo(platform.db, id))!;
  return async () =>
    (await listKeys(platform.storage))
      .filter(key => key.includes(storageKey))
      .map(key => /\.(\w+)$/.exec(key)?.[1] ?? 'part');
}
