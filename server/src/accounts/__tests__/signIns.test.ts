import { LIVE_UNAUTHORIZED_CODE } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../../../../testing/apiClient';
import { sendText } from '../../../../testing/scenarios';
import { connectLive } from '../../../testing/liveClient';
import { outcome, startProduct } from '../../../testing/product';
import { eraseAccount } from '../../erasure/eraseAccount';
import { liftSuspension, suspendSignIns } from '../suspensions';
import { deviceTokens, signIns, suspensions } from '../tables';

const product = await startProduct();
const { db } = product.platform;
const signInAs = (idToken: string) =>
  new ApiClient(product.url).call('POST', '/auth/google', { idToken });

describe('sign-ins', () => {
  test('the fixed test users are named, and start as callers with no phone', async () => {
    expect((await signInAs('local:customer')).body.user).toMatchObject({
      displayName: 'Test Customer',
      role: 'caller',
      phone: null,
    });
    const business = await signInAs('local:business');
    expect(business.body.user.displayName).toBe('Test Business');
    expect(await outcome(signInAs('local: '))).toBe('unauthorized');
    expect(await outcome(signInAs('a.google.token'))).toBe('unauthorized');
  });

  test('first sign-ins side by side make one user', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => signInAs('local:twin'))
    );
    expect(new Set(replies.map(({ body }) => body.user.id)).size).toBe(1);
    expect(new Set(replies.map(({ body }) => body.token)).size).toBe(4);
  });

  test('what is stored is no token, and does not work as one', async () => {
    const { token, user } = await product.signIn();
    const [row] = await db
      .select()
      .from(signIns)
      .where(eq(signIns.userId, user.id));
    expect(JSON.stringify(row)).not.toContain(token);
    const withHash = new ApiClient(product.url, row.tokenHash);
    expect(await outcome(withHash.call('GET', '/me'))).toBe('unauthorized');
  });

  test('a sign-in ends after 180 idle days, and use keeps it going', async () => {
    const used = await product.signIn('regular');
    const idle = await product.signIn('regular');
    product.clock.advanceDays(179);
    await used.ok('GET', '/me');
    product.clock.advanceDays(2);

    expect(await outcome(used.call('GET', '/me'))).toBe(200);
    expect(await outcome(idle.call('GET', '/me'))).toBe('unauthorized');
    await product.runSweeps();
    expect(await db.$count(signIns, eq(signIns.userId, used.user.id))).toBe(1);
  });

  test('a push token follows whoever gave it last, and goes at sign-out', async () => {
    const [first, second] = [await product.signIn(), await product.signIn()];
    const device = { token: 'ExponentPushToken[abc]', platform: 'ios' };
    await first.ok('POST', '/devices', device);
    await second.ok('POST', '/devices', { ...device, token: 'older' });
    await second.ok('POST', '/devices', device);
    expect(await db.select().from(deviceTokens)).toMatchObject([
      { ...device, userId: second.user.id },
    ]);
    await second.ok('DELETE', '/auth/session');
    expect(await db.$count(deviceTokens)).toBe(0);
  });
});

test('a suspension ends and refuses sign-ins, outlives the account, and can be lifted', async () => {
  const account = await product.signIn('suspended');
  const userId = account.user.id;
  await db.transaction(tx => suspendSignIns(product.platform, tx, userId));
  expect(await outcome(account.call('GET', '/me'))).toBe('unauthorized');
  expect(await outcome(signInAs('local:suspended'))).toBe('forbidden');

  await eraseAccount(product.platform, userId);
  expect(await outcome(signInAs('local:suspended'))).toBe('forbidden');
  expect(JSON.stringify(await db.select().from(suspensions))).not.toContain(
    'suspended'
  );
  expect(await liftSuspension(db, userId)).toBe(true);
  expect(await outcome(signInAs('local:suspended'))).toBe(200);
});

describe('the profile', () => {
  test('takes a pasted phone and a messy name, and changes only what is given', async () => {
    const account = await product.signIn();
    const edits = {
      displayName: ' Test\u0000  Customer\n',
      phone: '\u202A+1 (212) 555‑0199\u202C',
    };
    await account.ok('PUT', '/me', edits);
    await account.ok('PUT', '/me', { role: 'holder' });
    expect(await account.ok('PUT', '/me', {})).toMatchObject({
      displayName: 'Test Customer',
      phone: '+12125550199',
      role: 'holder',
    });
  });

  test('refuses a Canadian number, naming the field and saving nothing', async () => {
    const account = await product.signIn();
    const reply = await account.call('PUT', '/me', {
      displayName: 'Changed',
      phone: '416-555-0132',
    });
    expect(reply.body).toEqual({
      code: 'invalid',
      message: 'phone: Only US phone numbers are accepted.',
    });
    expect(await account.ok('GET', '/me')).toEqual(account.user);
  });
});

describe('live connections', () => {
  test.each(['{"token":"unknown"}', '{"token":""}', '{}', 'null', 'hello'])(
    'the hello %s is refused',
    async hello => {
      const { closed } = await connectLive(product, hello);
      expect(await closed).toBe(LIVE_UNAUTHORIZED_CODE);
    }
  );

  test('signing out ends that device and its socket, and no other', async () => {
    const phone = await product.signIn('two-devices');
    const laptop = await product.signIn('two-devices');
    const [onPhone, onLaptop] = [
      await connectLive(phone),
      await connectLive(laptop),
    ];
    await phone.ok('DELETE', '/auth/session');

    expect(await onPhone.closed).toBe(LIVE_UNAUTHORIZED_CODE);
    expect(await outcome(phone.call('GET', '/me'))).toBe('unauthorized');
    await laptop.ok('PUT', '/me', { role: 'holder' });
    await expect.poll(() => onLaptop.events).toEqual([{ type: 'account' }]);
    expect(onPhone.events).toEqual([]);
  });

  test('both parties hear of messages and closing, and nobody else does', async () => {
    const business = await product.openBusiness();
    const caller = await product.signIn(undefined, {
      displayName: 'Test Customer',
    });
    const neighbor = await product.signIn();
    const [atHolder, atCaller, atNeighbor] = await Promise.all(
      [business.holder, caller, neighbor].map(account => connectLive(account))
    );
    const { id: threadId } = await product.startThread(caller, business);
    const reply = await sendText(business.holder, threadId, 'On our way');
    await business.holder.ok('PATCH', `/threads/${threadId}`, { read: true });
    await business.holder.ok('PATCH', `/threads/${threadId}`, {
      status: 'closed',
    });
    await neighbor.ok('PUT', '/me', { role: 'caller' });

    const video = { threadId, kind: 'video', senderName: 'Test Customer' };
    const text = {
      messageId: reply.id,
      kind: 'text',
      senderName: 'Ridgeline Roofing',
    };
    const changed = { type: 'thread', threadId };
    await expect
      .poll(() => atHolder.events)
      .toMatchObject([
        { ...video, side: 'holder', isOwn: false },
        { ...text, side: 'holder', isOwn: true },
        changed,
        changed,
      ]);
    await expect
      .poll(() => atCaller.events)
      .toMatchObject([
        { ...video, side: 'caller', isOwn: true },
        { ...text, side: 'caller', isOwn: false },
        // Seen, then closed.
        changed,
        changed,
      ]);
    await expect.poll(() => atNeighbor.events).toEqual([{ type: 'account' }]);
  });
});
