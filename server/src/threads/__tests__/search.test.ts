import { randomUUID } from 'node:crypto';
import { matchesSearch, searchTerms } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sendText, type Account } from '../../../../testing/scenarios';
import { connectLive } from '../../../testing/liveClient';
import { outcome, readPages, startProduct } from '../../../testing/product';
import { searchPageIds } from '../search';
import { indexStoredThreads } from '../searchIndex';
import { messages, threadTexts, threads } from '../tables';

const product = await startProduct();
const { db } = product.platform;

const find = async (account: Account, q: string, filters = '') =>
  (
    await account.ok('GET', `/threads?${new URLSearchParams({ q })}${filters}`)
  ).items.map(({ id }) => id);

async function inbox() {
  const business = await product.openBusiness({
    company: { name: 'Smith & Sons' },
    categories: ['Roof repair', 'Gutters'],
  });
  async function write(
    displayName: string,
    phone: string,
    greeting: number,
    text?: string
  ) {
    const caller = await product.signIn(undefined, { displayName, phone });
    const greetings = [business.greetings[greeting]];
    const { id } = await product.startThread(
      caller,
      { ...business, greetings },
      text
    );
    return { caller, id };
  }
  return {
    holder: business.holder,
    jose: await write('José O’Neil', '303 555 0171', 0, 'A 100% wet attic'),
    mei: await write('Mei Chen-Wu', '212 555 0198', 1),
  };
}

describe('an inbox', async () => {
  const { holder, jose, mei } = await inbox();
  await sendText(holder, mei.id, 'Is the downspout blocked? 屋根');
  // Another inbox with the same words in it.
  await inbox();

  test.each([
    ['oneil jose', [jose]],
    ['CHENWU', [mei]],
    ['(303) 555-0171', [jose]],
    ['+1 212.555.0198', [mei]],
    ['5-0171', [jose]],
    ['555', [mei, jose]],
    ['gutter', [mei]],
    ['wet attic', [jose]],
    ['spout', [mei]],
    ['根', [mei]],
    ['mei gutters downspout 0198', [mei]],
    ['mei attic', []],
    ['%', [jose]],
    ['_', []],
    ["'; --", []],
    ['smith', []],
    [' \u0000', [mei, jose]],
  ])('is searched for "%s"', async (q, expected) => {
    expect(await find(holder, q)).toEqual(expected.map(({ id }) => id));
  });

  test("a caller finds the company's name, the category and words, in their own threads", async () => {
    for (const q of ['sons and smith', 'gutters', 'downspout']) {
      expect(await find(mei.caller, q)).toEqual([mei.id]);
    }
    for (const q of ['chen', '0198', 'attic']) {
      expect(await find(mei.caller, q)).toEqual([]);
    }
  });

  test('a search that is too long is invalid', async () => {
    const q = 'a'.repeat(201);
    expect(await outcome(holder.call('GET', `/threads?q=${q}`))).toBe(
      'invalid'
    );
  });
});

test('Needs reply keeps and counts open threads where the other party spoke last, and search works with each filter', async () => {
  const { holder, jose, mei } = await inbox();
  async function expectWaiting(...ids: string[]) {
    expect(await find(holder, '', '&needsReply=true')).toEqual(ids);
    expect(await find(holder, '555', '&needsReply=true')).toEqual(ids);
    expect((await holder.ok('GET', '/me/inbox')).needsReply).toBe(ids.length);
  }
  await expectWaiting(mei.id, jose.id);
  await sendText(holder, mei.id, 'On Tuesday?');
  await expectWaiting(jose.id);
  expect(await find(mei.caller, '', '&needsReply=true')).toEqual([mei.id]);
  expect(await find(jose.caller, '', '&needsReply=true')).toEqual([]);
  await holder.ok('PATCH', `/threads/${jose.id}`, { status: 'closed' });
  await expectWaiting();
  expect(await find(holder, '555', '&status=closed')).toEqual([jose.id]);
  expect(await find(holder, '555', '&category=gutters')).toEqual([mei.id]);
  expect(await find(holder, '', '&needsReply=false')).toHaveLength(2);
  await sendText(jose.caller, jose.id, 'It drips again');
  await expectWaiting(jose.id);
});

test("a caller's new name and number reach the open app and the search", async () => {
  const { holder, mei } = await inbox();
  const live = await connectLive(holder);
  await mei.caller.ok('PUT', '/me', {
    displayName: 'Mei Park',
    phone: '415 555 0120',
  });
  await expect
    .poll(() => live.events)
    .toEqual([{ type: 'thread', threadId: mei.id }]);
  expect(await find(holder, 'park 555-0120')).toEqual([mei.id]);
  expect([await find(holder, 'chen'), await find(holder, '0198')]).toEqual([
    [],
    [],
  ]);
});

test('what a deleted account wrote is no longer found, and the rest is', async () => {
  const { holder, jose, mei } = await inbox();
  await sendText(holder, jose.id, 'Tarp first');
  await sendText(holder, mei.id, 'Ladder');
  await sendText(mei.caller, mei.id, 'Thanks');
  await jose.caller.ok('DELETE', '/me');
  for (const q of ['jose', '0171', 'attic'])
    expect(await find(holder, q)).toEqual([]);
  expect(await find(holder, 'tarp roof')).toEqual([jose.id]);

  await holder.ok('DELETE', '/me');
  for (const q of ['smith', 'gutters', 'ladder'])
    expect(await find(mei.caller, q)).toEqual([]);
  expect(await find(mei.caller, 'thanks')).toEqual([mei.id]);
});

describe('threads that were stored with no index', async () => {
  const business = await product.openBusiness();
  const caller = await product.signIn(undefined, { displayName: 'Zed' });
  const { id } = await product.startThread(caller, business);
  const [model] = await db.select().from(threads).where(eq(threads.id, id));
  const words = fc.string({
    unit: fc.constantFrom(...'abcé1 &-'),
    minLength: 1,
    maxLength: 8,
  });
  const stored = fc
    .sample(fc.array(words, { maxLength: 3 }), { seed: 1, numRuns: 90 })
    .map((texts, age) => ({
      ...model,
      id: randomUUID(),
      lastMessageAt: new Date(model.lastMessageAt.getTime() - age - 1),
      texts,
    }));
  await db.insert(threads).values(stored);
  await db.insert(messages).values(
    stored.flatMap(thread =>
      thread.texts.map((text, index) => ({
        id: randomUUID(),
        threadId: thread.id,
        seq: index + 1,
        senderUserId: caller.user.id,
        text,
        createdAt: thread.lastMessageAt,
      }))
    )
  );
  await indexStoredThreads(product.platform);
  const idsFor = (q: string) =>
    [{ id, texts: [] }, ...stored]
      .filter(({ texts }) =>
        matchesSearch(q, ['Zed', '+14155550132', 'Roof repair', ...texts])
      )
      .map(thread => thread.id);

  test('are found by the rule, whether read in order or through the index', async () => {
    const companyId = business.company.id;
    const typed = words.filter(q => searchTerms(q).length > 0);
    await fc.assert(
      fc.asyncProperty(
        typed,
        fc.constantFrom(0, 20, 1000),
        async (q, common) => {
          const listed = eq(threads.companyId, companyId);
          expect(
            await searchPageIds(db, listed, searchTerms(q), companyId, common)
          ).toEqual(idsFor(q).slice(0, 31));
        }
      ),
      { seed: 1, numRuns: 150 }
    );
  });

  test('are paged with none skipped or repeated', async () => {
    const pages = await readPages(business.holder, '/threads?q=b');
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flat().map(thread => thread.id)).toEqual(idsFor('b'));
  });

  test('are indexed once', async () => {
    const before = await db.select().from(threadTexts);
    await indexStoredThreads(product.platform);
    expect(await db.select().from(threadTexts)).toEqual(before);
  });
});
