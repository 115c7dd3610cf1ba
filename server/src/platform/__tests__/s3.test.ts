import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { tempFolder } from '../../../testing/temporary';
import { openScratch } from '../scratch';
import { openS3Storage } from '../storage/s3';

/** Answers with each status in turn, and then with the last. */
async function answerWith(statuses: number[], headers = {}) {
  const requests: IncomingMessage[] = [];
  const bodies: string[] = [];
  const server = createServer(async (request, response) => {
    const status = statuses[requests.length] ?? statuses.at(-1)!;
    requests.push(request);
    bodies.push(await text(request));
    response.writeHead(status, headers).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, requests, bodies };
}

async function openAt(endpoint: string) {
  const scratch = await openScratch(tempFolder());
  onTestFinished(scratch.close);

  const s3 = {
    endpoint,
    bucket: 'videos',
    region: 'us-east-1',
    accessKeyId: 'given',
    secretAccessKey: 'secret',
  };
  return openS3Storage(s3, scratch);
}

it('uses only the endpoint and keys that it is given', async () => {
  const elsewhere = await answerWith([200]);
  const endpoint = await answerWith([307], { location: elsewhere.url });
  vi.stubEnv('AWS_ACCESS_KEY_ID', 'ambient');
  vi.stubEnv('AWS_ENDPOINT_URL', elsewhere.url);
  await expect(openAt(endpoint.url)).rejects.toThrow(/S3_ENDPOINT.*307/);

  expect(elsewhere.requests).toEqual([]);
  expect(endpoint.requests).toHaveLength(1);
  expect(endpoint.requests[0]!.headers.authorization).toContain(
    'Credential=given/'
  );
});

it('sends an object again when S3 has a passing error', async () => {
  const { url, bodies } = await answerWith([200, 500, 503, 200]);
  const storage = await openAt(url);
  expect(await storage.put('videos/one', [Buffer.from('clip')])).toBe(4);
  expect(bodies).toEqual(['', 'clip', 'clip', 'clip']);
});
