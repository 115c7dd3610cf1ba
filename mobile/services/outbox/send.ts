import { bytesInRanges, type DeclaredVideo } from '@voicemail/contract';
import { isRefusal, Unreachable } from '../../utils/failures';
import { sleep, unlessAborted } from '../../utils/waiting';
import { isWaiting, nullIfMissing, type Api } from '../api';
import type { LocalClip } from '../clips/clipTypes';
import { uploadMissingParts } from '../upload/upload';
import { VideoErasedError } from './classifyError';
import type { HeadStart } from './headStart';
import { mayHaveVideo } from './queue';
import type { OutboxStore } from './store';
import type { OutboxPorts, Send, SendResult } from './types';

/** `complete` holds each call for 10 s, unless the server is shutting down. */
const LEAST_POLL_MS = 1_000;

/** Just after a cut, the link or a pooled connection may still be dead. */
const SECOND_TRY_MS = 250;

export interface SendContext {
  ports: OutboxPorts;
  store: OutboxStore;
  headStart: HeadStart;
}

/**
 * The whole path of one send, from the outbox to the server's confirmation.
 * Every step is harmless to repeat. It throws whatever stops it, and the
 * scheduler decides when it runs again.
 */
export async function deliverSend(
  context: SendContext,
  send: Send,
  signal: AbortSignal
): Promise<SendResult> {
  const { ports, store } = context;
  const { api, clock } = ports;
  const { id, clip, videoId, sealKey } = send;
  const call = requestsOf(send, ports, signal);
  const post = (): Promise<SendResult | null> =>
    call(() => postSend(api, send));

  // A text is a single call.
  if (!clip) return (await post()) ?? Promise.reject(new Unreachable());

  // 1. If an earlier attempt or a head start began the upload, ask how it stands.
  let video = null;
  if (mayHaveVideo(send)) {
    video = await call(() => api.resumeVideo(videoId).catch(nullIfMissing));
    if (!video) {
      // It may have been delivered before it was erased.
      const result = await post().catch(nullIfVideoUnknown);
      return result ?? Promise.reject(new VideoErasedError());
    }
  }

  // 2. Declare the video, unless that is done.
  if (!video || video.isKeyless) {
    video = await call(() => declareVideo(context, send, clip));
  }

  // 3. Post the send. A refusal comes here, before any more is uploaded.
  let result = await post();
  if (result && video.status === 'queued') {
    // It went under an earlier video id, so this one would only sit there.
    await api.deleteVideo(videoId).catch(() => undefined);
  }
  if (result) return result;

  // 4. Upload what the server lacks. With the last byte it goes on by itself.
  await uploadMissingParts(ports, {
    clip,
    video,
    sealKey,
    signal,
    onProgress: bytes => store.reportProgress(send, bytes),
    async onConfirmed(received) {
      const bytes = bytesInRanges(received);
      if (bytes === store.find(id)?.confirmedBytes) return;
      await store.dispatch(id, { type: 'confirmed', bytes });
    },
  }).catch(throwIfVideoErased);

  // 5. Wait for the playable copy. Posting the send again then gives its result.
  for (;;) {
    const askedAt = clock.now();
    const { status } = await call(() =>
      api.completeVideo(videoId).catch(throwIfVideoErased)
    );
    if (status !== 'uploading') result = await post();
    if (result) return result;
    await sleep(clock, askedAt + LEAST_POLL_MS - clock.now());
  }
}

/** Makes sure that the server won't carry out a send, or learns that it has. */
export async function withdrawSend(
  { api }: OutboxPorts,
  { id, target, clip, videoId, announced, sealKey }: Send
): Promise<'withdrawn' | 'delivered'> {
  if (!announced) {
    // A head start that was never posted can't be delivered, so nothing waits for this.
    if (sealKey) api.deleteVideo(videoId).catch(() => undefined);
    return 'withdrawn';
  }
  try {
    if (clip) await api.deleteVideo(videoId);
    else if (target.kind === 'reply') {
      // A text never waits on the server: it arrived or it didn't.
      const { items } = await api.listMessages(target.threadId);
      if (items.some(message => message.id === id)) return 'delivered';
    }
  } catch (error) {
    if (isRefusal(error, 'already_sent')) return 'delivered';
    if (!isRefusal(error, 'not_found')) throw error;
  }
  return 'withdrawn';
}

/** For a head start, this hands over the key and the size. */
export async function declareVideo(
  { ports, headStart }: SendContext,
  { videoId: id, sealKey: key }: Send,
  clip: LocalClip
): Promise<DeclaredVideo> {
  const { durationSec, sizeBytes } = clip;
  const seal = key
    ? { key, checksum: await headStart.checksumOf(clip) }
    : undefined;
  const body = { id, durationSec, sizeBytes, seal };
  return ports.api.declareVideo(body).catch(throwIfVideoErased);
}

/** Null while the send waits for its video. */
async function postSend(
  api: Api,
  { id, target, text, clip, videoId }: Send
): Promise<SendResult | null> {
  if (target.kind === 'thread') {
    const thread = await api.startThread({
      id,
      companyId: target.company.id,
      greetingId: target.greetingId,
      message: { id, videoId, text },
    });
    return isWaiting(thread) ? null : { kind: 'thread', thread };
  }
  if (target.kind === 'reply') {
    const message = await api.sendMessage(target.threadId, {
      id,
      text,
      ...(clip && { videoId }),
    });
    return isWaiting(message) ? null : { kind: 'message', message };
  }
  const greeting = await (target.kind === 'greeting'
    ? api.createGreeting({
        id,
        videoId,
        categoryName: target.categoryName,
        prompt: target.prompt,
      })
    : api.updateGreeting(target.greetingId, { videoId }));
  return isWaiting(greeting) ? null : { kind: 'greeting', greeting };
}

/** Each request ends on an abort. Straight after a cut, it also gets a second try. */
function requestsOf(
  { confirmedBytes, failures }: Send,
  { clock }: OutboxPorts,
  signal: AbortSignal
): <Reply>(request: () => Promise<Reply>) => Promise<Reply> {
  const isAfterCut = confirmedBytes > 0 && failures === 0;
  return request =>
    unlessAborted(signal, request).catch(async (error: unknown) => {
      if (!isAfterCut || !(error instanceof Unreachable)) throw error;
      await sleep(clock, SECOND_TRY_MS);
      return unlessAborted(signal, request);
    });
}

function nullIfVideoUnknown(error: unknown): null {
  return isRefusal(error, 'invalid') ? null : nullIfMissing(error);
}

function throwIfVideoErased(error: unknown): never {
  throw isRefusal(error, 'not_found') ? new VideoErasedError() : error;
}
