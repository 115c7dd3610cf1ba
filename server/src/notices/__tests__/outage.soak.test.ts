import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, test } from 'vitest';
import { startMailServer } from '../../../../testing/mailServer';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../../../testing/scenarios';
import { spawnServer } from '../../../testing';

test('a silent mail server holds up no message, and the mail outlives a crash', async ({
  onTestFinished,
}) => {
  const smtp = await startMailServer();
  const held: Socket[] = [];
  const silent = createServer(socket =>
    held.push(socket.on('error', () => {}))
  );
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  const { port } = silent.address() as AddressInfo;
  const server = await spawnServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_DELAY_SECONDS: '0' },
  });
  onTestFinished(async () => {
    await server.stop();
    await smtp.stop();
    silent.close();
  });
  const business = await openBusiness(server.url);
  const caller = await signIn(server.url);
  const { id } = await startThread(caller, business);
  await expect.poll(() => held).not.toEqual([]);
  expect(await sendText(caller, id, 'Still there?')).toMatchObject({ seq: 2 });

  await server.restart({ SMTP_URL: smtp.url });
  await expect
    .poll(() => smtp.mailTo(business.holder.user.email), { timeout: 90_000 })
    .toHaveLength(1);
});
