import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { sendText } from '../../../../testing/scenarios';
import { startTestServer } from '../../../testing';
import { clusterEnv } from '../../../testing/backing';
import { connectLive } from '../../../testing/liveClient';
import { startPgBouncer, startPostgres } from '../../../testing/services';
import { openConversation } from '../../../testing/soak';
import { forThisTest } from '../../../testing/temporary';

it('works behind PgBouncer in session mode', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.discard);
  const { DATABASE_URL } = await clusterEnv(postgres.env, 'pooled');
  const pooler = await startPgBouncer(DATABASE_URL!);
  onTestFinished(pooler.discard);
  const server = await forThisTest(startTestServer({ env: pooler.env }));

  const { holder, caller, threadId } = await openConversation(server.url);
  const live = await connectLive(holder);
  const { id } = await sendText(caller, threadId, 'Through the pooler');
  await expect.poll(() => JSON.stringify(live.events)).toContain(id);
  await server.runSweeps();
  const { rows } = await server.platform.db.execute(
    sql`SHOW idle_in_transaction_session_timeout`
  );
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});
