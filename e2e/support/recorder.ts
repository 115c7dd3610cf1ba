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

/** How many pieces of the take being filmed are in the browser's storage. */
function piecesStored(page: Page): Promise<number> {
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
  // Its first piece is only a header.
  await expect
    .poll(() => piecesStored(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(2);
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
