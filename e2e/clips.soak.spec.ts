import {
  hasRecordings,
  recordingPath,
  RECORDINGS,
} from '../server/testing/videos/recordings';
import { signIn, uploadVideo } from '../testing/scenarios';
import { expectToPlay } from './support/clipPlayback';
import { expect, test } from './support/fixtures';

test('every recording from a real device plays in Chromium', async ({
  page,
  product,
}) => {
  test.skip(!hasRecordings, 'There are no recordings beside the checkout.');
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
