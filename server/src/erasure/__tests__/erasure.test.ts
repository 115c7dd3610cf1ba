import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { LIVE_UNAUTHORIZED_CODE } from '@voicemail/contract';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import {
  declareVideo,
  sendText,
  type Account,
} from '../../../../testing/scenarios';
import { connectLive } from '../../../testing/liveClient';
import { outcome, startProduct, threadBody } from '../../../testing/product';
import { videos } from '../../videos/tables';

const product = await startProduct();
const { db, storage } = product.platform;

/** Every row of every table, the job queue's too, as `table row` lines. */
async function dumpDatabase(): Promise<string[]> {
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const lines: string[] = [];
  for (const { name } of tables) {
    const { rows } = await db.execute<{ line: string }>(
      sql.raw(`select whole::text as line from ${name} as whole`)
    );
    lines.push(...rows.map(({ line }) => `${name} ${line}`.toLowerCase()));
  }
  return lines;
}

async function storedKeys(): Promise<string[]> {
  const keys: string[] = [];
  for await (const { key } of storage.list('')) keys.push(key);
  return keys;
}

const messagesOf = async (reader: Account, threadId: string) =>
  (await reader.ok('GET', `/threads/${threadId}/messages`)).items;

test('no row that identifies the user, and no file of theirs, remains', async () => {
  const supplier = await product.openBusiness();
  const customer = await product.signIn();
  const own = await product.openBusiness({
    owner: 'leaver-subject',
    categories: ['Leaver category'],
    company: {
      name: 'Leaver Company',
      slug: 'printed-link',
      serviceType: 'Leaver trade',
      city: 'Leaver City',
      contactPhone: '303 555 0171',
      smsNumber: '303 555 0172',
      contactEmail: 'leaver@example.com',
    },
  });
  const leaver = own.holder;
  await leaver.ok('PUT', '/me', {
    displayName: 'Leaver Name',
    phone: '303 555 0173',
  });
  await leaver.ok('POST', '/devices', {
    token: 'leaver-device',
    platform: 'ios',
  });
  await leaver.ok('PATCH', `/greetings/${own.greetings[0].id}`, {
    prompt: 'Leaver prompt',
  });
  const logo = sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  });
  const { logoUrl } = await leaver.ok(
    'PUT',
    '/me/company/logo',
    await logo.png().toBuffer()
  );

  const received = await product.startThread(customer, own);
  await sendText(leaver, received.id, 'Leaver reply');
  const sent = await product.startThread(leaver, supplier, 'Leaver note');
  await sendText(supplier.holder, sent.id, 'Thanks');
  await (await declareVideo(leaver)).finish();
  const unfinished = await declareVideo(leaver);
  await leaver.ok(
    'POST',
    '/threads',
    threadBody(supplier, unfinished.id, 'Leaver draft')
  );
  const clip = await readFile(await generateClip());
  await leaver.ok(
    'PUT',
    `/videos/${unfinished.id}/content`,
    clip.subarray(0, 100),
    {
      'content-range': `bytes 0-99/${clip.length}`,
    }
  );

  const owned = await db
    .select()
    .from(videos)
    .where(eq(videos.ownerUserId, leaver.user.id));
  const isTheirs = (key: string) =>
    owned.some(({ storageKey }) => key.includes(storageKey));
  const marks = [
    'leaver',
    '1303555017',
    leaver.user.id,
    logoUrl.split('/')[2],
    ...owned.map(({ id }) => id),
  ];
  const traces = async () =>
    (await dumpDatabase()).filter(line =>
      marks.some(mark => line.includes(mark))
    );
  const tablesBefore = new Set(
    (await traces()).map(line => line.split(' ')[0])
  );
  expect(tablesBefore.size).toBeGreaterThanOrEqual(11);
  const keysBefore = await storedKeys();
  expect(keysBefore.filter(isTheirs).length).toBeGreaterThanOrEqual(7);

  await leaver.ok('DELETE', '/me');
  expect(await traces()).toEqual([]);
  await expect
    .poll(async () => (await storedKeys()).filter(isTheirs))
    .toEqual([]);
  expect(await storedKeys()).toEqual(keysBefore.filter(key => !isTheirs(key)));
  expect(await outcome(customer.call('GET', logoUrl))).toBe('not_found');
});

test("a caller's sign-ins and videos end at once, and the holder keeps their own messages", async () => {
  const business = await product.openBusiness();
  const { holder } = business;
  const caller = await product.signIn('leaving-caller');
  const otherDevice = await product.signIn('leaving-caller');
  const answered = await product.startThread(caller, business);
  const unanswered = await product.startThread(caller, business);
  const path = `/threads/${answered.id}/messages`;
  await holder.ok('POST', path, {
    id: randomUUID(),
    videoId: await product.readyVideo(holder),
  });
  await sendText(caller, answered.id, 'Goodbye');
  const [{ video: callersVideo }] = await messagesOf(holder, answered.id);
  const [, { video: handedToCaller }] = await messagesOf(caller, answered.id);
  const [atDevice, atHolder] = [
    await connectLive(otherDevice),
    await connectLive(holder),
  ];

  await caller.ok('DELETE', '/me');
  expect(await atDevice.closed).toBe(LIVE_UNAUTHORIZED_CODE);
  expect(await outcome(otherDevice.call('GET', '/me'))).toBe('unauthorized');
  for (const url of [
    callersVideo.playbackUrl,
    callersVideo.posterUrl,
    handedToCaller.playbackUrl,
  ]) {
    expect(await outcome(holder.call('GET', url))).toBe('not_found');
  }
  await expect
    .poll(() => atHolder.events)
    .toContainEqual({ type: 'thread', threadId: unanswered.id });
  expect((await holder.ok('GET', '/threads')).items).toMatchObject([
    {
      id: answered.id,
      accepting: false,
      otherPartyDeleted: true,
      unread: false,
      lastMessage: { isOwn: true },
      caller: { displayName: 'Deleted account', phone: null },
    },
  ]);
  const kept = await messagesOf(holder, answered.id);
  expect(kept).toMatchObject([{ senderUserId: holder.user.id }]);
  expect(await outcome(holder.call('GET', kept[0].video.playbackUrl))).toBe(
    200
  );
  expect(
    await outcome(
      holder.call('POST', path, { id: randomUUID(), text: 'Hello?' })
    )
  ).toBe('not_accepting');

  const returned = await product.signIn('leaving-caller');
  expect(returned.user.id).not.toBe(caller.user.id);
  expect((await returned.ok('GET', '/threads')).items).toEqual([]);
});

test("a holder's company is gone, its link stays reserved, and callers keep their own messages", async () => {
  const company = { name: 'Closing Carpentry' };
  const business = await product.openBusiness({ company });
  const caller = await product.signIn();
  const { id } = await product.startThread(caller, business);
  await sendText(business.holder, id, 'We are closing');
  const late = await declareVideo(caller);
  await caller.ok('POST', '/threads', threadBody(business, late.id));

  await business.holder.ok('DELETE', '/me');
  await late.finish();
  expect((await caller.ok('GET', '/companies?q=closing')).items).toEqual([]);
  expect(
    await outcome(caller.call('GET', '/companies/closing-carpentry'))
  ).toBe('not_found');
  expect((await caller.ok('GET', '/threads')).items).toMatchObject([
    {
      id,
      accepting: false,
      otherPartyDeleted: true,
      company: { name: 'Deleted account', slug: null },
    },
  ]);
  expect(await messagesOf(caller, id)).toMatchObject([
    { senderUserId: caller.user.id },
  ]);
  const successor = await product.openBusiness({ company, categories: [] });
  expect(successor.company.slug).not.toBe('closing-carpentry');

  await caller.ok('DELETE', '/me');
  const remains = (await dumpDatabase()).filter(
    line => line.includes(id) || line.includes(business.company.id)
  );
  expect(remains).toEqual([]);
});

test('a device that was off learns which of its threads lost a party, and nothing of others', async () => {
  const business = await product.openBusiness();
  const { holder } = business;
  const [leaver, stayer] = [await product.signIn(), await product.signIn()];
  const threadIds: string[] = [];
  for (const caller of [leaver, leaver, stayer]) {
    threadIds.push((await product.startThread(caller, business)).id);
  }
  await sendText(holder, threadIds[0], 'Kept');
  const erasedFor = async (account: Account) =>
    (await account.ok('POST', '/me/inbox/erased', { threadIds })).threadIds;

  expect(await erasedFor(holder)).toEqual([]);
  expect(await erasedFor(await product.signIn())).toEqual(threadIds);
  await leaver.ok('DELETE', '/me');
  expect(await erasedFor(holder)).toEqual(threadIds.slice(0, 2));
  expect((await holder.ok('GET', '/me/inbox')).needsReply).toBe(1);
  await holder.ok('DELETE', '/me');
  expect(await erasedFor(stayer)).toContain(threadIds[2]);
});
