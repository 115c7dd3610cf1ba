import {
  hasRecordings,
  recordingPath,
  RECORDINGS,
} from '../server/src/videos/__tests__/recordings';
import type { Page } from '@playwright/test';
import type { Video } from '@voicemail/contract';
import { generateFile } from '../testing/clips';
import { signIn, uploadVideo } from '../testing/scenarios';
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

/** To its end, since some clips are over before a second look could be taken. */
async function expectToPlay(page: Page, video: Video): Promise<void> {
  expect(video.failure).toBeNull();
  const seen = await page.evaluate(async ({ playbackUrl, posterUrl }) => {
    const player = document.createElement('video');
    const poster = new Image();
    document.body.replaceChildren(player, poster);
    Object.assign(player, { muted: true, src: playbackUrl, playbackRate: 4 });
    poster.src = posterUrl!;
    await new Promise((resolve, reject) => {
      player.onended = resolve;
      player.onerror = () => reject(new Error(player.error?.message));
      player.play().catch(reject);
    });
    await poster.decode();
    return {
      size: [player.videoWidth, player.videoHeight],
      time: player.currentTime,
      frames: player.getVideoPlaybackQuality().totalVideoFrames,
      posterShape: poster.naturalWidth / poster.naturalHeight,
    };
  }, video);

  expect(seen.size).toEqual([video.width, video.height]);
  expect(seen.frames).toBeGreaterThan(0);
  expect(seen.time).toBeGreaterThan(0);
  expect(Math.abs(seen.time - video.durationSec!)).toBeLessThan(1);
  expect(seen.posterShape).toBeCloseTo(video.width! / video.height!, 1);
}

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

test('every recording from a real device plays in Chromium', async ({
  page,
  product,
}) => {
  test.skip(!hasRecordings, 'There are no recordings beside the checkout.');
  test.slow();
  const sender = await signIn(product.url);
  await page.goto('/health');
  for (const { file, expect: expected } of RECORDINGS) {
    await test.step(file, async () => {
      const video = await uploadVideo(sender, recordingPath(file));
      expect(video.failure?.code ?? video.status).toBe(expected.result);
      if (video.failure) return;
      expect(video.durationSec).toBe(Math.max(1, Math.round(expected.seconds)));
      const [width, height] = expected.shownAs;
      expect(video.width! / video.height!).toBeCloseTo(width / height, 2);
      await expectToPlay(page, video);
    });
  }
});
