import type { Page } from '@playwright/test';
import { generateClip } from '../testing/clips';
import { expect } from './support/fixtures';
import { button } from './support/locators';
import { expectDraftPlays, sendDraft } from './support/recorder';
import { test } from './support/recorderFixture';

/** Makes the next tries at the camera fail as a device would, or work again. */
function breakCamera(
  page: Page,
  errorName: string | null,
  kinds: string[] = []
) {
  return page.evaluate(
    ({ errorName, kinds }) => {
      const devices: any = navigator.mediaDevices;
      delete devices.getUserMedia;
      delete devices.enumerateDevices;
      if (!errorName) return;
      devices.getUserMedia = () =>
        Promise.reject(new DOMException('', errorName));
      devices.enumerateDevices = async () => kinds.map(kind => ({ kind }));
    },
    { errorName, kinds }
  );
}

test('each reason that a browser can’t film has its own message', async ({
  openRecorder,
}) => {
  const { page } = await openRecorder({ permissions: [] });
  const tryAgain = () => button(page, 'Try again').click();
  const expectTitle = (name: string) =>
    expect(page.getByRole('heading', { name })).toBeVisible();

  await expectTitle('Camera access is off');
  await expect(page.getByText('Open the site settings')).toBeVisible();
  await expect(page.getByLabel('Choose from gallery')).toBeHidden();
  await expect(page.getByLabel('Use a sample clip')).toBeHidden();

  await page.context().grantPermissions(['camera']);
  await tryAgain();
  await expectTitle('Microphone access is off');
  await page.context().grantPermissions(['camera', 'microphone']);

  for (const [errorName, kinds, title] of [
    ['NotFoundError', ['audioinput'], 'No camera found'],
    ['NotFoundError', ['videoinput'], 'No microphone found'],
    ['NotReadableError', [], 'The camera is in use'],
  ] as const) {
    await breakCamera(page, errorName, [...kinds]);
    await tryAgain();
    await expectTitle(title);
  }

  // Coming back to the page checks again.
  await breakCamera(page, null);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
  );
  await expect(page.getByLabel('Start recording')).toBeEnabled();

  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false })
  );
  await page.reload();
  await expectTitle('This page is not secure');
});

test('a full disk is said before filming, and keeps what fitted when it fills up midway', async ({
  openRecorder,
}) => {
  const { page } = await openRecorder();
  const setFreeBytes = (quota: number) =>
    page.evaluate(quota => {
      navigator.storage.estimate = async () => ({ quota, usage: 0 });
    }, quota);

  await setFreeBytes(1e6);
  await page.getByLabel('Start recording').click();
  await expect(page.getByRole('alert')).toContainText('out of storage');

  await setFreeBytes(1e9);
  await page.evaluate(() => {
    const { add } = IDBObjectStore.prototype;
    let bytesLeft = 250_000;
    IDBObjectStore.prototype.add = function (value, key) {
      if (bytesLeft < 0) throw new DOMException('', 'QuotaExceededError');
      bytesLeft -= value.size ?? value.byteLength;
      return add.call(this, value, key);
    };
  });
  await page.getByLabel('Start recording').click();
  await expect(page.getByText('ran out of storage')).toBeVisible();
  await expectDraftPlays(page);
});

test.describe('in the demo', () => {
  test.use({
    serverEnv: async ({}, provide) =>
      provide({ SAMPLE_CLIP: await generateClip() }),
  });

  test('someone with no camera sends the sample clip', async ({
    openRecorder,
  }) => {
    const { page, holder } = await openRecorder({ permissions: [] });
    await button(page, 'Use a sample clip').click();
    await sendDraft(page);
    await expect
      .poll(() => holder.ok('GET', '/threads'))
      .toMatchObject({ items: [{ unread: true }] });
  });
});
