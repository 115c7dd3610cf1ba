import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../testing';
import { EMBEDDED } from '../../../testing/backing';
import { ROOT } from '../../../testing/checkout';
import { tempFolder } from '../../../testing/temporary';
import { openEmbedded } from '../database/embedded';
import type { Database } from '../database/types';
import { isOutage } from '../errors';

describe('the embedded database', () => {
  let server: TestServer;
  let db: Database;
  const ask = async (query: string) =>
    (await db.execute<{ answer: any }>(sql.raw(`SELECT ${query} AS answer`)))
      .rows[0]!.answer;

  beforeAll(async () => {
    server = await startTestServer({ env: EMBEDDED });
    db = server.platform.db;
    await db.execute(sql`CREATE TABLE notes (id integer, body text)`);
  });
  afterAll(() => server.stop());

  it('syncs its log to the disk before a commit returns', async () => {
    const realSync = fs.fsyncSync;
    const syncedFiles: number[] = [];
    const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation(descriptor => {
      realSync(descriptor);
      syncedFiles.push(fs.fstatSync(descriptor).ino);
    });
    await db.transaction(async tx => {
      await tx.execute(sql`INSERT INTO notes VALUES (0, 'kept')`);
      syncedFiles.length = 0;
    });
    spy.mockRestore();

    const log = await ask('pg_walfile_name(pg_current_wal_lsn())');
    const logPath = join(server.dataDir, 'database/pg_wal', log);
    expect(syncedFiles).toContain(fs.statSync(logPath).ino);
  });

  it('cannot be opened twice', async () => {
    await expect(openEmbedded(server.dataDir)).rejects.toThrow(
      /DATA_DIR .* is in use/
    );
  });

  it('is vacuumed and checkpointed, so churn does not grow it', async () => {
    const checkpoint = () => ask('(pg_control_checkpoint()).checkpoint_lsn');
    const before = await checkpoint();
    await db.execute(
      sql`INSERT INTO notes SELECT n, repeat('x', 200) FROM generate_series(1, 2000) n`
    );
    const size = await ask(`pg_relation_size('notes')`);
    for (let round = 0; round < 4; round++) {
      await db.execute(sql`UPDATE notes SET id = id + 1`);
      await server.runSweeps();
    }
    expect(await ask(`pg_relation_size('notes')`)).toBeLessThan(size * 2.5);
    expect(await checkpoint()).not.toBe(before);
  });

  it('analyzes a table only once much of it has changed, since requests wait', async () => {
    const analysesAfter = async (statement: string) => {
      await db.execute(sql.raw(statement));
      await server.runSweeps();
      return ask(`pg_stat_get_analyze_count('tally'::regclass)::int`);
    };
    const create = 'CREATE TABLE tally AS SELECT generate_series(1, 1000) AS n';
    expect(await analysesAfter(create)).toBe(1);
    expect(await analysesAfter('DELETE FROM tally WHERE n <= 10')).toBe(1);
    expect(await analysesAfter('DELETE FROM tally WHERE n <= 200')).toBe(2);
  });

  it('refuses a query that goes around its transaction, instead of hanging', async () => {
    await expect(db.transaction(() => ask('1'))).rejects.toMatchObject({
      cause: { message: expect.stringContaining('Inside a transaction') },
    });
    await expect(
      db.transaction(() => db.transaction(async () => {}))
    ).rejects.toThrow('Inside a transaction');
    expect(await ask('1')).toBe(1);
  });

  it('starts again by itself after it could not write its log', async () => {
    const { bus } = server.platform;
    const heard: string[] = [];
    bus.subscribe<string>('news', message => heard.push(message));
    await db.execute(sql`INSERT INTO notes VALUES (-1, 'acknowledged')`);

    const spy = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
      throw Object.assign(new Error('Disk full'), { code: 'ENOSPC' });
    });
    const failure = await db
      .transaction(tx =>
        tx.execute(sql`UPDATE notes SET body = 'refused' WHERE id = -1`)
      )
      .catch(error => error);
    spy.mockRestore();

    expect(isOutage(failure)).toBe(true);
    expect(await ask('(SELECT body FROM notes WHERE id = -1)')).toBe(
      'acknowledged'
    );
    await bus.publish(db, 'news', 'back');
    await expect.poll(() => heard).toEqual(['back']);
  });

  it('is pinned to one release, since another may not open the folder', () => {
    const { dependencies } = JSON.parse(
      fs.readFileSync(join(ROOT, 'package.json'), 'utf8')
    );
    expect(dependencies['@electric-sql/pglite']).toMatch(/^\d+\.\d+\.\d+$/);
  });
});

it.each([
  ['empty', ''],
  ['zeros', '\0'.repeat(64)],
])('opens when a crash left its pid file %s', async (_, contents) => {
  const dataDir = tempFolder();
  await (await startTestServer({ dataDir, env: EMBEDDED })).stop();
  fs.writeFileSync(join(dataDir, 'database/postmaster.pid'), contents);

  const { db, close } = await openEmbedded(dataDir);
  const { rows } = await db.execute(sql`SELECT id FROM installation`);
  await close();
  expect(rows).toHaveLength(1);
});
