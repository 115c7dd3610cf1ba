import {
  GENERAL_CATEGORY,
  greetingLimit,
  type Greeting,
} from '@voicemail/contract';
import { and, eq } from 'drizzle-orm';
import { isReachable } from '../companies';
import { companies } from '../companies/tables';
import type { Database, Platform, Viewer } from '../platform';
import { standingAt, type Mailbox, type Standing } from '../subscriptions';
import { subscriptions } from '../subscriptions/tables';
import { presentVideo } from '../videos';
import { videos, type VideoRow } from '../videos/tables';
import { greetings, type GreetingRow } from './tables';

export interface Slot {
  greeting: GreetingRow;
  video: VideoRow;
}

/** Every stored greeting of a company, in order. */
export function readSlots(db: Database, companyId: string): Promise<Slot[]> {
  return db
    .select({ greeting: greetings, video: videos })
    .from(greetings)
    .innerJoin(videos, eq(videos.id, greetings.videoId))
    .where(eq(greetings.companyId, companyId))
    .orderBy(greetings.position);
}

export function haveHiddenGreetingsExpired(
  standing: Standing | null,
  now: Date
): boolean {
  const expiry = standing?.hiddenGreetingsExpireAt;
  return Boolean(expiry && expiry <= now);
}

/** An expired greeting is gone for everyone, whether or not it is erased yet. */
export function visibilityOf(
  { position }: GreetingRow,
  standing: Standing | null,
  now: Date
): 'shown' | 'hidden' | 'expired' {
  if (position <= greetingLimit('single')) return 'shown';
  if (haveHiddenGreetingsExpired(standing, now)) return 'expired';
  return standing?.plan === 'tree' ? 'shown' : 'hidden';
}

export function shownCategoryName(
  greeting: GreetingRow,
  standing: Standing | null
): string | null {
  return (
    greeting.categoryName ??
    (standing?.plan === 'tree' ? GENERAL_CATEGORY : null)
  );
}

export function presentGreeting(
  platform: Platform,
  { greeting, video }: Slot,
  standing: Standing | null,
  viewer: Viewer
): Greeting {
  const visibility = visibilityOf(greeting, standing, platform.clock.now());
  const hiddenUntil =
    visibility === 'hidden' ? standing?.hiddenGreetingsExpireAt : null;
  return {
    id: greeting.id,
    position: greeting.position,
    categoryName: shownCategoryName(greeting, standing),
    prompt: greeting.prompt,
    video: presentVideo(platform, video, viewer),
    updatedAt: greeting.updatedAt.toISOString(),
    hiddenUntil: hiddenUntil?.toISOString() ?? null,
  };
}

/** Only the holder's own list has the greetings that a downgrade hid. */
export async function listGreetings(
  platform: Platform,
  { company, standing }: Mailbox,
  viewer: Viewer,
  audience: 'holder' | 'callers'
): Promise<Greeting[]> {
  const now = platform.clock.now();
  const slots = await readSlots(platform.db, company.id);
  return slots
    .filter(({ greeting }) => {
      const visibility = visibilityOf(greeting, standing, now);
      return audience === 'holder'
        ? visibility !== 'expired'
        : visibility === 'shown';
    })
    .map(slot => presentGreeting(platform, slot, standing, viewer));
}

/** Whether callers may watch this greeting's video right now. */
export async function isGreetingOnShow(
  { db, clock, config }: Platform,
  videoId: string
): Promise<boolean> {
  const [found] = await db
    .select({ greeting: greetings, subscription: subscriptions })
    .from(greetings)
    .innerJoin(subscriptions, eq(subscriptions.companyId, greetings.companyId))
    .innerJoin(companies, eq(companies.id, greetings.companyId))
    .where(and(eq(greetings.videoId, videoId), isReachable(config)));
  if (!found) return false;
  const now = clock.now();
  const standing = standingAt(found.subscription, now);
  return (
    standing.running && visibilityOf(found.greeting, standing, now) === 'shown'
  );
}
