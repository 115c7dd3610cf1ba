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

/** A fresh player shows the frame at that time, rather than nothing or a later one. */
export async function expectToSeek(
  page: Page,
  { playbackUrl }: Video,
  seconds: number
): Promise<void> {
  const shownAt = await page.evaluate(
    ([src, currentTime]) => {
      const player = document.createElement('video');
      document.body.replaceChildren(player);
      Object.assign(player, { muted: true, src, currentTime });
      return new Promise<number>((resolve, reject) => {
        player.onerror = () => reject(new Error(player.error?.message));
        const onFrame: VideoFrameRequestCallback = (_now, { mediaTime }) => {
          if (mediaTime > currentTime / 2) resolve(mediaTime);
          else player.requestVideoFrameCallback(onFrame);
        };
        player.requestVideoFrameCallback(onFrame);
      });
    },
    [playbackUrl, seconds] as const
  );
  expect(Math.abs(shownAt - seconds)).toBeLessThan(0.2);
}
