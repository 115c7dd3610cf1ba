// The app's own outbox, run in Node on plain files, for soak tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { createApi } from '../mobile/services/api';
import { versionedRecords } from '../mobile/services/outbox/records';
import {
  ClipUnreadableError,
  type ClipFiles,
  type RecordTable,
} from '../mobile/services/clips/clipTypes';
import {
  partHeaders,
  type PartTransport,
} from '../mobile/services/upload/partTypes';
import { createProcessLocks } from '../mobile/services/storage/processLocks';
import { createDraftStore } from '../mobile/services/recorder/draftStore';
import { Outbox } from '../mobile/services/outbox/outbox';
import type { OutboxPorts } from '../mobile/services/outbox/ports';
import type { SendResult, SendTarget } from '../mobile/services/outbox/types';
import { systemClock } from '../mobile/services/outbox/waiting';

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
  const files: ClipFiles = {
    add: async (id, path) => void disk.clips.set(id, String(path)),
    measure: async id => {
      const path = disk.clips.get(id);
      return path ? statSync(path).size : 0;
    },
    keepThumbnail: async (_id, uri) => uri,
    remove: id => whileAlive(() => void disk.clips.delete(id)),
  };
  return { records: versionedRecords(table), files };
}

function fileTransport(url: string, disk: NodeDisk): PartTransport {
  return {
    partsAtOnce: 2,
    runsInBackground: false,
    put: part =>
      new Promise((resolve, reject) => {
        const path = disk.clips.get(part.clip.id);
        if (!path) throw new ClipUnreadableError();
        const [start, end] = part.range;
        const file = createReadStream(path, {
          start,
          end: end - 1,
          highWaterMark: 1024 * 1024,
        });
        const outgoing = request(
          url + part.uploadUrl,
          {
            method: 'PUT',
            headers: { ...partHeaders(part), 'Content-Length': end - start },
            signal: part.signal,
          },
          reply =>
            text(reply).then(
              body => resolve({ status: reply.statusCode ?? 0, body }),
              reject
            )
        );
        outgoing.on('error', reject).on('close', () => file.destroy());
        file.on('error', reject).pipe(outgoing);
        file.on('data', () => part.onProgress(file.bytesRead));
      }),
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
  const deliveries: SendResult[] = [];
  const parts = {
    ...openStorage(disk, () => isAlive),
    locks: createProcessLocks(),
    newId: randomUUID,
  };
  const drafts = createDraftStore(parts);
  const outbox = new Outbox({
    ...parts,
    api: createApi({ token, onRefused: () => {} }),
    transport: fileTransport(url, disk),
    clock: systemClock,
    device: {
      isOnline: () => true,
      isForeground: () => true,
      onOnlineChange: () => () => {},
      onForegroundChange: () => () => {},
    },
    onDelivered: async delivery => void deliveries.push(delivery),
    ...overrides,
  });
  const stop = outbox.start();

  return {
    outbox,
    deliveries,
    async sendFile(path: string, target: SendTarget, note?: string) {
      const take = await drafts.beginDraft({
        mimeType: 'video/mp4',
        draft: {},
      });
      await drafts.addToDraft(take.id, path);
      return outbox.send({ target, draftId: take.id, text: note });
    },
    /** Resolves once every item has left the outbox. */
    emptied: () =>
      new Promise<void>(resolve => {
        const check = () => {
          const { isLoaded, items } = outbox.store.snapshot;
          if (!isLoaded || items.length > 0) return;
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
