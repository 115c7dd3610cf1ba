import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import type { S3Config } from '../config';
import { OperatorError, StorageOutage } from '../errors';
import { openForWriting, requireFreeSpace } from '../files';
import { describeError } from '../log';
import type { Scratch } from '../scratch';
import { checkedKey, checkedPrefix, isKey } from './keys';
import { callS3, parseXml, type S3Call } from './s3Request';
import type { Storage, StoredObject } from './types';

const listingShape = z.object({
  ListBucketResult: z.object({
    Contents: z
      .array(z.object({ Key: z.string(), Size: z.coerce.number() }))
      .default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

type Listing = z.infer<typeof listingShape>['ListBucketResult'];

export async function openS3Storage(
  s3: S3Config,
  scratch: Scratch
): Promise<Storage> {
  const call = async (request: S3Call): Promise<string> =>
    text(await callS3(s3, request));

  async function listPage(query: Record<string, string>): Promise<Listing> {
    const body = await call({
      method: 'GET',
      key: '',
      query: { 'list-type': '2', ...query },
    });
    const { data } = listingShape.safeParse(parseXml(body));
    if (!data) throw new StorageOutage('S3 did not answer with a listing');
    return data.ListBucketResult;
  }

  async function upload(key: string, path: string): Promise<number> {
    const { size } = await stat(path);
    await call({
      method: 'PUT',
      key: checkedKey(key),
      headers: { 'content-length': String(size) },
      body: () => createReadStream(path, { highWaterMark: 512 * 1024 }),
    });
    return size;
  }

  async function* list(prefix: string): AsyncIterable<StoredObject> {
    const query: Record<string, string> = { prefix: checkedPrefix(prefix) };
    for (;;) {
      const { Contents, NextContinuationToken } = await listPage(query);
      for (const { Key, Size } of Contents) {
        if (isKey(Key)) yield { key: Key, size: Size };
      }
      if (!NextContinuationToken) return;
      query['continuation-token'] = NextContinuationToken;
    }
  }

  const storage: Storage = {
    // S3 needs the length first, and a part that is cut off has a different one.
    async put(key, body) {
      const spool = scratch.newPath();
      await requireFreeSpace(dirname(spool));
      try {
        await pipeline(body, await openForWriting(spool));
        return await upload(key, spool);
      } finally {
        await rm(spool, { force: true });
      }
    },
    async putFile(key, scratchPath) {
      await upload(key, scratchPath);
    },
    read: async (key, range) =>
      callS3(s3, {
        method: 'GET',
        key: checkedKey(key),
        headers: range && { range: `bytes=${range[0]}-${range[1] - 1}` },
      }),
    localPath: () => null,
    list,
    async remove(key) {
      await call({ method: 'DELETE', key: checkedKey(key) });
    },
    async removePrefix(prefix) {
      for await (const { key } of list(prefix)) await storage.remove(key);
    },
    async check() {
      await requireFreeSpace(dirname(scratch.newPath()));
      await listPage({ 'max-keys': '1' });
    },
  };

  await listPage({ 'max-keys': '1' }).catch((error: unknown) => {
    throw new OperatorError(
      `S3_BUCKET could not be listed at S3_ENDPOINT with the S3_* keys: ${describeError(error)}`
    );
  });
  return storage;
}
