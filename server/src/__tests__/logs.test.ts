import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../../testing/scenarios';
import { startTestServer } from '../../testing';
import { forThisTest } from '../../testing/temporary';

it('logs no token, signed URL, phone number or text, even when queries fail', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const server = await forThisTest(startTestServer());
  const { db, log } = server.platform;
  const business = await openBusiness(server.url);
  const caller = await signIn(server.url, 'customer', { phone: '4155550132' });
  const thread = await startThread(caller, business, { text: 'Gate code 1' });
  const { items } = await caller.ok('GET', `/threads/${thread.id}/messages`);
  const { playbackUrl } = items[0].video;
  await caller.ok('GET', playbackUrl);
  const { uploadUrl } = await caller.ok('POST', '/videos', {
    id: randomUUID(),
    sizeBytes: 10,
  });
  await caller.call('PUT', uploadUrl, Buffer.alloc(11));

  // These errors quote the parameters, the failing row and the bad value.
  await db.execute(sql`ALTER TABLE messages ADD CHECK (false) NOT VALID`);
  await db.execute(sql`ALTER TABLE users ADD CHECK (false) NOT VALID`);
  await expect(sendText(caller, thread.id, 'Gate code 2')).rejects.toThrow(
    '500'
  );
  await caller.call('PUT', '/me', { phone: '4155550199' });
  await db.execute(sql`SELECT ${'Gate code 3'}::text::uuid`).catch(err => {
    log.error(err);
    log.error({ err }, err.message);
  });
  log.warn(`A library quotes ${playbackUrl} and ${caller.token}`);

  const logs = server.logs();
  expect(logs).toContain('"route":"/threads/:id/messages"');
  expect(logs).toContain('Failed query: insert into');
  for (const secret of [
    caller.token,
    playbackUrl.split('/').at(-1),
    uploadUrl,
    '41555501',
    'Gate code',
  ]) {
    expect(logs).not.toContain(secret);
  }
});
