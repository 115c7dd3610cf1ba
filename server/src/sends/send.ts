import { Refusal, type Waiting } from '@voicemail/contract';
import { and, eq } from 'drizzle-orm';
import { actAs, type Acting } from '../accounts';
import type { Platform, Transaction, Viewer } from '../platform';
import { lockOwnVideo } from '../videos';
import type { VideoRow } from '../videos/tables';
import {
  SEND_RULES,
  keyOf,
  type Send,
  type SendKind,
  type SendResult,
} from './rules';
import { waitingSends } from './tables';

/**
 * Carries the send out, or stores it until its video is ready. A video settles
 * under its owner's account lock too, so no send slips in between.
 */
export async function postSend<Kind extends SendKind>(
  platform: Platform,
  viewer: Viewer,
  send: Send<Kind>
): Promise<SendResult<Kind> | Waiting> {
  try {
    return await actAs(platform, viewer, acting => attempt(acting, send));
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
 * no record: the video stays, and a repeat of the call is judged afresh.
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
      attempt({ platform, tx: savepoint, userId }, waiting.send)
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

async function attempt<Kind extends SendKind>(
  acting: Acting,
  send: Send<Kind>
): Promise<SendResult<Kind> | Waiting> {
  const rules = SEND_RULES[send.kind];
  const earlierResult = await rules.findResult(acting, send.body);
  if (earlierResult) return earlierResult;

  const video = await lockOwnVideo(acting.tx, acting.userId, send.videoId);
  if (video.failure) {
    throw new Refusal(video.failure.code, video.failure.message);
  }
  if (video.claimId) throw new Refusal('already_sent');
  const carryOut = await rules.judge(acting, send.body, video);
  if (video.status === 'ready') return carryOut();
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
