import { expect, type Locator, type Page } from '@playwright/test';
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

/** In an open Recorder, starts filming and waits until that much is filmed. */
export async function startFilming(page: Page, seconds = 2): Promise<void> {
  await button(page, 'Start recording').click();
  await expect
    .poll(() => secondsFilmed(page), {
      timeout: (seconds + 30) * 1000,
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(seconds);
}

/** Films in real time, and ends on the preview. */
export async function recordTake(page: Page, seconds = 2): Promise<void> {
  await startFilming(page, seconds);
  await button(page, 'Stop recording').click();
  await expect(sendButton(page)).toBeVisible();
}

/** From the preview. It ends once the Recorder has gone. */
export async function sendTake(page: Page, note?: string): Promise<void> {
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
