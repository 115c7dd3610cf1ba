import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { spawnServer } from '../../../server/testing/spawnServer';
import { generateClip } from '../../../testing/clips';
import { startFlakyProxy } from '../../../testing/flakyProxy';
import { openBusiness, signIn } from '../../../testing/scenarios';
import { phoneDisk } from '../fakes/fileSystem';
import { phoneUploads } from '../fakes/fileSystemLegacy';
import { phoneNetwork } from '../phone';
import { createApi } from '../../services/api';
import { clipFiles } from '../../services/clips/clipFiles';
import { Records } from '../../services/outbox/records';
import { Drafts } from '../../services/recorder/drafts';
import { openRecordTable } from '../../services/storage/recordTable';
import { isOnline } from '../../services/network';
import { accountKeyOf } from '../../services/storage/accountStorage';
import { openDeviceOutbox } from '../../services/session/deviceOutbox';
import { writePaddedClip } from './paddedClip';

export const MIB = 1024 * 1024;
export const folder = fs.mkdtempSync(join(tmpdir(), 'voicemail-outbox-'));
export let world: Awaited<ReturnType<typeof setUpWorld>>;
export let stopApp = () => {};

async function setUpWorld() {
  const server = await spawnServer();
  const proxy = await startFlakyProxy(server.url);
  process.env.EXPO_PUBLIC_SERVER_URL = proxy.url;
  const { company } = await openBusiness(server.url, { categories: [] });
  const small = await generateClip();
  const large = await writePaddedClip(join(folder, 'large.mp4'), 20 * MIB);
  return { server, proxy, company, small, large };
}

beforeAll(async () => {
  world = await setUpWorld();
}, 120_000);
afterAll(async () => {
  await Promise.all([world.proxy.close(), world.server.stop()]);
  fs.rmSync(folder, { recursive: true });
});
afterEach(() => {
  stopApp();
  phoneDisk.reset();
  Object.assign(phoneUploads, { mostAtOnce: 0, gate: Promise.resolve() });
  Object.assign(world.proxy, { link: {}, uploadedBytes: 0 });
});

export async function setConnected(connected: boolean) {
  phoneNetwork.setConnected(connected);
  await waitFor(() => expect(isOnline()).toBe(connected));
}

export function holdUploads() {
  let release = () => {};
  phoneUploads.gate = new Promise(resolve => (release = resolve));
  return release;
}

export async function openPhone(userName?: string) {
  const account = await signIn(world.server.url, userName);
  const accountKey = accountKeyOf(account.user.id);
  const records = new Records(openRecordTable(accountKey));
  const launch = () => {
    const outbox = openDeviceOutbox({
      accountKey,
      api: createApi({ token: account.token, onRefused: () => {} }),
      queryClient: new QueryClient({
        defaultOptions: { queries: { gcTime: Infinity } },
      }),
    });
    stopApp = outbox.start();
    return outbox;
  };
  const phone = {
    account,
    accountKey,
    drafts: new Drafts(accountKey, { draftChanged() {}, draftDiscarded() {} }),
    outbox: launch(),
    relaunch: () => void (phone.outbox = launch()),
    sends: () => phone.outbox.store.snapshot.sends,
    threads: async () => (await account.ok('GET', '/threads')).items,
    async film(path: string) {
      const id = randomUUID();
      await clipFiles.add(id, phoneDisk.putInCache(path, 'clip.mov'));
      const still = phoneDisk.putInCache(world.small, 'still.jpg');
      const clip = {
        id,
        mimeType: 'video/mp4',
        sizeBytes: await clipFiles.measure(id),
        durationSec: 2,
        thumbnail: await clipFiles.keepThumbnail(id, still),
      };
      const draft = { id, startedAt: Date.now(), clip, details: {} };
      await records.change(id, () => ({ draft }));
      return draft;
    },
    async send(path: string) {
      const { company } = world;
      return phone.outbox.send({
        draftId: (await phone.film(path)).id,
        target: {
          kind: 'thread',
          company,
          greetingId: null,
          categoryName: null,
        },
      });
    },
    async expectDelivered(count = 1) {
      await waitFor(async () => {
        expect(await phone.threads()).toHaveLength(count);
        expect(phone.sends()).toEqual([]);
      });
      await waitFor(() => expect(phoneDisk.files()).toEqual([]));
    },
  };
  return phone;
}
