import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ApiClient } from '../../testing/apiClient';
import { generateClip, generateFile } from '../../testing/clips';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../testing/scenarios';

export const AWKWARD_TEXT = `It's the "north" side \\ $1 –\n屋根 🏠`;

export type SampleData = Awaited<ReturnType<typeof addSampleData>>;

/** Hashes of the logo, the greeting and the caller's video, as they are served. */
export async function hashFiles(
  caller: ApiClient,
  holder: ApiClient,
  slug: string,
  threadId: string
) {
  const page = await caller.ok('GET', `/companies/${slug}`);
  const { items } = await holder.ok('GET', `/threads/${threadId}/messages`);
  const urls = [page.greetings[0].video, items[0].video]
    .flatMap(video => [video.playbackUrl, video.posterUrl])
    .concat(page.logoUrl);
  return Promise.all(
    urls.map(async url => {
      const { status, bytes } = await caller.call('GET', url);
      if (status !== 200) throw new Error(`A file answered ${status}`);
      return createHash('sha256').update(bytes).digest('hex');
    })
  );
}

/** A business, a conversation, and a send that waits for half of its video. */
export async function addSampleData(url: string) {
  const business = await openBusiness(url, { owner: 'business' });
  const { holder, company } = business;
  const logo = await generateFile('png', [
    '-f',
    'lavfi',
    '-i',
    'testsrc2=s=64x64',
    '-frames:v',
    '1',
  ]);
  await holder.ok('PUT', '/me/company/logo', await readFile(logo), {
    'content-type': 'image/png',
  });
  const caller = await signIn(url, 'customer');
  const { id: threadId } = await startThread(caller, business);
  await sendText(holder, threadId, AWKWARD_TEXT);

  const clip = await readFile(await generateClip({ seconds: 1 }));
  const [videoId, size, cut] = [randomUUID(), clip.length, clip.length - 100];
  await caller.ok('POST', '/videos', { id: videoId, sizeBytes: size });
  await caller.ok('POST', `/threads/${threadId}/messages`, {
    id: randomUUID(),
    videoId,
  });
  await caller.ok('PUT', `/videos/${videoId}/content`, clip.subarray(0, cut), {
    'content-range': `bytes 0-${cut - 1}/${size}`,
  });

  return {
    addedAt: new Date().toISOString(),
    slug: company.slug,
    threadId,
    hashes: await hashFiles(caller, holder, company.slug, threadId),
    unfinished: {
      videoId,
      restBase64: clip.subarray(cut).toString('base64'),
      restRange: `bytes ${cut}-${size - 1}/${size}`,
    },
  };
}
