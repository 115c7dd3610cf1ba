import { AwsV4Signer } from 'aws4fetch';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { S3Config } from '../config';
import { MissingObject, StorageOutage } from '../errors';

const SILENCE_LIMIT_MS = 30_000;

/** A healthy S3 answers 500 or 503 now and then, and expects to be asked again. */
const RETRY_WAITS_MS = [100, 400, 1600];

export interface S3Call {
  method: 'GET' | 'PUT' | 'DELETE';
  /** Empty for the bucket itself. */
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: () => Readable;
}

/**
 * Goes to the configured endpoint alone: it follows no redirect and looks for no
 * credentials. Node's own client streams both ways with flat memory.
 */
async function send(
  s3: S3Config,
  { method, key, query, headers, body }: S3Call
): Promise<IncomingMessage> {
  const url = new URL(`/${s3.bucket}/${key}`, s3.endpoint);
  url.search = new URLSearchParams(query).toString();
  const signed = await new AwsV4Signer({
    ...s3,
    service: 's3',
    url: url.href,
    method,
    headers,
  }).sign();

  return new Promise<IncomingMessage>((resolve, reject) => {
    const request = (url.protocol === 'https:' ? https : http).request(url, {
      method,
      headers: Object.fromEntries(signed.headers),
      timeout: SILENCE_LIMIT_MS,
    });
    request.on('timeout', () => request.destroy(new Error('Timed out')));
    request.on('error', cause =>
      reject(new StorageOutage('S3 did not answer', { cause }))
    );
    request.on('response', resolve);
    pipeline(body?.() ?? Readable.from([]), request, () => {});
  });
}

export async function callS3(
  s3: S3Config,
  call: S3Call
): Promise<IncomingMessage> {
  let response = await send(s3, call);
  for (const waitMs of RETRY_WAITS_MS) {
    if ((response.statusCode ?? 0) < 500) break;
    await text(response);
    await sleep(waitMs);
    response = await send(s3, call);
  }

  const { statusCode = 0 } = response;
  if (statusCode < 300) return response;
  const code = /<Code>(\w+)</.exec(await text(response))?.[1];
  if (code === 'NoSuchKey') throw new MissingObject(call.key);
  throw new StorageOutage(`S3 answered ${statusCode} ${code ?? ''}`.trim());
}
