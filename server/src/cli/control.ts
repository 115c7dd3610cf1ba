import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import type { Platform } from '../platform';
import type { OnProgress } from '../platform/backup/layout';
import { OperatorError } from '../platform/errors';
import { describeError } from '../platform/log';
import { isSameSecret } from '../platform/signer';
import { runOperation, type Operation } from './operations';
import { nowAndThen } from './progress';

// Only one process may open the embedded database, so a command hands its work
// to the server, on a loopback port. Whoever can read this file is the operator.
const controlFile = (dataDir: string): string => join(dataDir, 'control.json');

interface ControlAddress {
  port: number;
  secret: string;
}

/** The server sends one to a line: progress, and then an answer or a failure. */
interface Reply {
  progress?: string;
  answer?: string;
  failure?: string;
}

export async function acceptOperations(
  platform: Platform
): Promise<{ close(): Promise<void> }> {
  const secret = randomBytes(32).toString('hex');
  const server = createServer(async (incoming, response) => {
    const say = (reply: Reply): void =>
      void response.write(`${JSON.stringify(reply)}\n`);
    try {
      if (!isSameSecret(incoming.headers.authorization ?? '', secret)) {
        response.writeHead(401);
        throw new OperatorError('The server refused the command.');
      }
      const operation = (await json(incoming)) as Operation;
      const onProgress = nowAndThen(progress => say({ progress }));
      say({ answer: await runOperation(platform, operation, onProgress) });
    } catch (error) {
      say({ failure: describeError(error) });
    }
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const path = controlFile(platform.config.dataDir);
  const { port } = server.address() as AddressInfo;
  await writeFile(path, JSON.stringify({ port, secret }), { mode: 0o600 });
  return {
    async close() {
      await rm(path, { force: true });
      await once(server.close(), 'close');
    },
  };
}

/** Resolves with the server's answer, or null if no server has announced itself. */
export async function handToServer(
  dataDir: string,
  operation: Operation,
  onProgress: OnProgress
): Promise<string | null> {
  const address = await readFile(controlFile(dataDir), 'utf8').then(
    content => JSON.parse(content) as ControlAddress,
    () => null
  );
  if (!address) return null;
  const outgoing = request({
    host: '127.0.0.1',
    port: address.port,
    method: 'POST',
    headers: { authorization: address.secret },
    agent: false,
  }).end(JSON.stringify(operation));
  const replies = once(outgoing, 'response').then(async ([response]) => {
    for await (const line of createInterface(response as IncomingMessage)) {
      const reply = JSON.parse(line) as Reply;
      if (!reply.progress) return reply;
      onProgress(reply.progress);
    }
    return null;
  });
  const last = await replies.catch(() => null);
  if (last?.answer) return last.answer;
  throw new OperatorError(
    last?.failure ?? 'The server did not answer. Try again.'
  );
}
