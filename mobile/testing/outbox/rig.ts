import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Message, Page, SendTarget, Thread } from '@voicemail/contract';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../../../server/testing';
import {
  startFlakyProxy,
  type Fault,
  type ProxiedCall,
} from '../../../testing/flakyProxy';
import { NodeDisk, startNodeOutbox } from '../../../testing/nodeOutbox';
import {
  openBusiness,
  signIn,
  type Account,
  type Business,
} from '../../../testing/scenarios';
import type { SendStatusName } from '../../services/outbox/types';
import { createSkippableClock, createSwitchableDevice } from './controls';

export const MIB = 1024 * 1024;

/** One server, business and scratch folder for the whole file. */
export function setUpWorld() {
  const folder = mkdtempSync(join(tmpdir(), 'voicemail-outbox-'));
  const world = {} as { server: TestServer; business: Business };
  beforeAll(async () => {
    world.server = await startTestServer();
    world.business = await openBusiness(world.server.url);
  });
  afterAll(async () => {
    await world.server.stop();
    rmSync(folder, { recursive: true });
  });
  return Object.assign(world, { path: (name: string) => join(folder, name) });
}

export function newThreadWith({ company, greetings }: Business): SendTarget {
  const { id = null, categoryName = null } = greetings[0] ?? {};
  return { kind: 'thread', company, greetingId: id, categoryName };
}

export const isUpload = ({ method }: ProxiedCall) => method === 'PUT';

/** Gives the fault to the first call that matches, and to no other. */
export function onceOn(matches: (call: ProxiedCall) => boolean, fault: Fault) {
  let isSpent = false;
  return (call: ProxiedCall) =>
    !isSpent && (isSpent = matches(call)) ? fault : undefined;
}

/** An app behind a proxy, for a new customer unless an account is given. */
export async function openRig(server: TestServer, signedIn?: Account) {
  const account = signedIn ?? (await signIn(server.url));
  const proxy = await startFlakyProxy(server.url);
  const clock = createSkippableClock();
  const device = createSwitchableDevice();
  const disk = new NodeDisk();
  const launch = (token: string) =>
    startNodeOutbox({ url: proxy.url, token, disk, clock, device });

  const rig = {
    account,
    proxy,
    clock,
    device,
    disk,
    app: launch(account.token),
    restart(token = account.token) {
      rig.app.kill();
      rig.app = launch(token);
    },
    stored: (id: string) => rig.app.outbox.store.find(id),
    async reaches(id: string, status: SendStatusName, failures?: number) {
      await expect
        .poll(() => rig.stored(id))
        .toMatchObject({ state: { status }, ...(failures && { failures }) });
      return rig.stored(id)!;
    },
    /** Sits out every retry wait until the outbox is empty. */
    async drain() {
      const skipWaits = () => {
        const { sends } = rig.app.outbox.store.snapshot;
        if (sends.some(send => 'retryAt' in send.state)) rig.app.outbox.wake();
        return sends;
      };
      await expect.poll(skipWaits).toEqual([]);
    },
    async threads() {
      return (await account.ok<Page<Thread>>('GET', '/threads')).items;
    },
    async messages(threadId: string) {
      const path = `/threads/${threadId}/messages`;
      return (await account.ok<Page<Message>>('GET', path)).items;
    },
  };
  onTestFinished(async () => {
    rig.app.kill();
    await proxy.close();
  });
  return rig;
}
