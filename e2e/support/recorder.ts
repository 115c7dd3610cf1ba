import { expect, type Locator, type Page } from '@playwright/test';
import { expectVideoPlaying } from './checks';
import { button, field } from './locators';

/** "Send" for a message, and "Save greeting" for a greeting. */
export const sendButton = (page: Page): Locator =>
  button(page, /^(Send|Save greeting)$/);

export const noteField = (page: Page): Locator =>
  field(page, 'Note (optional)');

export async function secondsFilmed(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByRole('timer').innerText())
    .split(':')
    .map(Number);
  return 300 - (minutes! * 60 + seconds!);
}

/** How many chunks of the clip being filmed are in the browser's storage. */
function chunksStored(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await resultOf(indexedDB.open('voicemail-clips'));
    const table = (name: string) =>
      database.transaction(name).objectStore(name);
    const records = await resultOf(table('records').getAll());
    const keys = await resultOf(table('chunks').getAllKeys());
    database.close();
    // As format 1 stores a draft.
    const filming = records.find(({ take }) => take && !take.draft.isFinished);
    return keys.filter(key => (key as string[])[0] === filming?.take.id).length;
  });
}

/** In an open Recorder, films for that long, and until some of it is stored. */
export async function startFilming(page: Page, seconds = 2): Promise<void> {
  await button(page, 'Start recording').click();
  await expect
    .poll(() => secondsFilmed(page), {
      timeout: (seconds + 30) * 1000,
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(seconds);
  // The countdown says nothing of the encoder, which can be seconds behind it.
  // Its first chunk is only a header.
  await expect
    .poll(() => chunksStored(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(2);
}

/** The camera's picture changes shape, as it does when a phone is turned. */
export async function turnCamera(page: Page): Promise<void> {
  const preview = page.getByLabel('Camera preview');
  await preview.evaluate((video: HTMLVideoElement) =>
    (video.srcObject as MediaStream)
      .getVideoTracks()[0]!
      .applyConstraints({ width: { exact: 404 }, height: { exact: 720 } })
  );
  await expect(preview).toHaveJSProperty('videoWidth', 404);
}

/** Plays through, with no error for the player to skip, and gives the last second seen. */
export async function playToEnd(
  page: Page,
  playLabel: string | RegExp
): Promise<number> {
  const outcome = await page.evaluateHandle(() => ({
    ending: new Promise<number | string>(resolve => {
      const on = (name: string, act: (video: HTMLVideoElement) => unknown) =>
        window.addEventListener(
          name,
          ({ target }) => target instanceof HTMLVideoElement && act(target),
          true
        );
      on('timeupdate', video => {
        Object.assign(video, {
          loop: false,
          playbackRate: video.duration > 60 ? 4 : 1,
        });
        if (video.ended) resolve(video.currentTime);
      });
      on('error', video =>
        resolve(`${video.error?.message} at ${video.currentTime} s`)
      );
    }),
  }));
  await expectDraftPlays(page, playLabel);
  const lastSecond = await outcome.evaluate(({ ending }) => ending);
  expect(lastSecond).toEqual(expect.any(Number));
  return Number(lastSecond);
}

/** Films in real time, and ends on the preview. */
export async function recordDraft(page: Page, seconds = 2): Promise<void> {
  await startFilming(page, seconds);
  await button(page, 'Stop recording').click();
  await expect(sendButton(page)).toBeVisible();
}

export async function expectDraftPlays(
  page: Page,
  playLabel: string | RegExp = 'Play your video'
): Promise<void> {
  await button(page, playLabel).click();
  await expectVideoPlaying(page);
}

/** From the preview. It ends once the Recorder has gone. */
export async function sendDraft(page: Page, note?: string): Promise<void> {
  if (note) await noteField(page).fill(note);
  await sendButton(page).click();
  await expect(button(page, /^(Retake|Change)$/)).toBeHidden();
}

/** `open` is the tap that brings up the chooser; by default, the Recorder's own. */
export async function pickGalleryFile(
  page: Page,
  path: string,
  open: () => Promise<unknown> = () =>
    button(page, 'Choose from gallery').click()
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await open();
  await (await chooser).setFiles(path);
}

export function recorderPath(params: Record<string, string>): string {
  return `/app/record?${new URLSearchParams(params)}`;
}
