import type { Video } from '@voicemail/contract';
import {
  HARD_CLIP_NAMES,
  hardClipPath,
  hasHardClips,
} from '../server/testing/videos/recordings';
import { generateFile } from '../testing/clips';
import { signIn, uploadVideo } from '../testing/scenarios';
import { expectToPlay, expectToSeek } from './support/clipPlayback';
import { expect, test } from './support/fixtures';

const GENERATED: [extension: string, options: string][] = [
  ['webm', '-f lavfi -i testsrc=s=641x361 -t 1 -c:v libvpx -pix_fmt yuv420p'],
  [
    'mkv',
    '-f lavfi -i testsrc2 -f lavfi -i sine -t 1 -c:v libx264 -c:a libopus -live 1',
  ],
  [
    'mp4',
    '-f lavfi -i testsrc2 -f lavfi -i sine -t 1 -movflags frag_keyframe+empty_moov',
  ],
];

test('odd, Opus and fragmented clips play in Chromium', async ({
  page,
  product,
}) => {
  const sender = await signIn(product.url);
  await page.goto('/health');
  for (const [extension, options] of GENERATED) {
    const path = await generateFile(extension, options.split(' '));
    await test.step(extension, async () =>
      expectToPlay(page, await uploadVideo(sender, path))
    );
  }
});

test('every hard clip plays to its end in Chromium, once it is checked', async ({
  page,
  product,
}) => {
  test.skip(!hasHardClips, 'There are no hard clips beside the checkout.');
  test.slow();
  const sender = await signIn(product.url);
  await page.goto('/health');
  const sent = await Promise.all(
    HARD_CLIP_NAMES.map(async name => {
      const { id } = await uploadVideo(sender, hardClipPath(name));
      return { name, read: () => sender.ok<Video>('GET', `/videos/${id}`) };
    })
  );
  for (const { name, read } of sent) {
    await test.step(name, async () => {
      await expect
        .poll(async () => (await read()).checked, { timeout: 60_000 })
        .toBe(true);
      const video = await read();
      await expectToPlay(page, video);
      await expectToSeek(page, video, 0.525 * video.durationSec!);
    });
  }
});
