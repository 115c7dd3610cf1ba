import type { Page } from '@playwright/test';
import { threadPath } from '@voicemail/contract';
import { generateClip } from '../testing/clips';
import { expectAccessible } from './support/checks';
import { expect } from './support/fixtures';
import { button } from './support/locators';
import {
  pickGalleryFile,
  playToEnd,
  recordDraft,
  secondsFilmed,
  sendButton,
  sendDraft,
  startFilming,
  turnCamera,
} from './support/recorder';
import { test } from './support/recorderFixture';
import { allMessages } from './support/slowLink';

function setMicrophone(page: Page, enabled: boolean) {
  return page
    .getByLabel('Camera preview')
    .evaluate((video: HTMLVideoElement, enabled) => {
      (video.srcObject as MediaStream).getAudioTracks()[0]!.enabled = enabled;
    }, enabled);
}

test('a phone turned while filming: all of it plays, in the preview and for the business', async ({
  openRecorder,
  openAs,
}) => {
  const { page, holder } = await openRecorder();
  await startFilming(page);
  await turnCamera(page);
  const seconds = (await secondsFilmed(page)) + 3;
  await expect.poll(() => secondsFilmed(page)).toBeGreaterThanOrEqual(seconds);
  await button(page, 'Stop recording').click();
  await button(page, 'Pause your video').click();
  const filmed = await playToEnd(page, 'Play your video');
  expect(filmed).toBeGreaterThan(seconds - 2);
  await sendDraft(page);

  await expect.poll(() => allMessages(holder)).toHaveLength(1);
  const { items } = await holder.ok('GET', '/threads');
  const inbox = await openAs(holder, threadPath(items[0].id));
  expect(await playToEnd(inbox, /^Play video/)).toBeGreaterThan(filmed - 0.5);
});

test('tapping Stop twice ends on the preview', async ({ openRecorder }) => {
  const { page } = await openRecorder({ hasTouch: true, isMobile: true });
  // The second tap is aimed when Send appears, and the page's animations, which
  // time a double tap, stand still until then. So a slow machine changes nothing.
  const browser = await page.context().newCDPSession(page);
  await startFilming(page);
  await expect(button(page, 'Stop recording')).toBeEnabled();
  const stop = (await button(page, 'Stop recording').boundingBox())!;
  const [x, y] = [stop.x + stop.width / 2, stop.y + stop.height - 20];
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.touchscreen.tap(x, y);
  await expect(sendButton(page)).toBeVisible();
  const send = (await sendButton(page).boundingBox())!;
  expect([x > send.x, y > send.y, y < send.y + send.height]).toEqual([
    true,
    true,
    true,
  ]);
  await page.touchscreen.tap(x, y);
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });

  await button(page, 'Retake').click();
  await expect(page.getByText('Discard this video?')).toBeVisible();
});

test('a muted microphone is said while filming and on the preview, and can still be sent', async ({
  openRecorder,
}) => {
  const { page, holder } = await openRecorder();
  const noSound = page.getByText(/^No sound/);
  await setMicrophone(page, false);
  await startFilming(page);
  await expect(noSound).toBeVisible();
  await setMicrophone(page, true);
  await expect(noSound).toBeHidden();
  await button(page, 'Stop recording').click();
  await expect(sendButton(page)).toBeVisible();
  await expect(noSound).toBeHidden();
  await button(page, 'Retake').click();
  await button(page, 'Discard').click();

  await setMicrophone(page, false);
  await startFilming(page);
  await expect(noSound).toBeVisible();
  await button(page, 'Stop recording').click();
  await expect(sendButton(page)).toBeVisible();
  await expect(noSound).toBeVisible();
  await expectAccessible(page);
  await sendDraft(page);
  await expect.poll(() => allMessages(holder)).toHaveLength(1);
});

test('in landscape a long prompt folds to one line, and opens on a tap', async ({
  openRecorder,
}) => {
  const { page, holder, greetings } = await openRecorder();
  const prompt =
    'Start indoors at the stain, then the attic above it. Go outside and show the whole roof from the street, then each gutter.';
  await holder.ok('PATCH', `/greetings/${greetings[0]!.id}`, { prompt });
  await page.reload();
  const card = button(page, /What to show us/);
  const height = async () => (await card.boundingBox())!.height;
  await expect(card).toHaveAttribute('aria-expanded', 'true');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(height).toBeLessThan(50);
  await card.click();
  await expect.poll(height).toBeGreaterThan(80);
});

test('an unanswered permission question is named as what it waits for', async ({
  openRecorder,
}) => {
  const { page } = await openRecorder({
    device: () => {
      const { mediaDevices } = navigator;
      const ask = mediaDevices.getUserMedia.bind(mediaDevices);
      mediaDevices.getUserMedia = wanted =>
        new Promise(answer =>
          addEventListener('allow', () => answer(ask(wanted)))
        );
    },
  });
  await page.context().clearPermissions();
  await page.reload();
  await expect(
    page.getByText('Waiting for you to allow the camera and microphone')
  ).toBeVisible();
  await expect(page.getByText('Tap to record')).toBeHidden();

  await page.context().grantPermissions(['camera', 'microphone']);
  await page.evaluate(() => dispatchEvent(new Event('allow')));
  await expect(page.getByText('Tap to record')).toBeVisible();
});

test('where IndexedDB refuses Blobs, as in a private tab of Safari, it records and sends', async ({
  openRecorder,
}) => {
  const { page, holder } = await openRecorder({
    device: () => {
      for (const method of ['add', 'put'] as const) {
        const store = IDBObjectStore.prototype[method];
        IDBObjectStore.prototype[method] = function (value, key) {
          if (!(value instanceof Blob)) return store.call(this, value, key);
          throw new DOMException(
            'Error preparing Blob/File data to be stored in object store',
            'UnknownError'
          );
        };
      }
    },
  });
  await recordDraft(page);
  await sendDraft(page);
  await expect
    .poll(() => allMessages(holder))
    .toMatchObject([{ video: { status: 'ready' } }]);
});

test('a browser that can’t record opens the camera app, and never drops what that filmed', async ({
  openRecorder,
}) => {
  const { page, holder } = await openRecorder({
    device: () => void Reflect.deleteProperty(window, 'MediaRecorder'),
  });
  const filmWithCameraApp = (path: string) =>
    pickGalleryFile(page, path, async () => {
      await button(page, 'Open the camera app').click();
      await expect(page.locator('input[type=file]')).toHaveAttribute(
        'capture',
        'environment'
      );
    });
  await expect(button(page, 'Open the camera app')).toBeVisible();
  await expect(button(page, 'Choose from gallery')).toBeHidden();

  await filmWithCameraApp(
    await generateClip({ seconds: 310, fps: 1, width: 64, height: 64 })
  );
  await expect(page.getByText('That video is 5:10 long')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await expect(button(page, 'Save video')).toBeVisible();
  await button(page, 'Retake').click();
  await button(page, 'Discard').click();

  await filmWithCameraApp(await generateClip());
  await sendDraft(page);
  await expect
    .poll(() => allMessages(holder))
    .toMatchObject([{ video: { durationSec: 2 } }]);
});
