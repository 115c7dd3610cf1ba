import { setTimeout as sleep } from 'node:timers/promises';
import {
  bytesInRanges,
  Refusal,
  type DeclaredVideo,
} from '@voicemail/contract';
import {
  declaredVideoShape,
  declareVideoBody,
  idParams,
  videoShape,
} from '@voicemail/contract/shapes';
import { z } from 'zod';
import { actAs } from '../../accounts/acting';
import type { Api, Platform, Viewer } from '../../platform';
import { withStatusSignal } from '../hooks';
import { cancelVideo } from '../erasing';
import { presentVideo } from '../present';
import {
  findByStorageKey,
  findVideo,
  isSettled,
  noSuchVideo,
  requireOwnVideo,
} from '../records';
import { allowsUpload, uploadUrl, type Signed } from '../playback/signedUrls';
import type { VideoRow } from '../tables';
import { declareVideo } from './declare';
import { OpenParts } from './openParts';
import { discardBody, receivePart } from './receivePart';

const RAW_BYTES = 'application/octet-stream';
const LONGEST_WAIT_MS = 10_000;

const tags = ['Videos'];
const oneVideo = { tags, params: idParams, response: { 200: videoShape } };

const signatureQuery = z
  .object({ expires: z.coerce.number(), signature: z.string() })
  .partial();

async function requireUploadRight(
  platform: Platform,
  id: string,
  signedInUserId: string | undefined,
  signed: Partial<Signed>
): Promise<VideoRow> {
  if (!signedInUserId && !signed.signature) throw new Refusal('unauthorized');
  const video = await findVideo(platform.db, id);
  if (!video) throw noSuchVideo();
  if (video.ownerUserId === signedInUserId) return video;
  if (allowsUpload(platform, video, signed)) return video;
  throw signedInUserId
    ? noSuchVideo()
    : new Refusal('unauthorized', 'That upload link is wrong or has expired.');
}

/** Gives the video once it is ready or failed, or as it stands after the wait. */
async function awaitOutcome(
  platform: Platform,
  { storageKey, sizeBytes, received, isKeyless }: VideoRow
): Promise<VideoRow> {
  const missing = sizeBytes - bytesInRanges(received);
  if (isKeyless || missing > 0) {
    const what = isKeyless
      ? "The video's size and key"
      : `${missing} of the video's ${sizeBytes} bytes`;
    throw new Refusal('upload_incomplete', `${what} have not arrived yet.`);
  }
  const reread = async (): Promise<VideoRow> =>
    (await findByStorageKey(platform.db, storageKey)) ??
    Promise.reject(noSuchVideo());
  return withStatusSignal(platform, storageKey, async signal => {
    // It may have settled before the watch began.
    if (!isSettled(await reread())) {
      await sleep(LONGEST_WAIT_MS, null, { signal }).catch(() => null);
    }
    return reread();
  });
}

function withUploadUrl(
  platform: Platform,
  video: VideoRow,
  viewer: Viewer
): DeclaredVideo {
  return {
    ...presentVideo(platform, video, viewer),
    uploadUrl: uploadUrl(platform, video),
    isKeyless: video.isKeyless,
  };
}

function addContentRoute(
  api: Api,
  platform: Platform,
  openParts: OpenParts
): void {
  // Browsers label recordings `video/mp4;codecs=avc1,opus`, which Fastify
  // refuses as malformed. No label is trusted, so all are treated alike.
  api.addHook('onRequest', async ({ headers }) => {
    headers['content-type'] = RAW_BYTES;
  });
  api.addContentTypeParser(RAW_BYTES, (_request, _body, done) => done(null));

  api.addHook('onClose', () => openParts.allEnded());

  api.put(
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
    async ({ params, query, signedIn, raw }) => {
      try {
        const storing = requireUploadRight(
          platform,
          params.id,
          signedIn?.userId,
          query
        ).then(video => receivePart(platform, openParts, video, raw));
        const video = await openParts.track(params.id, raw, storing);
        // The uploadUrl outlives a sign-in, so it must not lead to the picture.
        const userId = video.ownerUserId;
        const viewer = signedIn?.userId === userId ? signedIn : { userId };
        return presentVideo(platform, video, viewer);
      } catch (error) {
        void discardBody(raw);
        throw error;
      }
    }
  );
}

export async function addUploadRoutes(
  api: Api,
  platform: Platform
): Promise<void> {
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
      return withUploadUrl(platform, video, viewer);
    }
  );

  const openParts = new OpenParts();
  await api.register(async scope =>
    addContentRoute(scope, platform, openParts)
  );

  api.post(
    '/videos/:id/resume',
    {
      schema: {
        ...oneVideo,
        summary: 'After a cut, wait up to 10 s for what arrived to be stored',
        response: { 200: declaredVideoShape },
      },
    },
    async ({ userId, viewer, params: { id } }) => {
      const read = (): Promise<VideoRow> =>
        requireOwnVideo(platform.db, userId, id);
      await openParts.settle((await read()).id);
      return withUploadUrl(platform, await read(), viewer);
    }
  );

  api.post(
    '/videos/:id/complete',
    { schema: { ...oneVideo, summary: 'Wait up to 10 s for the outcome' } },
    async ({ userId, viewer, params }) => {
      const video = await requireOwnVideo(platform.db, userId, params.id);
      const outcome = await awaitOutcome(platform, video);
      return presentVideo(platform, outcome, viewer);
    }
  );

  api.get(
    '/videos/:id',
    { schema: { ...oneVideo, summary: 'Read one of your own videos' } },
    async ({ userId, viewer, params }) => {
      const video = await requireOwnVideo(platform.db, userId, params.id);
      return presentVideo(platform, video, viewer);
    }
  );

  api.delete(
    '/videos/:id',
    {
      schema: {
        tags,
        summary: 'Cancel a video, and the send that waits for it',
        params: idParams,
      },
    },
    async ({ viewer, params }, reply) => {
      await actAs(platform, viewer, acting => cancelVideo(acting, params.id));
      return reply.code(204).send();
    }
  );
}
