import { createDecipheriv } from 'node:crypto';
import type { Page } from '@playwright/test';
import { threadPath } from '@voicemail/contract';
import { listKeys } from '../server/testing/videos/support';
import { generateClip } from '../testing/clips';
import type { FlakyProxy, ProxiedCall } from '../testing/flakyProxy';
import { openBusiness, signIn, startThread } from '../testing/scenarios';
import { expect } from './support/fixtures';
import { button } from './support/locators';
import {
  pickGalleryFile,
  sendButton,
  sendDraft,
  startFilming,
} from './support/recorder';
import { allMessages, pageOf, storedEntries, test } from './support/slowLink';

const uploads = ({ calls }: FlakyProxy) =>
  calls.filter(({ method }) => method === 'PUT');

/** The one draft in the browser's storage. */
async function readDraft(page: Page) {
  const { headStart, base64 } = await page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result> | FileReader) =>
      new Promise<Result>(resolve => {
        const done = () => resolve(request.result as Result);
        Object.assign(request, { onsuccess: done, onload: done });
      });
    const database = await resultOf(indexedDB.open('voicemail-clips'));
    const all = (name: string) =>
      resultOf(database.transaction(name).objectStore(name).getAll());
    const [[record], chunks] = [await all('records'), await all('chunks')];
    database.close();
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(chunks));
    const base64 = (await resultOf<string>(reader)).split(',')[1] ?? '';
    return { headStart: record.take.headStart, base64 };
  });
  const { videoId, sealKey } = (headStart ?? {}) as Record<string, string>;
  return { videoId, sealKey, bytes: Buffer.from(base64, 'base64') };
}

test('before Send, no traffic holds readable video or the key; after it, no byte goes again', async ({
  product,
  network,
  openBehindProxy,
}) => {
  const business = await openBusiness(product.url, { plan: 'single' });
  const caller = await signIn(product.url);
  const traffic: Buffer[] = [];
  const parts = new Map<ProxiedCall, { start: number; slices: Buffer[] }>();
  network.link.onTraffic = (call, bytes, isHead) => {
    traffic.push(bytes);
    const [, start] = (isHead && /bytes (\d+)-/.exec(String(bytes))) || [];
    if (start) parts.set(call, { start: Number(start), slices: [] });
    else parts.get(call)?.slices.push(bytes);
  };
  const page = await openBehindProxy(caller, 'about:blank');
  page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => traffic.push(Buffer.from(payload)))
  );
  await page.goto(pageOf(business));
  await button(page, 'Record Video Reply').click();
  await startFilming(page);
  await expect.poll(() => network.uploadedBytes).toBeGreaterThan(0);
  await button(page, 'Stop recording').click();
  await expect(sendButton(page)).toBeVisible();
  const { videoId, sealKey, bytes } = await readDraft(page);
  await expect
    .poll(async () => (await caller.ok('GET', `/videos/${videoId}`)).received)
    .toEqual([[0, bytes.length]]);

  const seen = Buffer.concat(traffic);
  const key = Buffer.from(sealKey!, 'hex');
  const secrets = [key];
  for (
    let at = 0;
    at < bytes.length - 48;
    at += Math.ceil(bytes.length / 100)
  ) {
    secrets.push(bytes.subarray(at, at + 48));
  }
  const forms = (secret: Buffer) => [
    secret,
    secret.toString('hex'),
    secret.toString('base64'),
    secret.toString('base64url'),
  ];
  expect(secrets.flatMap(forms).filter(form => seen.includes(form))).toEqual(
    []
  );
  // What was captured is the whole clip, for one who has the key.
  const sealed = Buffer.alloc(bytes.length);
  for (const { start, slices } of parts.values())
    Buffer.concat(slices).copy(sealed, start);
  const cipher = createDecipheriv('aes-256-ctr', key, Buffer.alloc(16));
  expect(cipher.update(sealed).equals(bytes)).toBe(true);
  expect(await allMessages(business.holder)).toEqual([]);

  await sendDraft(page);
  await expect
    .poll(() => allMessages(business.holder))
    .toMatchObject([{ video: { id: videoId, status: 'ready' } }]);
  expect(network.uploadedBytes).toBe(bytes.length);
  await expect.poll(() => storedEntries(page)).toBe(0);
});

test('a recording cut short by a reload is sent from another tab, on the same head start', async ({
  product,
  network,
  openBehindProxy,
}) => {
  const business = await openBusiness(product.url, { plan: 'single' });
  const caller = await signIn(product.url);
  const first = await openBehindProxy(caller, pageOf(business));
  await button(first, 'Record Video Reply').click();
  await startFilming(first);
  await expect.poll(() => network.uploadedBytes).toBeGreaterThan(0);
  const recorder = first.url();
  first.on('dialog', dialog => void dialog.accept());
  await first.goto(pageOf(business));

  const second = await first.context().newPage();
  await second.goto(recorder);
  await expect(sendButton(second)).toBeVisible();
  const { videoId } = await readDraft(second);
  await sendDraft(second);
  await expect
    .poll(() => allMessages(business.holder))
    .toMatchObject([{ video: { id: videoId, status: 'ready' } }]);
});

test.describe('a clip from the gallery', () => {
  async function pick(page: Page) {
    await pickGalleryFile(page, await generateClip({ seconds: 12 }));
    await expect(sendButton(page)).toBeVisible();
  }
  async function openReply(url: string) {
    const business = await openBusiness(url);
    const { id } = await startThread(await signIn(url), business);
    return { holder: business.holder, path: threadPath(id) };
  }

  test('has a new key each time, and a retake or a sign-out leaves nothing on the server', async ({
    product,
    openBehindProxy,
  }) => {
    const { holder, path } = await openReply(product.url);
    const parts = () => listKeys(product.platform.storage, 'uploads/');
    await expect.poll(parts).toEqual([]);
    const page = await openBehindProxy(holder, path);
    await button(page, 'Reply with a video').click();
    await pick(page);
    await expect.poll(parts).toHaveLength(1);
    const discarded = await readDraft(page);
    await button(page, /^(Retake|Change)$/).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Discard/ })
      .click();
    await expect.poll(parts).toEqual([]);
    expect(
      (await holder.call('GET', `/videos/${discarded.videoId}`)).status
    ).toBe(404);

    await pick(page);
    await expect.poll(parts).toHaveLength(1);
    const kept = await readDraft(page);
    expect(kept.sealKey).not.toBe(discarded.sealKey);
    expect(kept.videoId).not.toBe(discarded.videoId);
    await page.goto('/app/settings');
    await button(page, 'Sign out').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /sign out/i })
      .click();
    await expect.poll(parts).toEqual([]);
  });

  for (const reason of ['the switch is off', 'the browser saves data']) {
    test(`waits for Send when ${reason}`, async ({
      product,
      network,
      openBehindProxy,
    }) => {
      const { holder, path } = await openReply(product.url);
      const page = await openBehindProxy(holder, '/app/settings');
      if (reason === 'the switch is off') {
        await page
          .getByRole('switch', { name: 'Upload while recording' })
          .click();
      } else {
        await page.addInitScript(() =>
          Object.defineProperty(navigator, 'connection', {
            value: Object.assign(new EventTarget(), { saveData: true }),
          })
        );
      }
      await page.goto(path);
      await button(page, 'Reply with a video').click();
      await pick(page);
      const { sealKey, bytes } = await readDraft(page);
      expect([sealKey, uploads(network)]).toEqual([undefined, []]);

      const traffic: Buffer[] = [];
      network.link.onTraffic = (_call, slice) => traffic.push(slice);
      await sendDraft(page);
      await expect.poll(() => allMessages(holder)).toHaveLength(2);
      expect(Buffer.concat(traffic).includes(bytes.subarray(0, 1000))).toBe(
        true
      );
    });
  }
});
