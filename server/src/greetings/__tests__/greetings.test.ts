import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Account, Business } from '../../../../testing/scenarios';
import {
  SUBSCRIPTION,
  outcome,
  startProduct,
  threadBody,
} from '../../../testing/product';
import { addDays } from '../../platform/dates';
import { findVideo } from '../../videos/records';

const product = await startProduct();
const { db, storage } = product.platform;

const ownList = async (holder: Account) =>
  (await holder.ok('GET', '/greetings')).items;
const pageList = async (caller: Account, { company }: Business) =>
  (await caller.ok('GET', `/companies/${company.slug}`)).greetings;
const namesIn = (list: any[]) => list.map(({ categoryName }) => categoryName);

/** Gives a function that counts the video's files, even after its row is gone. */
async function fileCounter(videoId: string) {
  const { storageKey } = (await findVideo(db, videoId))!;
  return async () => {
    let count = 0;
    for await (const { key } of storage.list('')) {
      if (key.includes(storageKey)) count += 1;
    }
    return count;
  };
}

async function categoryOfSend({ company }: Business, greeting: { id: string }) {
  const caller = await product.signIn();
  const videoId = await product.readyVideo(caller);
  const thread = await caller.ok('POST', '/threads', {
    id: randomUUID(),
    companyId: company.id,
    greetingId: greeting.id,
    message: { id: randomUUID(), videoId },
  });
  return thread.categoryName;
}

async function downgraded() {
  const business = await product.openBusiness({
    categories: ['Leak', 'Gutters'],
  });
  await business.holder.ok('POST', SUBSCRIPTION, { plan: 'single' });
  return { business, since: await product.passPeriodEnd(business.holder) };
}

describe('slots', () => {
  test.each([
    ['single', 1],
    ['tree', 10],
  ] as const)('a %s plan holds %i', async (plan, limit) => {
    const categories = Array.from(
      { length: limit },
      (_, index) => `Job ${index}`
    );
    const { holder, greetings } = await product.openBusiness({
      plan,
      categories,
    });
    expect((await product.postGreeting(holder, 'One more')).body).toEqual({
      code: 'plan_limit',
      message: `Plan limit reached (${limit})`,
    });
    const [{ id, video }] = greetings;
    const repeat = {
      id: id.toUpperCase(),
      videoId: video.id,
      categoryName: 'Job 0',
    };
    expect(await holder.ok('POST', '/greetings', repeat)).toEqual(greetings[0]);
  });

  test('a Tree Box name is required, and unique as people type it', async () => {
    const { holder } = await product.openBusiness({
      categories: ['Café roof'],
    });
    for (const name of [
      ' CAFÉ  ROOF ',
      'Cafe\u0301 roof',
      'Café\u00A0roof\u200B',
    ]) {
      expect(await outcome(product.postGreeting(holder, name))).toBe(
        'duplicate_category'
      );
    }
    for (const name of [null, '   ', 'x'.repeat(41)]) {
      expect((await product.postGreeting(holder, name)).body).toEqual({
        code: 'invalid',
        message: expect.stringMatching(/^categoryName: /),
      });
    }
  });

  test('an edit changes only what it names', async () => {
    const { holder, greetings } = await product.openBusiness();
    const edit = (body: object) =>
      holder.ok('PATCH', `/greetings/${greetings[0].id}`, body);
    await edit({ prompt: ' The stain,\nthen the roof ' });
    expect(await edit({ categoryName: 'ROOF REPAIR' })).toMatchObject({
      categoryName: 'ROOF REPAIR',
      prompt: 'The stain,\nthen the roof',
    });
    expect((await edit({ prompt: '' })).prompt).toBeNull();
  });

  test('deleting one erases its files, and its threads keep their category', async () => {
    const business = await product.openBusiness();
    const [{ id, video }] = business.greetings;
    const caller = await product.signIn();
    const thread = await product.startThread(caller, business);
    const countFiles = await fileCounter(video.id);
    expect(await countFiles()).toBe(2);

    await business.holder.ok('PATCH', `/greetings/${id}`, {
      categoryName: 'Other',
    });
    await business.holder.ok('DELETE', `/greetings/${id}`);
    await expect.poll(countFiles).toBe(0);
    expect((await caller.ok('GET', `/threads/${thread.id}`)).categoryName).toBe(
      'Roof repair'
    );
  });

  test('a send for a category that was deleted meanwhile keeps its name', async () => {
    const business = await product.openBusiness({
      categories: ['Leak', 'Gutters'],
    });
    const other = await product.openBusiness();
    const greeting = business.greetings[1]!;
    await business.holder.ok('DELETE', `/greetings/${greeting.id}`);
    expect(await categoryOfSend(business, greeting)).toBe('Gutters');
    expect(await categoryOfSend(other, greeting)).toBeNull();
  });

  test('after a downgrade, a send from any old link has no category', async () => {
    const { business } = await downgraded();
    for (const greeting of business.greetings) {
      expect(await categoryOfSend(business, greeting)).toBeNull();
    }
  });

  test('an unnamed greeting is "General" after an upgrade, and holds that name', async () => {
    const business = await product.openBusiness({
      plan: 'single',
      categories: [null],
    });
    const { holder } = business;
    const caller = await product.signIn();
    expect(
      (await product.startThread(caller, business)).categoryName
    ).toBeNull();
    await holder.ok('POST', SUBSCRIPTION, { plan: 'tree' });
    await product.passPeriodEnd(holder);

    expect(namesIn(await pageList(caller, business))).toEqual(['General']);
    expect((await product.startThread(caller, business)).categoryName).toBe(
      'General'
    );
    expect(await outcome(product.postGreeting(holder, 'general'))).toBe(
      'duplicate_category'
    );
  });
});

describe('a downgrade', () => {
  test('hides all but the first greeting by every route, once it takes effect', async () => {
    const business = await product.openBusiness({
      categories: ['Leak', 'Gutters'],
    });
    const caller = await product.signIn();
    await business.holder.ok('POST', SUBSCRIPTION, { plan: 'single' });
    await product.passPeriodEnd(business.holder, -0.01);
    const [first, second] = await pageList(caller, business);
    expect(await outcome(caller.call('GET', second.video.playbackUrl))).toBe(
      200
    );

    const since = await product.passPeriodEnd(business.holder);
    expect(namesIn(await pageList(caller, business))).toEqual(['Leak']);
    expect(await outcome(caller.call('GET', first.video.playbackUrl))).toBe(
      200
    );
    for (const url of [second.video.playbackUrl, second.video.posterUrl]) {
      expect(await outcome(caller.call('GET', url))).toBe('not_found');
    }
    const send = threadBody(business, await product.readyVideo(caller));
    expect(
      await caller.ok('POST', '/threads', { ...send, greetingId: second.id })
    ).toMatchObject({ greetingId: null, categoryName: null });

    const [shown, hidden] = await ownList(business.holder);
    expect(shown.hiddenUntil).toBeNull();
    expect(hidden.hiddenUntil).toBe(addDays(since, 90).toISOString());
    expect(
      await outcome(business.holder.call('GET', hidden.video.playbackUrl))
    ).toBe(200);
  });

  test('erases the hidden ones with their files after 90 days, and not before', async () => {
    const { business } = await downgraded();
    const countFiles = await fileCounter(business.greetings[1].video.id);
    product.clock.advanceDays(89.99);
    await product.runSweeps();
    expect(await ownList(business.holder)).toHaveLength(2);
    expect(await countFiles()).toBe(2);

    product.clock.advanceDays(0.01);
    expect(namesIn(await ownList(business.holder))).toEqual(['Leak']);
    await product.runSweeps();
    await expect.poll(countFiles).toBe(0);
  });

  test('is undone by an upgrade asked for on day 89 that starts on day 92', async () => {
    product.clock.set('2035-05-01T12:00:00Z');
    const { business, since } = await downgraded();
    product.clock.advanceDays(89);
    await business.holder.ok('POST', SUBSCRIPTION, { plan: 'tree' });
    product.clock.advanceDays(2);
    await product.runSweeps();
    expect(await product.passPeriodEnd(business.holder)).toEqual(
      addDays(since, 92)
    );

    product.clock.advanceDays(100);
    await product.runSweeps();
    const caller = await product.signIn();
    expect(namesIn(await pageList(caller, business))).toEqual([
      'Leak',
      'Gutters',
    ]);
  });

  test('is not undone by a later upgrade, even if no sweep has run', async () => {
    const { business } = await downgraded();
    const { holder, greetings } = business;
    product.clock.advanceDays(91);
    await holder.ok('POST', SUBSCRIPTION, { plan: 'tree' });
    await product.passPeriodEnd(holder);
    expect(namesIn(await ownList(holder))).toEqual(['Leak']);
    const rescue = holder.call('PATCH', `/greetings/${greetings[1].id}`, {
      position: 1,
    });
    expect(await outcome(rescue)).toBe('not_found');

    await holder.ok('POST', '/greetings', {
      id: randomUUID(),
      videoId: await product.readyVideo(holder),
      categoryName: 'Gutters',
    });
    await product.runSweeps();
    expect(namesIn(await ownList(holder))).toEqual(['Leak', 'Gutters']);
  });
});
