import { setTimeout as sleep } from 'node:timers/promises';
import { bytesInRanges, LIMITS, Refusal } from '@voicemail/contract';
import {
  declaredVideoShape,
  declareVideoBody,
  idParams,
  videoShape,
} from '@voicemail/contract/shapes';
import { z } from 'zod';
import { actAs } from '../../accounts/acting';
import type { Api, Platform, Viewer } from '../../platform';
import { addDays } from '../../platform/dates';
import { cancelVideo } from '../erasing';
import { presentVideo } from '../playback/present';
import {
  findVideo,
  hasEveryByte,
  isSettled,
  noSuchVideo,
  untilOutcome,
} from '../records';
import type { VideoRow } from '../tables';
import { declareVideo } from './declare';
import { OpenParts } from './openParts';
import { discardBody, receivePart } from './receivePart';

const RAW_BYTES = 'application/octet-stream';
const LONGEST_WAIT_MS = 10_000;
/** Longer than an idle upload is kept. */
const UPLOAD_URL_DAYS = 2 * LIMITS.idleUploadDays;

const tags = ['Videos'];
const oneVideo = { tags, params: idParams, response: { 200: videoShape } };

const signatureQuery = z
  .object({ expires: z.coerce.number(), signature: z.string() })
  .partial();

const toSeconds = (date: Date): number => Math.floor(date.getTime() / 1000);

function uploadText({ storageKey }: VideoRow, expires: number): string {
  return `upload ${storageKey} ${expires}`;
}

function requireEveryByte(video: VideoRow): void {
  if (hasEveryByte(video)) return;
  const { sizeBytes, received, isKeyless } = video;
  const missing = sizeBytes - bytesInRanges(received);
  const what = isKeyless
    ? "The video's size and key"
    : `${missing} of the video's ${sizeBytes} bytes`;
  throw new Refusal('upload_incomplete', `${what} have not arrived yet.`);
}

export async function addUploadRoutes(
  api: Api,
  platform: Platform
): Promise<void> {
  const { db, clock, signer } = platform;
  const openParts = new OpenParts();

  async function readOwn({ userId }: Viewer, id: string): Promise<VideoRow> {
    const video = await findVideo(db, id);
    if (video?.ownerUserId !== userId) throw noSuchVideo();
    return video;
  }

  function withUploadUrl(
    video: VideoRow,
    viewer: Viewer
  ): z.output<typeof declaredVideoShape> {
    const expires = toSeconds(addDays(clock.now(), UPLOAD_URL_DAYS));
    const signature = signer.sign(uploadText(video, expires));
    return {
      ...presentVideo(platform, video, viewer),
      uploadUrl: `/videos/${video.id}/content?expires=${expires}&signature=${signature}`,
      isKeyless: video.isKeyless,
    };
  }

  async function requireUploadRight(
    id: string,
    userId: string | undefined,
    { expires = 0, signature = '' }: z.output<typeof signatureQuery>
  ): Promise<VideoRow> {
    if (!userId && !signature) throw new Refusal('unauthorized');
    const video = await findVideo(db, id);
    if (!video) throw noSuchVideo();
    const isSigned =
      expires > toSeconds(clock.now()) &&
      signer.verify(uploadText(video, expires), signature);
    if (isSigned || video.ownerUserId === userId) return video;
    if (userId) throw noSuchVideo();
    throw new Refusal(
      'unauthorized',
      'That upload link is wrong or has expired.'
    );
  }

  api.post(
    '/videos',
    {
      schema: {
        tags,
        summary: 'Declare a video, or get a fresh uploadUrl for it',
        body: declareVideoBody,
        response: { 200: declaredVideoShape },
      },
    },
    async ({ viewer, body }) => {
      const video = await actAs(platform, viewer, acting =>
        declareVideo(acting, body)
      );
      return withUploadUrl(video, viewer);
    }
  );

  await api.register(async (scope: Api) => {
    // Browsers label recordings `video/mp4;codecs=avc1,opus`, which Fastify
    // refuses as malformed. No label is trusted, so all are treated alike.
    scope.addHook('onRequest', async ({ headers }) => {
      headers['content-type'] = RAW_BYTES;
    });
    scope.addContentTypeParser(RAW_BYTES, (_request, _body, done) =>
      done(null)
    );
    scope.addHook('onClose', () => openParts.allEnded());
    scope.put(
      '/videos/:id/content',
      {
        config: { access: 'optional' },
        schema: {
          ...oneVideo,
          summary: 'Send the file, or a part of it with Content-Range',
          description:
            'The body is raw bytes. Use the bearer token or the signed uploadUrl.',
          querystring: signatureQuery,
        },
      },
      async ({ params: { id }, query, signedIn, raw: body }) => {
        const storing = requireUploadRight(id, signedIn?.userId, query)
          .then(video => receivePart(platform, openParts, video, body))
          .finally(() => void discardBody(body));
        const video = await openParts.track(id, body, storing);
        // The uploadUrl outlives a sign-in, so it must not lead to the picture.
        const userId = video.ownerUserId;
        const viewer = signedIn?.userId === userId ? signedIn : { userId };
        return presentVideo(platform, video, viewer);
      }
    );
  });

  api.post(
    '/videos/:id/resume',
    {
      schema: {
        ...oneVideo,
        summary: 'After a cut, wait up to 10 s for what arrived to be stored',
        response: { 200: declaredVideoShape },
      },
    },
    async ({ viewer, params: { id } }) => {
      await readOwn(viewer, id);
      await openParts.settle(id);
      return withUploadUrl(await readOwn(viewer, id), viewer);
    }
  );

  api.post(
    '/videos/:id/complete',
    { schema: { ...oneVideo, summary: 'Wait up to 10 s for the outcome' } },
    async ({ viewer, params: { id } }) => {
      const video = await readOwn(viewer, id);
      requireEveryByte(video);
      await untilOutcome(platform, video.storageKey, async signal => {
        // It may have settled before the watch began.
        if (isSettled(await readOwn(viewer, id))) return;
        await sleep(LONGEST_WAIT_MS, null, { signal }).catch(() => null);
      });
      return presentVideo(platform, await readOwn(viewer, id), viewer);
    }
  );

  api.get(
    '/videos/:id',
    { schema: { ...oneVideo, summary: 'Read one of your own videos' } },
    async ({ viewer, params: { id } }) =>
      presentVideo(platform, await readOwn(viewer, id), viewer)
  );

  const summary = 'Cancel a video, and the send that waits for it';
  api.delete(
    '/videos/:id',
    { schema: { tags, summary, params: idParams } },
    async ({ viewer, params }, reply) => {
      await actAs(platform, viewer, acting => cancelVideo(acting, params.id));
      return reply.code(204).send();
    }
  );
}
