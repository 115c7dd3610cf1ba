import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createRequester } from '../http';

const refusal = (code: string) => JSON.stringify({ code, message: 'Words' });

test.each([
  [200, '<html>Join this Wi-Fi</html>', 'Unreachable', false],
  [401, '<html>Proxy sign-in</html>', 'Unreachable', false],
  [502, '', 'Unreachable', false],
  [503, refusal('unavailable'), 'Unreachable', false],
  [409, refusal('reply_cap'), 'Refusal', false],
  [401, refusal('unauthorized'), 'Refusal', true],
])(
  'a %i reply of %j throws %s; the sign-in ends: %s',
  async (status, body, name, ends) => {
    const server = createServer((_, reply) =>
      reply.writeHead(status).end(body)
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    const { port } = server.address() as AddressInfo;
    vi.stubEnv('EXPO_PUBLIC_SERVER_URL', `http://127.0.0.1:${port}`);

    const onRefused = vi.fn();
    const send = createRequester({ token: 'secret', onRefused });
    await expect(send({ url: '/me' })).rejects.toMatchObject({ name });
    expect(onRefused).toHaveBeenCalledTimes(Number(ends));
  }
);
