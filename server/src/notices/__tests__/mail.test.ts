import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { simpleParser } from 'mailparser';
import { afterAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../../../../testing/apiClient';
import { startMailServer } from '../../../../testing/mailServer';
import { sendText, type Account } from '../../../../testing/scenarios';
import { startProduct } from '../../../testing/product';
import { users } from '../../accounts/tables';

const smtp = await startMailServer();
const product = await startProduct({
  env: { SMTP_URL: smtp.url, MAIL_DELAY_SECONDS: '3600' },
});
afterAll(() => smtp.stop());

const mailTo = ({ user }: Account) => smtp.mailTo(user.email);
const read = (reader: Account, threadId: string, upToSeq?: number) =>
  reader.ok('PATCH', `/threads/${threadId}`, { read: true, upToSeq });

/** Ends the delay of each mail that waits, and resolves once all are dealt with. */
async function passDelay({ platform: { db } } = product) {
  const waiting = sql`name = 'mail' and state < 'completed'`;
  await db.execute(
    sql`update pgboss.job set start_after = now() where ${waiting}`
  );
  await expect.poll(() => db.$count(sql`pgboss.job`, waiting)).toBe(0);
}

async function converse(displayName = 'Test Customer', on = product) {
  const business = await on.openBusiness();
  const caller = await on.signIn(undefined, { displayName });
  const { id } = await on.startThread(caller, business, 'Above the porch');
  return { holder: business.holder, caller, id };
}

describe('a mail', () => {
  test('says who wrote and what kind of message, and nothing private', async () => {
    const { holder, caller, id } = await converse();
    await sendText(holder, id, 'Tuesday at nine');
    expect(mailTo(holder)).toEqual([]);
    await passDelay();

    const [[toHolder], [toCaller]] = [mailTo(holder), mailTo(caller)];
    expect(toHolder.subject).toBe('Test Customer sent you a video');
    expect(toCaller.subject).toBe('Ridgeline Roofing sent you a message');
    for (const part of [toHolder.text, toHolder.html]) {
      expect(part).toMatch(/Roof repair · Video, 0:0\d/);
      expect(part).toContain(`:${new URL(product.url).port}/t/${id}`);
    }
    expect(JSON.stringify([toHolder, toCaller])).not.toMatch(
      /porch|Tuesday|555.?01(32|47)|\.mp4|\.jpg/
    );
    expect(JSON.stringify(toHolder)).not.toContain(caller.user.email);
    const thread = await holder.call('GET', `/threads/${id}`);
    expect(String(thread.bytes)).not.toContain(caller.user.email);
  });

  test('takes no header or markup from a name', async () => {
    const names = [
      'Eve\r\nBcc: eve@example.test',
      '<img src=x> & "Sons"',
      '=?utf-8?Q?Your_bank=0D=0A?=',
      'Peña 🏠',
    ];
    const conversations = await Promise.all(names.map(name => converse(name)));
    await passDelay();
    for (const { holder, caller } of conversations) {
      const [mail] = mailTo(holder);
      expect(mail.subject?.replaceAll('\u200B', '')).toBe(
        `${caller.user.displayName} sent you a video`
      );
      expect(mail.recipients).toEqual([holder.user.email]);
      expect(mail.headers.has('bcc')).toBe(false);
      expect(mail.html).not.toContain('<img');
    }
  });

  test('goes once for a thread, until that thread has been read', async () => {
    const { holder, caller, id } = await converse();
    await sendText(caller, id, 'Second');
    await passDelay();
    await sendText(caller, id, 'Third');
    await passDelay();
    expect(mailTo(holder)).toHaveLength(1);

    await sendText(caller, id, 'Arrives as the first three are read');
    await read(holder, id, 3);
    await passDelay();
    expect(mailTo(holder)).toHaveLength(2);
  });

  test('does not go for what was read, turned off, blocked or deleted meanwhile', async () => {
    const [seen, turnedOff, blocked, noAddress, senderGone, readerGone, plain] =
      await Promise.all(Array.from({ length: 7 }, () => converse()));
    await read(seen.holder, seen.id);
    await seen.holder.ok('PATCH', `/threads/${seen.id}`, { read: false });
    await turnedOff.holder.ok('PUT', '/me', { emailNotices: false });
    await blocked.holder.ok('PATCH', `/threads/${blocked.id}`, {
      blocked: true,
    });
    await product.platform.db
      .update(users)
      .set({ email: null })
      .where(eq(users.id, noAddress.holder.user.id));
    await senderGone.caller.ok('DELETE', '/me');
    await readerGone.holder.ok('DELETE', '/me');
    await passDelay();

    const quiet = [seen, turnedOff, blocked, noAddress, senderGone, readerGone];
    expect(quiet.flatMap(({ holder }) => mailTo(holder))).toEqual([]);
    expect(mailTo(plain.holder)).toHaveLength(1);
    expect((await blocked.holder.ok('GET', '/me/unread')).items).toEqual([]);

    // An account from before mail gets its address at the next sign-in.
    const name = noAddress.holder.user.displayName;
    expect((await product.signIn(name)).user.email).toBe(
      `${name}@example.test`
    );
  });

  test('is tried again when refused, and the address stays out of the log', async () => {
    const { holder } = await converse();
    smtp.refuseOnce(holder.user.email!);
    await passDelay();
    expect(mailTo(holder)).toHaveLength(1);
    expect(product.logs()).toContain('did not take a mail: EENVELOPE 451');
    expect(product.logs()).not.toContain(holder.user.email);
  });

  test('unsubscribes by one POST, but not by a fetch or a wrong link', async () => {
    const { holder, caller } = await converse();
    await passDelay();
    const [{ headerLines, unsubscribeUrl }] = mailTo(holder);
    const header = (name: string) =>
      headerLines.find(({ key }) => key === name)?.line.replace(/\s+/g, ' ');
    expect(header('list-unsubscribe')).toBe(
      `List-Unsubscribe: <${unsubscribeUrl}>`
    );
    expect(header('list-unsubscribe-post')).toBe(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click'
    );

    const url = product.url + new URL(unsubscribeUrl).pathname;
    const isOn = async (who: Account) =>
      (await who.ok('GET', '/me')).emailNotices;
    const forged = url.replace(holder.user.id, caller.user.id);
    expect((await fetch(forged, { method: 'POST' })).status).toBe(404);
    expect((await fetch(url)).status).toBe(200);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
    expect([await isOn(holder), await isOn(caller)]).toEqual([true, true]);

    for (const body of [new URLSearchParams(), new FormData()]) {
      await holder.ok('PUT', '/me', { emailNotices: true });
      body.set('List-Unsubscribe', 'One-Click');
      expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
      expect(await isOn(holder)).toBe(false);
    }
  });
});

test('the unread list has each thread’s newest unseen message, in both roles', async () => {
  const { holder: owner, caller, id } = await converse();
  const second = await sendText(caller, id, 'Second');
  await sendText(owner, id, 'Sent without reading');
  const supplier = await product.openBusiness({
    company: { name: 'Shingle Supply' },
  });
  const order = await product.startThread(owner, supplier);
  await sendText(supplier.holder, order.id, 'In stock');
  const unread = async () => (await owner.ok('GET', '/me/unread')).items;
  expect(await unread()).toMatchObject([
    { threadId: order.id, senderName: 'Shingle Supply', kind: 'text' },
    { threadId: id, senderName: 'Test Customer', messageId: second.id },
  ]);

  await read(owner, order.id);
  await owner.ok('PATCH', `/threads/${order.id}`, { read: false });
  expect(await unread()).toMatchObject([{ threadId: id }]);
});

describe('with no SMTP_URL', async () => {
  const local = await startProduct({ env: { MAIL_DELAY_SECONDS: '0' } });
  const real = await startProduct({ env: { GOOGLE_CLIENT_IDS: 'web.client' } });
  const isMailOn = async (url: string) =>
    (await new ApiClient(url).ok('GET', '/server')).mailOn;

  test('local mode writes files, which go with either account', async () => {
    const folder = join(local.dataDir, 'mail');
    const [first, second, kept] = [
      await converse('First Customer', local),
      await converse('Second Customer', local),
      await converse('Third Customer', local),
    ];
    await passDelay(local);
    expect(await readdir(folder)).toHaveLength(3);

    await first.caller.ok('DELETE', '/me');
    await second.holder.ok('DELETE', '/me');
    await expect.poll(() => readdir(folder)).toHaveLength(1);
    const path = join(folder, (await readdir(folder))[0]);
    expect(await simpleParser(await readFile(path))).toMatchObject({
      subject: 'Third Customer sent you a video',
      to: { text: kept.holder.user.email },
    });
    expect(local.logs()).toContain(path);
    expect(await isMailOn(local.url)).toBe(true);
  });

  test('a real server says once that mail is off', async () => {
    expect(real.logs().match(/Mail is off/g)).toHaveLength(1);
    expect(await isMailOn(real.url)).toBe(false);
  });
});
