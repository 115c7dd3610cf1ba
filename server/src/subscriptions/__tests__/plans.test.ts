import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sendText, type Business } from '../../../../testing/scenarios';
import {
  SUBSCRIPTION,
  outcome,
  startProduct,
  threadBody,
} from '../../../testing/product';
import { addDays } from '../../platform/dates';
import { setPlanByOperator } from '..';

const product = await startProduct();
const planOf = ({ holder }: Business) => holder.ok('GET', SUBSCRIPTION);
const choose = ({ holder }: Business, plan: string) =>
  holder.ok('POST', SUBSCRIPTION, { plan });
const amend = ({ holder }: Business, body: object) =>
  holder.ok('PATCH', SUBSCRIPTION, body);

async function isListed({ holder, company }: Business) {
  const { items } = await holder.ok('GET', '/companies');
  return items.some(({ id }) => id === company.id);
}

describe('a plan', () => {
  test('is needed for a link and a greeting', async () => {
    const { holder, company } = await product.openBusiness({ plan: null });
    expect(await outcome(holder.call('GET', SUBSCRIPTION))).toBe('not_found');
    expect(
      await outcome(holder.call('GET', `/companies/${company.slug}`))
    ).toBe('not_found');
    expect(await outcome(product.postGreeting(holder, 'Leak'))).toBe(
      'plan_limit'
    );
  });

  test('renews monthly from its first day, with no job having run', async () => {
    product.clock.set('2031-01-31T15:00:00Z');
    const business = await product.openBusiness();
    expect((await planOf(business)).currentPeriodEnd).toMatch(/^2031-02-28T15/);
    product.clock.set('2031-07-01T00:00:00Z');
    expect(await planOf(business)).toMatchObject({
      status: 'active',
      currentPeriodEnd: expect.stringMatching(/^2031-07-31T15/),
    });
  });

  test.each([
    ['tree', 'single'],
    ['single', 'tree'],
  ] as const)(
    'changes from %s to %s at the end of the period',
    async (from, to) => {
      const business = await product.openBusiness({ plan: from });
      const { currentPeriodEnd } = await planOf(business);
      const pending = { plan: from, pendingPlan: to, currentPeriodEnd };
      expect(await choose(business, to)).toMatchObject(pending);
      await product.passPeriodEnd(business.holder, -0.01);
      expect(await planOf(business)).toMatchObject(pending);
      await product.passPeriodEnd(business.holder);
      expect(await planOf(business)).toMatchObject({
        plan: to,
        pendingPlan: null,
      });
    }
  );

  test('stays as it is when a change or a cancel is undone', async () => {
    const business = await product.openBusiness();
    const before = await planOf(business);
    await choose(business, 'single');
    expect(await choose(business, 'tree')).toEqual(before);
    await choose(business, 'single');
    expect(await amend(business, { pendingPlan: null })).toEqual(before);
    await amend(business, { renews: false });
    expect(await amend(business, { renews: true })).toEqual(before);
  });

  test('runs to the end of the period once canceled, and can then only be bought again', async () => {
    const business = await product.openBusiness();
    await choose(business, 'single');
    expect(await amend(business, { renews: false })).toMatchObject({
      status: 'active',
      pendingPlan: null,
    });
    await product.passPeriodEnd(business.holder);
    expect((await planOf(business)).status).toBe('canceled');
    expect(await isListed(business)).toBe(false);
    const undo = business.holder.call('PATCH', SUBSCRIPTION, { renews: true });
    expect(await outcome(undo)).toBe('invalid');

    expect(await choose(business, 'single')).toMatchObject({
      plan: 'single',
      status: 'active',
      renews: true,
    });
    expect(await isListed(business)).toBe(true);
  });

  test('has seven days of grace after a failed renewal, then lapses', async () => {
    const business = await product.openBusiness();
    await amend(business, { renewalFails: true });
    const periodEnd = await product.passPeriodEnd(business.holder, 6.99);
    expect(await planOf(business)).toMatchObject({
      status: 'grace',
      graceEndsAt: addDays(periodEnd, 7).toISOString(),
    });
    expect(await isListed(business)).toBe(true);
    await product.startThread(await product.signIn(), business);

    await product.passPeriodEnd(business.holder, 7);
    expect(await planOf(business)).toMatchObject({
      status: 'lapsed',
      graceEndsAt: null,
    });
    expect(await isListed(business)).toBe(false);
  });

  test('keeps its day of the month when it is paid during grace', async () => {
    product.clock.set('2033-03-10T12:00:00Z');
    const business = await product.openBusiness();
    await amend(business, { renewalFails: true });
    await product.passPeriodEnd(business.holder, 3);
    expect(await choose(business, 'tree')).toMatchObject({
      status: 'active',
      currentPeriodEnd: expect.stringMatching(/^2033-05-10T12/),
    });
  });

  test('set by the operator starts at once, and ends on its date', async () => {
    const business = await product.openBusiness({ plan: 'single' });
    const endsAt = addDays(product.clock.now(), 45);
    const order = {
      slug: business.company.slug,
      plan: 'tree',
      endsAt,
    } as const;
    await setPlanByOperator(product.platform, order);
    product.clock.advanceDays(44);
    expect(await planOf(business)).toMatchObject({
      plan: 'tree',
      status: 'active',
    });
    product.clock.advanceDays(1);
    expect(await isListed(business)).toBe(false);
    await expect(
      setPlanByOperator(product.platform, { ...order, slug: 'nobody' })
    ).rejects.toThrow('No company has the link "nobody".');
  });
});

test('a lapsed mailbox takes nothing, and its threads stay readable and playable', async () => {
  const business = await product.openBusiness({
    company: { contactPhone: '512 555 0100', channels: { call: true } },
  });
  const caller = await product.signIn();
  const { id } = await product.startThread(caller, business);
  await sendText(business.holder, id, 'Thanks');
  await product.lapse(business.holder);

  const page = await caller.ok('GET', `/companies/${business.company.slug}`);
  expect(page).toMatchObject({ accepting: false, greetings: [] });
  expect(page.contactPhone).toBeUndefined();
  const another = threadBody(business, await product.readyVideo(caller));
  expect((await caller.call('POST', '/threads', another)).body).toEqual({
    code: 'not_accepting',
    message: 'This mailbox is not accepting messages',
  });
  for (const party of [caller, business.holder]) {
    const path = `/threads/${id}/messages`;
    const text = party.call('POST', path, { id: randomUUID(), text: 'Hello?' });
    expect(await outcome(text)).toBe('not_accepting');
    expect((await party.ok('GET', `/threads/${id}`)).accepting).toBe(false);
    const { items } = await party.ok('GET', path);
    expect(items).toHaveLength(2);
    expect(await outcome(party.call('GET', items[0].video.playbackUrl))).toBe(
      200
    );
  }
});
