import { expect, test } from 'vitest';
import { signIn } from '../../../../testing/scenarios';
import { startTestServer } from '../../../testing';
import { EMBEDDED } from '../../../testing/backing';
import { unpackFixture } from '../../../testing/storedData';
import { forThisTest, tempFolder } from '../../../testing/temporary';

test("the first release's threads are searched, seen where answered, and wait on the right side", async () => {
  const { dataDir, sample } = unpackFixture('format-1.tar.br', tempFolder());
  const { addedAt, threadId: id } = sample;
  const server = await forThisTest(startTestServer({ dataDir, env: EMBEDDED }));
  server.clock.set(addedAt);
  const holder = await signIn(server.url, 'business');
  const caller = await signIn(server.url, 'customer');

  for (const q of ['customer', '555-0132', 'repair', 'north side']) {
    const { items } = await holder.ok('GET', `/threads?q=${encodeURI(q)}`);
    expect(items).toMatchObject([{ id, seenUpToSeq: 0, blocked: false }]);
  }
  const waiting = await holder.ok('GET', '/threads?needsReply=true');
  expect(waiting.items.map(thread => thread.id)).not.toContain(id);
  const path = '/threads?needsReply=true&q=ridgeline';
  expect((await caller.ok('GET', path)).items).toMatchObject([
    { id, seenUpToSeq: 1 },
  ]);
});
