import { expect, type Page } from '@playwright/test';
import type { Video } from '@voicemail/contract';

/** To its end, since some clips are over before a second look could be taken. */
export async function expectToPlay(page: Page, video: Video): Promise<void> {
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
