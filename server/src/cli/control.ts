import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import type { Platform } from '../platform';
import { OperatorError } from '../platform/errors';
import { describeError } from '../platform/log';
import { isSameSecret } from '../platform/signer';
import { runOperation, type Operation } from './operations';

// Only one process may open the embedded database, so a command hands its work
// to the server, on a loopback port. Whoever can read this file is the operator.
const controlFile = (dataDir: string): string => join(dataDir, 'control.json');

interface ControlAddress {
  port: number;
  secret: string;
}

export async function acceptOperations(
  platform: Platform
): Promise<{ close(): Promise<void> }> {
  const secret = randomBytes(32).toString('hex');
  const server = createServer(async (incoming, response) => {
    try {
      if (!isSameSecret(incoming.headers.authorization ?? '', secret)) {
        return response.writeHead(401).end('The server refused the command.');
      }
      const operation = (await json(incoming)) as Operation;
      return response.end(await runOperation(platform, operation));
    } catch (error) {
      return response.writeHead(400).end(describeError(error));
    }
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
  operation: Operation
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
  const [response] = (await once(outgoing, 'response').catch(() => {
    throw new OperatorError('The server did not answer. Try again.');
  })) as [IncomingMessage];
  const answer = await text(response);
  if (response.statusCode !== 200) throw new OperatorError(answer);
  return answer;
}
