import { expect } from 'vitest';
import { signIn } from '../../testing/scenarios';
import { AWKWARD_TEXT, hashFiles, type SampleData } from './addSampleData';

/** Everything that `addSampleData` stored is there, and what it left unfinished can finish. */
export async function expectSampleData(url: string, sample: SampleData) {
  const holder = await signIn(url, 'business', { phone: '5125550147' });
  const caller = await signIn(url, 'customer');
  const { slug, threadId, unfinished } = sample;

  const page = await caller.ok('GET', `/companies/${slug}`);
  expect(page).toMatchObject({
    accepting: true,
    greetings: [{ categoryName: 'Roof repair' }],
  });
  expect((await caller.ok('GET', '/companies?q=ridge')).items).toMatchObject([
    { slug },
  ]);

  const messages = async () =>
    (await holder.ok('GET', `/threads/${threadId}/messages`)).items;
  const stored = await messages();
  expect(stored).toMatchObject([{ kind: 'video' }, { text: AWKWARD_TEXT }]);
  expect(await hashFiles(caller, holder, slug, threadId)).toEqual(
    sample.hashes
  );

  const rest = Buffer.from(unfinished.restBase64, 'base64');
  await caller.ok('PUT', `/videos/${unfinished.videoId}/content`, rest, {
    'content-range': unfinished.restRange,
  });
  await expect.poll(messages).toHaveLength(3);
}
