import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signIn } from '../../../../testing/scenarios';
import {
  pathOf,
  phoneDisk,
  readRange,
} from '../../../testing/fakes/fileSystem';
import { phoneUploads } from '../../../testing/fakes/fileSystemLegacy';
import { setAppState } from '../../../testing/phone';
import { clipThumbnailUri, findVideoFile } from '../../clips/clipFiles';
import { preparePart } from '../../upload/partTransport';
import { openAccount } from '../../session/account';
import { leaveAccount } from '../../session/leaveAccount';
import { sendPendingSignOuts } from '../../session/signOuts';
import { eraseUnsent } from '../../session/deviceOutbox';
import {
  folder,
  holdUploads,
  MIB,
  openPhone,
  setConnected,
  stopApp,
  world,
} from '../../../testing/outbox/phoneRig';

const isIos = Platform.OS === 'ios';

test('a large clip exhausts memory: parts are copied 1 MiB at a time', async () => {
  const phone = await openPhone();
  const release = holdUploads();
  await phone.send(world.large);
  await waitFor(() => expect(phoneUploads.running.size).toBe(isIos ? 3 : 1));
  release();
  await phone.expectDelivered();

  expect(phoneUploads.mostAtOnce).toBe(isIos ? 3 : 1);
  expect(phoneDisk).toMatchObject({ largestRead: MIB, openHandles: 0 });
  expect(world.proxy.uploadedBytes).toBe(20 * MIB);
});

test('a part holds exactly its bytes, even with over 2 GiB still to come', async () => {
  const phone = await openPhone();
  const bytes = randomBytes(3 * MIB);
  fs.writeFileSync(join(folder, 'noise'), bytes);
  const { id, clip } = await phone.film(join(folder, 'noise'));
  for (const sizeBytes of [bytes.length, 2.5 * 1024 * MIB]) {
    fs.truncateSync(pathOf(findVideoFile(id)!.uri), sizeBytes);
    const { signal } = new AbortController();
    const part = await preparePart({ ...clip, sizeBytes }, [7, 2e6], signal);
    const copied = readRange(pathOf(part.uri), 0, bytes.length);
    expect(copied.equals(bytes.subarray(7, 2e6))).toBe(true);
    part.remove();
  }
});

test('a cut upload and a lost reply end in one message', async () => {
  const phone = await openPhone();
  const faults = [
    { kind: 'cut', afterBytes: 5 * MIB },
    { kind: 'dropReply' },
  ] as const;
  let uploads = 0;
  world.proxy.link.fault = ({ method }) =>
    method === 'PUT' ? faults[uploads++] : undefined;
  await phone.send(world.large);
  await phone.expectDelivered();
  // iOS repeats a broken task by itself, from its first byte.
  if (!isIos) expect(world.proxy.uploadedBytes).toBe(20 * MIB);
});

test('pocketed and ended by the system: iOS finishes alone, and Android on return', async () => {
  const phone = await openPhone();
  const release = holdUploads();
  await phone.send(world.large);
  await waitFor(() => expect(phoneUploads.running.size).toBe(isIos ? 3 : 1));
  setAppState('background');
  if (isIos) phoneUploads.orphanAll();
  stopApp();
  release();
  await waitFor(() => expect(phoneUploads.running.size).toBe(0));
  await waitFor(async () =>
    expect(await phone.threads()).toHaveLength(isIos ? 1 : 0)
  );

  setAppState('active');
  phone.relaunch();
  await phone.expectDelivered();
  expect(world.proxy.uploadedBytes).toBe(20 * MIB);
});

test('the queued file is gone: it survives a cleared cache and a moved folder', async () => {
  const phone = await openPhone();
  await setConnected(false);
  const { clip } = await phone.send(world.small);
  stopApp();
  phoneDisk.clearCache();
  phoneDisk.moveAppFolder();
  expect(fs.existsSync(pathOf(clipThumbnailUri(clip)!))).toBe(true);

  phone.relaunch();
  await setConnected(true);
  await phone.expectDelivered();
});

test('one upload blocks the rest: the two beside an unreadable one arrive', async () => {
  const phone = await openPhone();
  await setConnected(false);
  await phone.send(world.small);
  const middle = await phone.send(world.small);
  await phone.send(world.small);
  findVideoFile(middle.id)!.delete();
  await setConnected(true);
  await waitFor(() =>
    expect(phone.sends()).toMatchObject([
      { id: middle.id, state: { refusal: { code: 'clip_unreadable' } } },
    ])
  );
  await phone.outbox.cancel(middle.id);
  await phone.expectDelivered(2);
});

test('leftovers fill the phone: five retakes, a cancel and a send leave no files', async () => {
  const phone = await openPhone();
  for (let retakes = 0; retakes < 5; retakes++) {
    await phone.drafts.discard((await phone.film(world.small)).id);
  }
  const release = holdUploads();
  const canceled = await phone.send(world.large);
  await waitFor(() => expect(phoneUploads.running.size).toBeGreaterThan(0));
  await phone.outbox.cancel(canceled.id);
  await waitFor(() => expect(phone.sends()).toEqual([]));
  release();
  await phone.send(world.small);
  await phone.expectDelivered();
  expect(await phone.drafts.list()).toEqual([]);
});

test('with no room for a part, the clip is kept and goes once there is', async () => {
  const phone = await openPhone();
  phoneDisk.freeBytes = 1000;
  const { id } = await phone.send(world.large);
  await waitFor(() => expect(phone.sends()[0].state.status).toBe('retrying'));
  expect(phoneDisk.files().filter(name => name.includes('part'))).toEqual([]);
  phoneDisk.freeBytes = 1e9;
  await phone.outbox.retry(id);
  await phone.expectDelivered();
});

test('signing out withdraws a send whose cancel had not got through', async () => {
  const phone = await openPhone('leaver');
  holdUploads();
  const { id, videoId } = await phone.send(world.small);
  await waitFor(() => expect(phoneUploads.running.size).toBe(1));
  await setConnected(false);
  await phone.outbox.cancel(id);
  stopApp();

  await setConnected(true);
  const { token, user } = phone.account;
  const account = await openAccount({ token, user }, () => {});
  await leaveAccount(account, 'signedOut');
  account.queryClient.clear();
  const stopSigningOut = sendPendingSignOuts();
  await waitFor(async () =>
    expect((await phone.account.call('GET', '/me')).status).toBe(401)
  );
  stopSigningOut();
  const elsewhere = await signIn(world.server.url, 'leaver');
  expect((await elsewhere.call('GET', `/videos/${videoId}`)).status).toBe(404);
  expect(phoneDisk.files()).toEqual([]);
});

test("a sent draft is not offered again, and one account can't see or erase another's", async () => {
  await setConnected(false);
  const phone = await openPhone();
  const kept = await phone.film(world.small);
  const sent = await phone.send(world.small);
  await phone.drafts.discard(sent.id);
  expect(await phone.drafts.list()).toEqual([kept]);
  stopApp();

  const neighbor = await openPhone();
  await neighbor.outbox.store.reload();
  expect([neighbor.sends(), await neighbor.drafts.list()]).toEqual([[], []]);
  await eraseUnsent(neighbor.accountKey);
  expect(phoneDisk.files()).toHaveLength(4);
  await eraseUnsent(phone.accountKey);
  expect(phoneDisk.files()).toEqual([]);
});
