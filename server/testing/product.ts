import { randomUUID } from 'node:crypto';
import type { Greeting, Thread, UpdateUserBody } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import { afterAll, vi } from 'vitest';
import type { Reply } from '../../testing/apiClient';
import {
  openBusiness,
  signIn,
  uploadVideo,
  type Account,
  type Business,
  type BusinessOptions,
} from '../../testing/scenarios';
import { MEDIA_EXTENSIONS, mediaKey } from '../src/videos/files';
import { videos, type VideoRow } from '../src/videos/tables';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './startTestServer';

export const SUBSCRIPTION = '/me/company/subscription';

/** A refusal's code, or the status of anything else. */
export function outcomeOf(reply: Reply<any>): string | number {
  return reply.status >= 400 ? reply.body.code : reply.status;
}

export async function outcome(call: Promise<Reply<any>>) {
  return outcomeOf(await call);
}

export function threadBody(business: Business, videoId: string, text?: string) {
  return {
    id: randomUUID(),
    companyId: business.company.id,
    greetingId: business.greetings[0]?.id,
    message: { id: randomUUID(), videoId, text },
  };
}

/** Follows `nextCursor` to the end of a list. */
export async function readPages(account: Account, path: string) {
  const pages: any[][] = [];
  const joiner = path.includes('?') ? '&' : '?';
  for (let cursor = ''; cursor !== null;) {
    const page = await account.ok('GET', `${path}${joiner}cursor=${cursor}`);
    pages.push(page.items);
    cursor = page.nextCursor;
  }
  return pages;
}

/**
 * Makes ready videos by copying the row and files of one real upload. Tests of
 * the rules need hundreds, and running ffmpeg for each would take minutes.
 */
function videoCopier({ url, platform: { db, storage }, clock }: TestServer) {
  async function processOne(): Promise<VideoRow> {
    const owner = await signIn(url);
    const { id } = await uploadVideo(owner);
    await vi.waitUntil(
      async () => (await owner.ok('GET', `/videos/${id}`)).checked,
      60_000
    );
    // Claimed, so that no sweep takes it for an abandoned upload.
    const [row] = await db
      .update(videos)
      .set({ claimId: randomUUID() })
      .where(eq(videos.id, id))
      .returning();
    return row!;
  }
  let processed: Promise<VideoRow> | undefined;

  return async (owner: Account): Promise<string> => {
    const { declaredSeq: _seq, ...source } = await (processed ??= processOne());
    const copy = { id: randomUUID(), storageKey: randomUUID(), claimId: null };
    for (const extension of MEDIA_EXTENSIONS) {
      const keyOf = ({ storageKey }: { storageKey: string }) =>
        mediaKey(storageKey, source.playable!.id, extension);
      await storage.put(keyOf(copy), await storage.read(keyOf(source)));
    }
    await db.insert(videos).values({
      ...source,
      ...copy,
      ownerUserId: owner.user.id,
      lastActiveAt: clock.now(),
    });
    return copy.id;
  };
}

/** A server for one test file, with quick ways to reach a starting point. */
export async function startProduct(options: TestServerOptions = {}) {
  const server = await startTestServer({
    ...options,
    env: { REQUESTS_PER_MINUTE: '1000000', ...options.env },
  });
  afterAll(() => server.stop());
  const readyVideo = videoCopier(server);

  const postGreeting = async (holder: Account, categoryName: string | null) =>
    holder.call<Greeting>('POST', '/greetings', {
      id: randomUUID(),
      videoId: await readyVideo(holder),
      categoryName,
    });

  return {
    ...server,
    readyVideo,
    postGreeting,
    signIn: (name?: string, profile?: UpdateUserBody) =>
      signIn(server.url, name, profile),

    async openBusiness({
      categories = ['Roof repair'],
      ...rest
    }: BusinessOptions = {}): Promise<Business> {
      const business = await openBusiness(server.url, {
        ...rest,
        categories: [],
      });
      for (const name of rest.plan === null ? [] : categories) {
        const added = await postGreeting(business.holder, name);
        if (added.status !== 200) throw new Error(String(added.bytes));
        business.greetings.push(added.body);
      }
      return business;
    },

    async startThread(caller: Account, business: Business, text?: string) {
      const body = threadBody(business, await readyVideo(caller), text);
      return caller.ok<Thread>('POST', '/threads', body);
    },

    /** Moves the clock to some days after the end of the holder's period. */
    async passPeriodEnd(holder: Account, days = 0): Promise<Date> {
      const { currentPeriodEnd } = await holder.ok('GET', SUBSCRIPTION);
      server.clock.set(currentPeriodEnd);
      server.clock.advanceDays(days);
      return new Date(currentPeriodEnd);
    },

    async lapse(holder: Account): Promise<void> {
      await holder.ok('PATCH', SUBSCRIPTION, { renewalFails: true });
      await this.passPeriodEnd(holder, 7);
    },
  };
}
