import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { generateClip } from '../testing/clips';
import { sendText, uploadVideo } from '../testing/scenarios';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { bubble, startConversation } from './support/threads';

const PLAY_THEIRS = 'Play video from Test Customer';
const longClip = () => generateClip({ seconds: 120, fps: 5 });
const video = (page: Page) => page.locator('video');
const timeOf = (page: Page) =>
  video(page).evaluate((element: HTMLVideoElement) => element.currentTime);

async function seekToMiddle(page: Page) {
  await page.getByRole('slider', { name: 'Position' }).click();
  await expect.poll(() => timeOf(page)).toBeGreaterThan(55);
}

test('a clip shows its poster, then pauses, seeks, speeds up and fills the screen', async ({
  product,
  openAs,
}) => {
  const { holder, path } = await startConversation(product.url, {
    clipPath: await longClip(),
  });
  const page = await openAs(holder, path);
  await expect(page.getByTestId('message')).toContainText('2:00');
  await expect(video(page)).toHaveCount(0);
  await button(page, PLAY_THEIRS).click();
  await expectVideoPlaying(page);

  for (const [from, to] of [
    [1, 1.5],
    [1.5, 2],
    [2, 1],
  ]) {
    await button(page, `Speed ${from}×`).click();
    await expect(video(page)).toHaveJSProperty('playbackRate', to);
    await expect(video(page)).toHaveJSProperty('preservesPitch', true);
  }

  await button(page, 'Pause video from Test Customer').click();
  await expect(video(page)).toHaveJSProperty('paused', true);
  await seekToMiddle(page);
  const middle = await timeOf(page);
  await page.getByRole('slider').press('ArrowLeft');
  await expect.poll(() => timeOf(page)).toBeCloseTo(middle - 5, 0);
  await expectAccessible(page);

  await button(page, PLAY_THEIRS).click();
  await button(page, 'Full screen').click();
  const fullScreen = () =>
    page.evaluate(() => document.fullscreenElement?.tagName);
  await expect.poll(fullScreen).toBe('VIDEO');
  await video(page).evaluate(
    (element: HTMLVideoElement) => (element.currentTime = 119.5)
  );
  await expect(video(page)).toHaveCount(0);
  await expect.poll(fullScreen).toBeUndefined();
  await expect(button(page, PLAY_THEIRS)).toBeVisible();
});

test('Sound goes on after leaving: one player at a time, stopped on blur', async ({
  product,
  openAs,
}) => {
  const { holder, thread, path } = await startConversation(product.url, {
    clipPath: await longClip(),
  });
  const landscape = { seconds: 120, fps: 5, width: 320, height: 180 };
  const reply = await uploadVideo(holder, await generateClip(landscape));
  await holder.ok('POST', `/threads/${thread.id}/messages`, {
    id: randomUUID(),
    videoId: reply.id,
  });
  const page = await openAs(holder, path);
  const players = page.locator('video[src]');

  await button(page, PLAY_THEIRS).click();
  expect((await expectVideoPlaying(page)).width).toBe(180);
  await seekToMiddle(page);
  await button(page, 'Play your video').click();
  await expect(players).toHaveCount(1);
  expect((await expectVideoPlaying(page)).width).toBe(320);

  await button(page, PLAY_THEIRS).click();
  expect((await expectVideoPlaying(page)).width).toBe(180);
  expect(await timeOf(page)).toBeGreaterThan(55);

  await button(page, 'Reply with a video').click();
  await expect(players).toHaveCount(0);
});

test('an expired URL is renewed unnoticed, and a new one restarts nothing', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(
    product.url,
    { clipPath: await longClip() }
  );
  const page = await openAs(holder, path);
  // The browser gets the start of the file, and the rest once its URL is old.
  let expire = () => {};
  const expired = new Promise<void>(resolve => (expire = resolve));
  let requests = 0;
  await page.route(/\.mp4/, async route => {
    if (++requests > 1) return expired.then(() => route.continue());
    const headers = { range: 'bytes=0-131071' };
    await route.fulfill({ response: await route.fetch({ headers }) });
  });
  await button(page, PLAY_THEIRS).click();
  const first = await expectVideoPlaying(page);
  await page.getByRole('slider', { name: 'Position' }).click();
  product.clock.advanceDays(2);
  expect((await holder.call('GET', first.src)).status).toBe(403);
  expire();
  await expect(video(page)).not.toHaveJSProperty('currentSrc', first.src);
  const { src } = await expectVideoPlaying(page);
  expect(src).not.toBe(first.src);
  expect(await timeOf(page)).toBeGreaterThan(55);

  const element = await video(page).elementHandle();
  product.clock.advanceDays(2);
  await sendText(caller, thread.id, 'Any news?');
  await expect(bubble(page, 'Any news?')).toBeVisible();
  expect((await expectVideoPlaying(page)).src).toBe(src);
  expect(await element!.evaluate(({ isConnected }) => isConnected)).toBe(true);
  expect(await timeOf(page)).toBeGreaterThan(55);

  await test.step('a clip that will not play says so, and can be retried', async () => {
    await page.route(/\.mp4/, route => route.abort());
    await page.reload();
    await button(page, PLAY_THEIRS).click();
    await expect(
      page.getByText("This video couldn't be played.")
    ).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expectVideoPlaying(page);
  });
});
