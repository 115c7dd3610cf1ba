import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { tempFolder } from '../../../testing/temporary';
import { openScratch } from '../scratch';
import { openS3Storage } from '../storage/s3';

const EMPTY_LISTING = '<ListBucketResult><Name/></ListBucketResult>';

type Answer = number | [status: number, body: string] | 'hang up';

/** Gives each answer in turn, and then the last. */
async function answerWith(answers: Answer[], headers = {}) {
  const requests: IncomingMessage[] = [];
  const bodies: string[] = [];
  const server = createServer(async (request, response) => {
    const answer = answers[requests.length] ?? answers.at(-1)!;
    requests.push(request);
    bodies.push(await text(request));
    if (answer === 'hang up') return response.destroy();
    const [status, body] =
      typeof answer === 'number' ? [answer, EMPTY_LISTING] : answer;
    return response.writeHead(status, headers).end(body);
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

const s3Error = (code: string) => `<Error><Code>${code}</Code></Error>`;

it.each<Answer[]>([
  [500, [503, s3Error('SlowDown')]],
  [429, [400, s3Error('RequestTimeout')]],
  [408, 'hang up'],
])('sends an object again after %j and %j', async (...faults) => {
  const { url, bodies } = await answerWith([200, ...faults, 200]);
  const storage = await openAt(url);
  expect(await storage.put('videos/one', [Buffer.from('clip')])).toBe(4);
  expect(bodies).toEqual(['', 'clip', 'clip', 'clip']);
});

it('asks once when it is refused, and four times at most', async () => {
  const denied: Answer = [403, s3Error('AccessDenied')];
  const { url, requests } = await answerWith([200, denied, 503]);
  const storage = await openAt(url);
  await expect(storage.remove('one')).rejects.toThrow('403 AccessDenied');
  expect(requests).toHaveLength(2);
  await expect(storage.remove('one')).rejects.toThrow('503');
  expect(requests).toHaveLength(6);
});

it('reads a listing page by page, however its XML is written', async () => {
  const page = (inside: string): Answer => [
    200,
    `<?xml version="1.0"?>\n<ListBucketResult xmlns="s3">${inside}</ListBucketResult>`,
  ];
  const { url, requests } = await answerWith([
    200,
    page(`<Contents><Size>5</Size><Key>007</Key></Contents>
      <Contents><Key>not &amp; ours</Key><Size>1</Size></Contents>
      <NextContinuationToken>a&amp;b+c=</NextContinuationToken>`),
    page('<Contents><Key><![CDATA[b/c]]></Key><Size>7</Size></Contents>'),
    [200, '<html>Sign in to the proxy</html>'],
  ]);
  const storage = await openAt(url);
  expect(await Readable.from(storage.list('')).toArray()).toEqual([
    { key: '007', size: 5 },
    { key: 'b/c', size: 7 },
  ]);
  expect(requests[2]!.url).toContain('continuation-token=a%26b%2Bc%3D');
  await expect(storage.check()).rejects.toThrow('not answer with a listing');
});
