import { readFile, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { generateClip, generateFile } from '../testing/clips';
import { tab, tap, welcome, savedText } from './support/account';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { allMessages } from './support/slowLink';
import { messageBox, startConversation } from './support/threads';

const PLAY = 'Play video from Test Customer';
const PAUSE = 'Pause video from Test Customer';
const longClip = () => generateClip({ seconds: 120, fps: 5 });
const video = (page: Page) => page.locator('video');
const timeOf = (page: Page) =>
  video(page).evaluate((element: HTMLVideoElement) => element.currentTime);

/** Scrambles one track's packets for a moment. */
function damage(clipPath: string, stream: 'a' | 'v', atSecond: number) {
  const moment = `between(pts*tb\\,${atSecond}\\,${atSecond + 0.3})`;
  return generateFile('mp4', [
    ...['-i', clipPath, '-c', 'copy', '-movflags', 'faststart'],
    ...[`-bsf:${stream}`, `noise=amount='${moment}'`],
  ]);
}

test('the filmstrip shows the whole video, and a tap on a frame plays from there', async ({
  product,
  openAs,
}) => {
  const { holder, path } = await startConversation(product.url, {
    clipPath: await longClip(),
  });
  const page = await openAs(holder, path);
  const strip = page.getByTestId('filmstrip');
  await expect(strip.getByRole('button')).toHaveText([
    '0:15',
    '0:35',
    '1:05',
    '1:25',
    '1:45',
  ]);
  await expect(strip.locator('img').last()).not.toHaveJSProperty(
    'naturalWidth',
    0
  );
  await expectAccessible(page);

  await tap(page, 'Jump to 1:25');
  await expectVideoPlaying(page);
  expect(await timeOf(page)).toBeGreaterThanOrEqual(85);
  await tap(page, 'Jump to 0:15');
  await expect.poll(() => timeOf(page)).toBeLessThan(60);
  expect(await timeOf(page)).toBeGreaterThanOrEqual(15);
});

test('a video is saved under a name that says who and when, however old its URL', async ({
  product,
  openAs,
}) => {
  const { holder, path } = await startConversation(product.url);
  const page = await openAs(holder, path, { timezoneId: 'UTC' });
  await expect(button(page, 'Save video')).toBeVisible();
  product.clock.advanceDays(2);
  const saving = page.waitForEvent('download');
  await tap(page, 'Save video');
  const download = await saving;

  const [message] = await allMessages(holder);
  const when = message!.createdAt
    .slice(0, 16)
    .replace('T', ' ')
    .replace(':', '.');
  expect(download.suggestedFilename()).toBe(`Test Customer ${when}.mp4`);
  const served = await page.request.get(message!.video!.playbackUrl!);
  expect(await readFile(await download.path())).toEqual(await served.body());
});

test('a long video resumes where it was left, at the chosen speed, until sign-out', async ({
  product,
  openAs,
}) => {
  const { holder, path } = await startConversation(product.url, {
    clipPath: await longClip(),
  });
  const page = await openAs(holder, path);
  await tap(page, 'Jump to 1:05');
  await expectVideoPlaying(page);
  await tap(page, 'Speed 1×');
  await tap(page, PAUSE);

  await page.reload();
  await expect(page.getByTestId('message')).toContainText(/1:\d\d \/ 2:00/);
  await tap(page, PLAY);
  await expectVideoPlaying(page);
  expect(await timeOf(page)).toBeGreaterThanOrEqual(65);
  await expect(video(page)).toHaveJSProperty('playbackRate', 1.5);

  expect(await savedText(page)).toContain('player/');
  await tap(page, 'Back');
  await tab(page, 'Settings').click();
  await tap(page, 'Sign out');
  await expect(welcome(page)).toBeVisible();
  await expect.poll(() => savedText(page)).not.toContain('player/');
});

test('Space and the arrows work the player, except while typing', async ({
  product,
  openAs,
}) => {
  const { holder, path } = await startConversation(product.url, {
    clipPath: await longClip(),
  });
  const page = await openAs(holder, path, {
    viewport: { width: 1440, height: 900 },
  });
  const { keyboard } = page;
  await tap(page, PLAY);
  await expectVideoPlaying(page);
  await keyboard.press('Space');
  await expect(video(page)).toHaveJSProperty('paused', true);
  const pausedAt = await timeOf(page);
  for (const [key, seconds] of [
    ['ArrowRight', 5],
    ['ArrowRight', 10],
    ['ArrowLeft', 5],
  ] as const) {
    await keyboard.press(key);
    await expect.poll(() => timeOf(page)).toBeCloseTo(pausedAt + seconds, 0);
  }

  // A button that was only clicked leaves Space to the player.
  await tap(page, 'Speed 1×');
  await keyboard.press('Space');
  await expectVideoPlaying(page);
  await expect(button(page, 'Speed 1.5×')).toBeVisible();

  await messageBox(page).pressSequentially('on my');
  await expect(messageBox(page)).toHaveValue('on my');
  await expect(button(page, PAUSE)).toBeVisible();
});

for (const [track, stream] of [
  ['sound', 'a'],
  ['picture', 'v'],
] as const) {
  test(`damaged ${track} is skipped, and the rest plays`, async ({
    product,
    openAs,
  }) => {
    const clipPath = await generateFile('mp4', [
      ...['-i', await generateClip({ seconds: 12 })],
      ...['-g', '30', '-c:a', 'copy'],
    ]);
    const damaged = await readFile(await damage(clipPath, stream, 3));
    const { holder, path } = await startConversation(product.url, { clipPath });
    const page = await openAs(holder, path, { serviceWorkers: 'block' });
    // The server would repair it, so the browser is handed the file directly.
    await page.route(/\.mp4$/, route => {
      const from = Number(/\d+/.exec(route.request().headers().range!));
      return route.fulfill({
        status: 206,
        contentType: 'video/mp4',
        headers: {
          'content-range': `bytes ${from}-${damaged.length - 1}/${damaged.length}`,
        },
        body: damaged.subarray(from),
      });
    });
    const seen = await page.evaluateHandle(() => {
      const seen = { errors: 0, endedAt: 0 };
      const note = ({ type, target }: Event) => {
        if (!(target instanceof HTMLVideoElement)) return;
        if (type === 'error') seen.errors += 1;
        if (target.ended) seen.endedAt = target.currentTime;
      };
      addEventListener('error', note, true);
      addEventListener('timeupdate', note, true);
      return seen;
    });
    await tap(page, PLAY);
    await expect
      .poll(async () => (await seen.jsonValue()).endedAt, { timeout: 60_000 })
      .toBeGreaterThan(11.5);
    expect((await seen.jsonValue()).errors).toBeGreaterThan(0);
  });
}

test.describe('with conversions held back', () => {
  const allowed = () => test.info().outputPath('conversions-allowed');
  test.use({
    serverEnv: async ({}, provide) => {
      const FFMPEG_PATH = test.info().outputPath('ffmpeg');
      const hold = `until [ -e '${allowed()}' ]; do sleep 0.05; done`;
      await writeFile(
        FFMPEG_PATH,
        `#!/bin/sh\ncase "$*" in *libx264*) ${hold};; esac\nexec ffmpeg "$@"\n`,
        { mode: 0o755 }
      );
      await provide({ FFMPEG_PATH });
      await writeFile(allowed(), '');
    },
  });

  test('after a repair, an open player goes on from where it was', async ({
    product,
    openAs,
  }) => {
    const { holder, path } = await startConversation(product.url, {
      clipPath: await damage(await longClip(), 'a', 10),
    });
    const page = await openAs(holder, path);
    await tap(page, 'Jump to 0:35');
    const { src } = await expectVideoPlaying(page);

    await writeFile(allowed(), '');
    await expect(video(page)).not.toHaveJSProperty('currentSrc', src, {
      timeout: 60_000,
    });
    expect((await expectVideoPlaying(page)).src).not.toBe(src);
    expect(await timeOf(page)).toBeGreaterThan(35);
  });
});
