// The app's own outbox, run in Node on plain files, for soak tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import type { SendTarget } from '@voicemail/contract';
import { createApi } from '../mobile/services/api';
import { ClipUnreadableError } from '../mobile/services/clips/clipTypes';
import { Outbox } from '../mobile/services/outbox/outbox';
import { Records } from '../mobile/services/outbox/records';
import type { OutboxPorts, SendResult } from '../mobile/services/outbox/types';
import { createProcessLocks } from '../mobile/services/storage/locks';
import type { RecordTable } from '../mobile/services/storage/recordTable';
import { sealPart } from '../mobile/services/upload/seal';
import type { PartTransport } from '../mobile/services/upload/upload';
import { systemClock } from '../mobile/utils/waiting';

/** What outlives a restart of the app. Clips are referred to where they lie. */
export class NodeDisk {
  readonly records = new Map<string, string>();
  readonly clips = new Map<string, string>();
}

function openStorage(disk: NodeDisk, isAlive: () => boolean) {
  // A killed app writes nothing more, however far its code runs on.
  const whileAlive = <Result>(work: () => Result): Promise<Result> =>
    isAlive() ? Promise.resolve(work()) : new Promise(() => {});
  const table: RecordTable = {
    all: async () => [...disk.records.values()].map(json => JSON.parse(json)),
    change: (id, edit) =>
      whileAlive(() => {
        const json = disk.records.get(id);
        const after = edit(json && JSON.parse(json));
        if (after === undefined) disk.records.delete(id);
        else disk.records.set(id, JSON.stringify(after));
        return after;
      }),
  };
  const files: OutboxPorts['files'] = {
    measure: async id => {
      const path = disk.clips.get(id);
      return path ? statSync(path).size : 0;
    },
    remove: id => whileAlive(() => void disk.clips.delete(id)),
  };
  return { records: new Records(table), files };
}

function pathOf(disk: NodeDisk, clipId: string): string {
  const path = disk.clips.get(clipId);
  if (!path) throw new ClipUnreadableError();
  return path;
}

function fileTransport(url: string, disk: NodeDisk): PartTransport {
  return {
    partsAtOnce: 2,
    runsInBackground: false,
    async put(part) {
      const [start, end] = part.range;
      let body: Readable = createReadStream(pathOf(disk, part.clip.id), {
        start,
        end: end - 1,
        highWaterMark: 1024 * 1024,
      });
      if (part.sealKey) {
        const bytes = new Blob([new Uint8Array(await buffer(body))]);
        const sealed = await sealPart(part.sealKey, start, bytes);
        body = Readable.from(Buffer.from(await sealed.arrayBuffer()));
      }
      return new Promise((resolve, reject) => {
        const outgoing = request(
          url + part.url,
          {
            method: 'PUT',
            headers: { ...part.headers, 'Content-Length': end - start },
            signal: part.signal,
          },
          reply => {
            const status = reply.statusCode ?? 0;
            const retryAfter = reply.headers['retry-after'];
            text(reply).then(
              body => resolve({ status, body, retryAfter }),
              reject
            );
          }
        );
        outgoing.on('error', reject).on('close', () => body.destroy());
        body.on('error', reject).pipe(outgoing);
        let sentBytes = 0;
        body.on('data', ({ length }) => part.onProgress((sentBytes += length)));
      });
    },
  };
}

export interface NodeOutboxOptions extends Partial<OutboxPorts> {
  /** The server, or a proxy in front of it. */
  url: string;
  token: string;
  disk?: NodeDisk;
}

export function startNodeOutbox({
  url,
  token,
  disk = new NodeDisk(),
  ...overrides
}: NodeOutboxOptions) {
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  let isAlive = true;
  const results: SendResult[] = [];
  const { records, files } = openStorage(disk, () => isAlive);
  const outbox = new Outbox({
    records,
    files,
    locks: createProcessLocks(),
    newId: randomUUID,
    headStart: {
      isPossible: () => true,
      isOn: () => true,
      setOn: () => {},
      readClip: async id =>
        new Blob([new Uint8Array(await readFile(pathOf(disk, id)))]),
    },
    api: createApi({ token, onRefused: () => {} }),
    transport: fileTransport(url, disk),
    clock: systemClock,
    device: {
      isOnline: () => true,
      isForeground: () => true,
      onOnlineChange: () => () => {},
      onForegroundChange: () => () => {},
    },
    onDelivered: async result => void results.push(result),
    ...overrides,
  });
  const stop = outbox.start();

  /** Makes a draft of the file, and gives its id. */
  async function addDraft(path: string, durationSec: number | null = null) {
    const id = randomUUID();
    const clip = {
      id,
      mimeType: 'video/mp4',
      sizeBytes: 0,
      durationSec,
      thumbnail: null,
    };
    const draft = { id, startedAt: Date.now(), clip, details: {} };
    await records.change(id, () => ({ draft }));
    disk.clips.set(id, path);
    return id;
  }

  return {
    outbox,
    records,
    results,
    addDraft,
    async sendFile(path: string, target: SendTarget, note?: string) {
      return outbox.send({ target, draftId: await addDraft(path), text: note });
    },
    /** Resolves once every send has left the outbox. */
    emptied: () =>
      new Promise<void>(resolve => {
        const check = () => {
          const { isLoaded, sends } = outbox.store.snapshot;
          if (!isLoaded || sends.length > 0) return;
          unsubscribe();
          resolve();
        };
        const unsubscribe = outbox.store.changes.subscribe(check);
        check();
      }),
    /** Ends it as the system ends an app: with no chance to save anything. */
    kill() {
      isAlive = false;
      stop();
    },
  };
}
