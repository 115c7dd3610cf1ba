import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { S3Config } from '../config';
import { MissingObject, StorageOutage } from '../errors';

const SILENCE_LIMIT_MS = 30_000;

const RETRY_WAITS_MS = [100, 400, 1600];
const PASSING_STATUSES = [408, 429];
const PASSING_CODES = /^(RequestTimeout|SlowDown|Throttl|RequestThrottled)/;

class PassingFault extends StorageOutage {}

const errorShape = z.object({ Error: z.object({ Code: z.string() }) });
const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: name => name === 'Contents',
});

export function parseXml(body: string): unknown {
  return xmlParser.parse(body);
}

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
      reject(new PassingFault('S3 did not answer', { cause }))
    );
    request.on('response', resolve);
    pipeline(body?.() ?? Readable.from([]), request, () => {});
  });
}

/** Sends it once. What S3's guide says to send again is a `PassingFault`. */
async function attempt(s3: S3Config, call: S3Call): Promise<IncomingMessage> {
  const response = await send(s3, call);
  const { statusCode = 0 } = response;
  if (statusCode < 300) return response;

  const code = await text(response)
    .then(body => errorShape.parse(parseXml(body)).Error.Code)
    .catch(() => '');
  if (code === 'NoSuchKey') throw new MissingObject(call.key);
  const isPassing =
    statusCode >= 500 ||
    PASSING_STATUSES.includes(statusCode) ||
    PASSING_CODES.test(code);
  const Fault = isPassing ? PassingFault : StorageOutage;
  throw new Fault(`S3 answered ${statusCode} ${code}`.trim());
}

/** Every call that we make can be repeated. A longer outage is for the job or the app to wait out. */
export async function callS3(
  s3: S3Config,
  call: S3Call
): Promise<IncomingMessage> {
  for (const waitMs of RETRY_WAITS_MS) {
    try {
      return await attempt(s3, call);
    } catch (error) {
      if (!(error instanceof PassingFault)) throw error;
    }
    await sleep(waitMs * (0.5 + Math.random() / 2));
  }
  return attempt(s3, call);
}
