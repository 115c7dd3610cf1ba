import {
  Refusal,
  refuseAnotherGreeting,
  type Greeting,
} from '@voicemail/contract';
import type { createGreetingBody } from '@voicemail/contract/shapes';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../accounts';
import { changeCompany } from '../companies';
import { publish } from '../live';
import { requireOwnMailbox } from '../subscriptions';
import { claimVideo } from '../videos';
import { videos, type VideoRow } from '../videos/tables';
import { openLineup } from './expiry';
import { presentGreeting } from './lineup';
import { checkCategoryName } from './naming';
import { greetings } from './tables';

export type NewGreeting = z.output<typeof createGreetingBody>;

export async function findAddedGreeting(
  { platform, tx, ...viewer }: Acting,
  { id }: NewGreeting
): Promise<Greeting | undefined> {
  const [slot] = await tx
    .select({ greeting: greetings, video: videos })
    .from(greetings)
    .innerJoin(videos, eq(videos.id, greetings.videoId))
    .where(eq(greetings.id, id));
  if (!slot) return undefined;
  if (slot.video.ownerUserId !== viewer.userId) {
    throw new Refusal('invalid', 'id: That id is already in use.');
  }
  const { standing } = await requireOwnMailbox(platform, tx, viewer.userId);
  return presentGreeting(platform, slot, standing, viewer);
}

/** Refuses the greeting, or gives the step that adds it in the last place. */
export async function checkNewGreeting(
  acting: Acting,
  { id, categoryName = null, prompt = null }: NewGreeting,
  video: VideoRow
): Promise<() => Promise<Greeting>> {
  const { platform, tx, userId } = acting;
  const lineup = await openLineup(acting);
  const { company, standing, slots } = lineup;
  if (!standing?.running) {
    throw new Refusal('plan_limit', 'Subscribe to a plan to add a greeting.');
  }
  const overLimit = refuseAnotherGreeting(standing.plan, slots.length);
  if (overLimit) throw overLimit;
  const greeting = {
    id,
    companyId: company.id,
    position: slots.length + 1,
    ...checkCategoryName(lineup, id, categoryName),
    prompt,
    videoId: video.id,
    pastVideoIds: [],
    updatedAt: platform.clock.now(),
  };

  return async () => {
    await claimVideo(tx, video, { kind: 'greeting', id });
    await tx.insert(greetings).values(greeting);
    if (!company.hasGreeting) {
      await changeCompany(acting, company, { hasGreeting: true });
    }
    await publish(platform, tx, userId, { type: 'greetings' });
    return presentGreeting(platform, { greeting, video }, standing, acting);
  };
}
