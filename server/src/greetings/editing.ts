import { Refusal, type Greeting } from '@voicemail/contract';
import type { updateGreetingBody } from '@voicemail/contract/shapes';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../accounts';
import { changeCompany } from '../companies';
import { publish } from '../live';
import type { Transaction } from '../platform';
import { claimVideo, eraseVideos } from '../videos';
import type { VideoRow } from '../videos/tables';
import { rememberCategory } from './category';
import { eraseSlots, openLineup, type Lineup } from './expiry';
import { presentGreeting, type Slot } from './lineup';
import { checkCategoryName } from './naming';
import { greetings } from './tables';

const REMEMBERED_VIDEOS = 100;

export type GreetingEdits = z.output<typeof updateGreetingBody>;

/** Whether the greeting has already had this video, or passed it over. */
export async function hasHadVideo(
  { tx }: Acting,
  greetingId: string,
  videoId: string
): Promise<boolean> {
  const [greeting] = await tx
    .select()
    .from(greetings)
    .where(eq(greetings.id, greetingId));
  if (!greeting) return false;
  return [greeting.videoId, ...greeting.pastVideoIds].includes(videoId);
}

/** Refuses the edits, or gives the step that makes them. */
export async function checkGreetingEdits(
  acting: Acting,
  id: string,
  { categoryName, prompt, position }: GreetingEdits,
  newVideo?: VideoRow
): Promise<() => Promise<Greeting>> {
  const { platform, tx, userId } = acting;
  const lineup = await openLineup(acting);
  const slot = requireSlot(lineup, id);
  const others = lineup.slots.filter(other => other !== slot);
  const edited = {
    ...slot.greeting,
    ...(categoryName !== undefined &&
      checkCategoryName(lineup, id, categoryName)),
    ...(prompt !== undefined && { prompt }),
    ...(position && { position: Math.min(position, lineup.slots.length) }),
    updatedAt: platform.clock.now(),
  };

  return async () => {
    const [video, discarded] = chooseVideo(slot.video, newVideo);
    const discardedIds = discarded ? [discarded.id] : [];
    const greeting = {
      ...edited,
      videoId: video.id,
      pastVideoIds: [...edited.pastVideoIds, ...discardedIds].slice(
        -REMEMBERED_VIDEOS
      ),
    };
    if (video === newVideo) {
      await claimVideo(tx, video, { kind: 'greeting', id });
    }
    await tx.update(greetings).set(greeting).where(eq(greetings.id, id));
    if (discarded) await eraseVideos(platform, tx, discardedIds);
    const saved = { greeting, video };
    await renumber(tx, others.toSpliced(greeting.position - 1, 0, saved));
    await publish(platform, tx, userId, { type: 'greetings' });
    return presentGreeting(platform, saved, lineup.standing, acting);
  };
}

export async function deleteGreeting(
  acting: Acting,
  id: string
): Promise<void> {
  const { platform, tx, userId } = acting;
  const lineup = await openLineup(acting);
  const slot = requireSlot(lineup, id);
  const others = lineup.slots.filter(other => other !== slot);
  await eraseSlots(acting, [slot]);
  await rememberCategory(tx, userId, slot.greeting);
  await renumber(tx, others);
  if (others.length === 0) {
    await changeCompany(acting, lineup.company, { hasGreeting: false });
  }
  await publish(platform, tx, userId, { type: 'greetings' });
}

function requireSlot({ slots }: Lineup, id: string): Slot {
  const slot = slots.find(({ greeting }) => greeting.id === id);
  if (!slot) throw new Refusal('not_found', 'That greeting no longer exists.');
  return slot;
}

/** The video that was declared later wins, whichever became ready first. */
function chooseVideo(
  current: VideoRow,
  offered: VideoRow | undefined
): [kept: VideoRow, discarded?: VideoRow] {
  return offered && offered.declaredSeq > current.declaredSeq
    ? [offered, current]
    : [current, offered];
}

async function renumber(tx: Transaction, inOrder: Slot[]): Promise<void> {
  for (const [index, { greeting }] of inOrder.entries()) {
    if (greeting.position === index + 1) continue;
    await tx
      .update(greetings)
      .set({ position: index + 1 })
      .where(eq(greetings.id, greeting.id));
  }
}
