import type { IncomingHttpHeaders } from 'node:http';
import { Refusal, type ByteRange } from '@voicemail/contract';
import { idShape } from '@voicemail/contract/shapes';
import { and, eq, gt } from 'drizzle-orm';
import parseRange from 'range-parser';
import { z } from 'zod';
import { signIns } from '../../accounts/tables';
import type { Api, Platform } from '../../platform';
import { MEDIA_EXTENSIONS, mediaFilesOf, mediaKey } from '../files';
import { noSuchVideo, type VideoHooks } from '../records';
import { videos } from '../tables';
import { MEDIA_USES, mediaPath } from './present';

const CONTENT_TYPES = { mp4: 'video/mp4', jpg: 'image/jpeg' };

const mediaParams = z.object({
  use: z.enum(MEDIA_USES),
  id: idShape,
  fileId: idShape,
  signInId: idShape,
  expires: z.coerce.number(),
  signature: z.string(),
  extension: z.enum(MEDIA_EXTENSIONS),
});

interface MediaFile {
  key: string;
  size: number;
  etag: string;
  secondsLeft: number;
}

async function requireMediaFile(
  { db, clock, signer }: Platform,
  hooks: VideoHooks,
  grant: z.output<typeof mediaParams>
): Promise<MediaFile> {
  const { id, fileId, signInId, expires, signature, extension } = grant;
  if (!signer.verify(mediaPath(grant), signature)) throw noSuchVideo();
  const secondsLeft = expires - Math.floor(clock.now().getTime() / 1000);
  if (secondsLeft < 1) throw new Refusal('forbidden', 'That link has expired.');

  // A deleted owner's videos go with the account; the join finds an ended sign-in.
  const [found] = await db
    .select({ video: videos, viewerId: signIns.userId })
    .from(videos)
    .innerJoin(signIns, eq(signIns.id, signInId))
    .where(and(eq(videos.id, id), gt(signIns.expiresAt, clock.now())));
  if (!found) throw noSuchVideo();
  const { video, viewerId } = found;
  const isOwn = video.ownerUserId === viewerId;
  if (!isOwn && !(await hooks.mayWatch(viewerId, video))) throw noSuchVideo();

  const key = mediaKey(video.storageKey, fileId, extension);
  const file = mediaFilesOf(video).find(named => named.key === key);
  if (!file) throw noSuchVideo();
  return { key, size: file.size, etag: `"${fileId}"`, secondsLeft };
}

/** HTTP lets a server send it all for several ranges, or for one it can't read. */
function askedRange(
  { range: header = '', 'if-range': ifRange }: IncomingHttpHeaders,
  { size, etag }: MediaFile
): ByteRange | 'all' | 'unsatisfiable' {
  if (!/^bytes=/i.test(header) || (ifRange ?? etag) !== etag) return 'all';
  // range-parser refuses a suffix longer than the file, which means all of it.
  const suffix = Number(/=-(\d+)$/.exec(header)?.[1]);
  if (suffix > size) return [0, size];
  const ranges = parseRange(size, header, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  const [only, another] = ranges === -2 ? [] : ranges;
  return only && !another ? [only.start, only.end + 1] : 'all';
}

export function addMediaRoutes(
  api: Api,
  platform: Platform,
  hooks: VideoHooks
): void {
  api.route({
    method: ['GET', 'HEAD'],
    url: '/media/:use/:id/:fileId/:signInId/:expires/:signature.:extension',
    config: { access: 'public' },
    schema: {
      tags: ['Videos'],
      summary: "One of a Video's URLs. It answers Range.",
      params: mediaParams,
    },
    async handler({ params, headers, method }, reply) {
      const file = await requireMediaFile(platform, hooks, params);
      const asked = askedRange(headers, file);
      if (asked === 'unsatisfiable') {
        reply.header('content-range', `bytes */${file.size}`);
        return reply.code(416).send();
      }

      const caching = {
        etag: file.etag,
        'cache-control': `private, max-age=${file.secondsLeft}, immutable`,
      };
      if (headers['if-none-match']?.includes(file.etag)) {
        return reply.code(304).headers(caching).send();
      }

      const [start, end] = asked === 'all' ? [0, file.size] : asked;
      // Opened first, so that a failure is sent without these headers.
      const body =
        method === 'GET'
          ? await platform.storage.read(file.key, [start, end])
          : undefined;
      if (asked !== 'all') {
        reply.code(206);
        reply.header('content-range', `bytes ${start}-${end - 1}/${file.size}`);
      }
      if (params.use === 'download') {
        // A name here would override the app's, which knows who sent it and the local time.
        reply.header('content-disposition', 'attachment');
      }
      return reply
        .headers({
          ...caching,
          'accept-ranges': 'bytes',
          'content-type': CONTENT_TYPES[params.extension],
          'content-length': end - start,
        })
        .send(body);
    },
  });
}
