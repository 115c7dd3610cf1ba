import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { tempFolder } from '../../../testing/temporary';
import { openScratch } from '../scratch';
import { openS3Storage } from '../storage/s3';

async function answerAll(status: number, headers = {}) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    response.writeHead(status, headers).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, requests };
}

it('uses only the endpoint and keys that it is given', async () => {
  const elsewhere = await answerAll(200);
  const endpoint = await answerAll(307, { location: elsewhere.url });
  vi.stubEnv('AWS_ACCESS_KEY_ID', 'ambient');
  vi.stubEnv('AWS_ENDPOINT_URL', elsewhere.url);
  const scratch = await openScratch(tempFolder());
  onTestFinished(scratch.close);

  const s3 = {
    endpoint: endpoint.url,
    bucket: 'videos',
    region: 'us-east-1',
    accessKeyId: 'given',
    secretAccessKey: 'secret',
  };
  await expect(openS3Storage(s3, scratch)).rejects.toThrow(/S3_ENDPOINT.*307/);

  expect(elsewhere.requests).toEqual([]);
  expect(endpoint.requests).toHaveLength(1);
  expect(endpoint.requests[0]!.headers.authorization).toContain(
    'Credential=given/'
  );
});
