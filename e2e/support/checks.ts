import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The picture's size, once a video on the page has one and its time advances. */
export async function expectVideoPlaying(
  page: Page
): Promise<{ width: number; height: number; src: string }> {
  const playing = () =>
    page.locator('video').evaluateAll((videos: HTMLVideoElement[]) => {
      const video = videos.find(one => !one.paused && !one.srcObject);
      return {
        width: video?.videoWidth ?? 0,
        height: video?.videoHeight ?? 0,
        src: video?.currentSrc ?? '',
        time: video?.currentTime ?? 0,
      };
    });
  // Chromium plays a codec that it can't draw as sound alone, with no error.
  let seen = await playing();
  await expect
    .poll(
      async () => {
        const before = seen;
        seen = await playing();
        return before.width > 0 && seen.width > 0 && seen.time > before.time;
      },
      { message: 'a video shows a picture and advances', intervals: [50] }
    )
    .toBe(true);
  return seen;
}

/** Runs axe on the page as it stands, in light and in dark. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Colours are only final once the theme has changed and fades have ended.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        // The app has no frames, and this saves opening a page for each run.
        .setLegacyMode()
        // Users' own recordings come with no captions.
        .disableRules('video-caption')
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${colorScheme} ${id}: ${node.html}`)
      );
      expect(found).toEqual([]);
    }).toPass({ timeout: 30_000, intervals: [300] });
  }
}
