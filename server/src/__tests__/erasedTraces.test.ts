import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../../testing/scenarios';
import { spawnServer, startTestServer } from '../../testing';
import { EMBEDDED } from '../../testing/backing';
import {
  findTraces,
  readStatistics,
  runNextUpkeep,
} from '../../testing/inspectData';
import { forThisTest, tempFolder } from '../../testing/temporary';

const CALLER_TRACES = ['Quillfeather', 'Formername', '2025550177', 'xylophone'];
const HOLDER_TRACES = ['Thistlewood', '3035550188', 'marmalade', 'Zephyrine'];

async function holdConversation(url: string) {
  const business = await openBusiness(url, {
    owner: 'thistlewood',
    company: { name: 'Zephyrine Roofing', slug: 'the-roofers' },
  });
  const { holder } = business;
  await holder.ok('PUT', '/me', { phone: '3035550188' });
  const caller = await signIn(url, 'quillfeather', {
    displayName: 'Formername',
    phone: '2025550177',
  });
  const { id } = await startThread(caller, business, { text: 'A xylophone' });
  await caller.ok('PUT', '/me', { displayName: 'Ada Quillfeather' });
  for (let count = 0; count < 3; count++) {
    await sendText(caller, id, 'The xylophone fell through');
    await sendText(holder, id, 'Is that marmalade?');
  }
  return { holder, caller, threadId: id };
}

it('leaves an erased account in no file by the end of the next upkeep', async () => {
  const server = await forThisTest(
    startTestServer({ env: { ...EMBEDDED, MAIL_DELAY_SECONDS: '0' } })
  );
  const { db, bus } = server.platform;
  const { holder, caller, threadId } = await holdConversation(server.url);
  // As many live events as would overflow the database's own room for them.
  for (let count = 0; count < 20; count++) {
    await bus.publish(db, 'news', 'Quillfeather'.repeat(500));
  }
  await runNextUpkeep(server);
  expect(findTraces(server.dataDir, CALLER_TRACES)).not.toEqual([]);

  await caller.ok('DELETE', '/me');
  await runNextUpkeep(server);
  expect(findTraces(server.dataDir, CALLER_TRACES)).toEqual([]);
  const { items } = await holder.ok('GET', `/threads/${threadId}/messages`);
  expect(items).toHaveLength(3);

  await holder.ok('DELETE', '/me');
  await runNextUpkeep(server);
  expect(findTraces(server.dataDir, HOLDER_TRACES)).toEqual([]);
});

it('does so among many rows and across a crash, and keeps the others sound', async () => {
  const options = { dataDir: tempFolder(), env: EMBEDDED };
  const filler = await startTestServer(options);
  await filler.platform.db.execute(
    sql`INSERT INTO users (id, auth_subject, role, display_name, created_at)
        SELECT gen_random_uuid(), 'local:' || n || name, 'caller', name, now()
        FROM generate_series(1, 3000) n, unnest(ARRAY['Doomed', 'Kept']) name`
  );
  await filler.runSweeps();
  await filler.platform.db.execute(
    sql`DELETE FROM users WHERE display_name = 'Doomed'`
  );
  await filler.stop();
  const crashing = await forThisTest(spawnServer(options));
  const { caller } = await holdConversation(crashing.url);
  await caller.ok('DELETE', '/me');
  await crashing.kill();

  const server = await startTestServer(options);
  await runNextUpkeep(server);
  await server.stop();
  expect(findTraces(options.dataDir, [...CALLER_TRACES, 'Doomed'])).toEqual([]);

  // A page whose checksum was wrong would be refused now that it is read afresh.
  const { db } = (await forThisTest(startTestServer(options))).platform;
  const { rows } = await db.execute(
    sql`SELECT count(*)::int FROM users WHERE display_name = 'Kept'`
  );
  expect(rows).toEqual([{ count: 3000 }]);
});

it('breaks off an upkeep when the server stops, and does it again', async () => {
  const options = { dataDir: tempFolder(), env: EMBEDDED };
  const first = await startTestServer(options);
  const { caller } = await holdConversation(first.url);
  await caller.ok('DELETE', '/me');
  const brokenOff = expect(first.runSweeps()).rejects.toMatchObject({
    name: 'AbortError',
  });
  await first.platform.sweeps.stop();
  await brokenOff;
  await first.stop();

  await runNextUpkeep(await forThisTest(startTestServer(options)));
  expect(findTraces(options.dataDir, CALLER_TRACES)).toEqual([]);
});

it('gathers no statistics on what people wrote', async () => {
  const server = await forThisTest(startTestServer());
  await holdConversation(server.url);
  await server.platform.db.execute(sql`ANALYZE`);
  const statistics = await readStatistics(server.platform.db);
  expect(statistics).toContain('holder_reply_count');
  expect(statistics).not.toMatch(
    RegExp([...CALLER_TRACES, ...HOLDER_TRACES].join('|'), 'i')
  );
});
