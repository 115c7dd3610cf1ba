import {
  Refusal,
  type ResultOfSend,
  type SendKind,
  type Waiting,
} from '@voicemail/contract';
import { and, eq } from 'drizzle-orm';
import { actAs, type Acting } from '../accounts';
import {
  findAddedGreeting,
  hasHadVideo,
  checkGreetingEdits,
  checkNewGreeting,
  type GreetingEdits,
  type NewGreeting,
} from '../greetings';
import type { Platform, Transaction, Viewer } from '../platform';
import {
  findSentMessage,
  findStartedThread,
  checkNewThread,
  checkReply,
  type NewMessage,
  type NewThread,
} from '../threads';
import { lockOwnVideo, type VideoRow } from '../videos';
import { waitingSends } from './tables';

/** What each kind of send says, as the API takes it. */
interface SendBodies extends Record<SendKind, { id: string }> {
  thread: NewThread;
  reply: NewMessage & { threadId: string };
  greeting: NewGreeting;
  replacement: GreetingEdits & { id: string; videoId: string };
}

/** A call that names a video, in a form that can be stored until it is ready. */
export interface Send<Kind extends SendKind = SendKind> {
  kind: Kind;
  videoId: string;
  body: SendBodies[Kind];
}

interface SendRules<Kind extends SendKind> {
  /** The outcome of an earlier, equal call. */
  findResult(
    acting: Acting,
    body: Send<Kind>['body']
  ): Promise<ResultOfSend<Kind> | undefined>;
  /** Throws the refusal, or gives the step that delivers the send. */
  check(
    acting: Acting,
    body: Send<Kind>['body'],
    video: VideoRow
  ): Promise<() => Promise<ResultOfSend<Kind>>>;
}

const SEND_RULES: { [Kind in SendKind]: SendRules<Kind> } = {
  thread: { findResult: findStartedThread, check: checkNewThread },
  reply: {
    findResult: (acting, body) => findSentMessage(acting, body.threadId, body),
    check: (acting, body, video) =>
      checkReply(acting, body.threadId, body, video),
  },
  greeting: { findResult: findAddedGreeting, check: checkNewGreeting },
  replacement: {
    async findResult(acting, body) {
      if (!(await hasHadVideo(acting, body.id, body.videoId))) return undefined;
      const makeOtherEdits = await checkGreetingEdits(acting, body.id, body);
      return makeOtherEdits();
    },
    check: (acting, body, video) =>
      checkGreetingEdits(acting, body.id, body, video),
  },
};

/** Two replacements of one greeting are rivals, not repeats of each other. */
function keyOf({ kind, body, videoId }: Send): string {
  return `${kind} ${body.id}${kind === 'replacement' ? ` ${videoId}` : ''}`;
}

/**
 * Delivers the send, or stores it until its video is ready. A video settles
 * under its owner's account lock too, so no send slips in between.
 */
export async function acceptSend<Kind extends SendKind>(
  platform: Platform,
  viewer: Viewer,
  send: Send<Kind>
): Promise<ResultOfSend<Kind> | Waiting> {
  try {
    return await actAs(platform, viewer, acting => deliverOrWait(acting, send));
  } catch (error) {
    // A sender who was told "refused" must not see it delivered after all.
    if (error instanceof Refusal) {
      await platform.db
        .delete(waitingSends)
        .where(
          and(
            eq(waitingSends.videoId, send.videoId),
            eq(waitingSends.senderUserId, viewer.userId),
            eq(waitingSends.key, keyOf(send))
          )
        );
    }
    throw error;
  }
}

/**
 * Runs in the transaction that makes a video ready or failed. A refusal needs
 * no record: the video stays, and a repeat of the call is checked afresh.
 */
export async function deliverWaitingSend(
  platform: Platform,
  tx: Transaction,
  video: VideoRow
): Promise<void> {
  const [waiting] = await tx
    .delete(waitingSends)
    .where(eq(waitingSends.videoId, video.id))
    .returning();
  if (!waiting) return;
  const userId = waiting.senderUserId;
  try {
    await tx.transaction(savepoint =>
      deliverOrWait({ platform, tx: savepoint, userId }, waiting.send)
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

async function deliverOrWait<Kind extends SendKind>(
  acting: Acting,
  send: Send<Kind>
): Promise<ResultOfSend<Kind> | Waiting> {
  const rules = SEND_RULES[send.kind];
  const earlierResult = await rules.findResult(acting, send.body);
  if (earlierResult) return earlierResult;

  const video = await lockOwnVideo(acting.tx, acting.userId, send.videoId);
  if (video.failure) {
    throw new Refusal(video.failure.code, video.failure.message);
  }
  if (video.claimId) throw new Refusal('already_sent');
  const deliver = await rules.check(acting, send.body, video);
  if (video.status === 'ready') return deliver();
  await keepWaiting(acting, send);
  return { waitingFor: video.id };
}

async function keepWaiting({ tx, userId }: Acting, send: Send): Promise<void> {
  const { videoId } = send;
  const key = keyOf(send);
  const [waiting] = await tx
    .select({ key: waitingSends.key })
    .from(waitingSends)
    .where(eq(waitingSends.videoId, videoId));
  if (waiting?.key === key) return;
  if (waiting) {
    throw new Refusal('already_sent', 'That video is part of another send.');
  }
  // A send that starts again with a new video lets go of its old one.
  await tx
    .delete(waitingSends)
    .where(
      and(eq(waitingSends.senderUserId, userId), eq(waitingSends.key, key))
    );
  await tx
    .insert(waitingSends)
    .values({ videoId, senderUserId: userId, key, send });
}
