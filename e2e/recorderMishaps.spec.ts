import { stat } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openBusiness, startThread } from '../testing/scenarios';
import { tab, tap, waitForAppShell } from './support/account';
import { expect } from './support/fixtures';
import { button } from './support/locators';
import {
  expectDraftPlays,
  recordDraft,
  sendButton,
  sendDraft,
  startFilming,
} from './support/recorder';
import { test } from './support/recorderFixture';
import { allMessages } from './support/slowLink';

async function expectSaves(page: Page) {
  const saving = page.waitForEvent('download');
  await tap(page, 'Save video');
  const download = await saving;
  expect(download.suggestedFilename()).toMatch(
    /^Ridgeline Roofing \d{4}-\d\d-\d\d \d\d\.\d\d\.mp4$/
  );
  expect((await stat(await download.path())).size).toBeGreaterThan(10_000);
}

test('a category deleted while the caller films, or just before, still names the thread', async ({
  openRecorder,
}) => {
  const { page, holder, greetings } = await openRecorder();
  const recorderUrl = page.url();
  await startFilming(page);
  await holder.ok('DELETE', `/greetings/${greetings[0]!.id}`);
  await tap(page, 'Stop recording');
  await sendDraft(page);
  await expect.poll(() => allMessages(holder)).toHaveLength(1);

  await page.goto(recorderUrl);
  await expect(page.getByText('Roof repair')).toBeHidden();
  await recordDraft(page);
  await sendDraft(page);
  await expect
    .poll(() => holder.ok('GET', '/threads'))
    .toMatchObject({ items: Array(2).fill({ categoryName: 'Roof repair' }) });
});

test('after a reload in mid-recording, that company’s page offers the draft, also at five open threads', async ({
  openRecorder,
  product,
}) => {
  const { page, caller, ...business } = await openRecorder();
  const other = await openBusiness(product.url, {
    company: { name: 'Clearwater Plumbing' },
  });
  const link = `/c/${business.company.slug}`;
  const offer = page
    .getByRole('main')
    .getByRole('button', { name: 'Review video' });
  await startFilming(page);
  await page.goto(`/c/${other.company.slug}`);
  await expect(button(page, 'Record Video Reply')).toBeVisible();
  await expect(offer).toBeHidden();
  await page.goto(link);
  await expect(offer).toBeVisible();

  await Promise.all([1, 2, 3, 4, 5].map(() => startThread(caller, business)));
  await page.reload();
  await expect(page.getByText('You have 5 open conversations')).toBeVisible();
  await offer.click();
  await expectDraftPlays(page);

  // It is still this company's once it is a reply.
  await page
    .getByRole('group', { name: 'Add to an open conversation' })
    .getByTestId('conversation-row')
    .first()
    .click();
  await tap(page, 'Back');
  await tap(page, 'Keep for later');
  await offer.click();
  await sendDraft(page);
  await expect.poll(() => allMessages(caller)).toHaveLength(6);
});

test('a draft can be saved to the device, also once its business is deleted', async ({
  openRecorder,
}) => {
  const { page, holder } = await openRecorder();
  await recordDraft(page);
  await expectSaves(page);
  await holder.ok('DELETE', '/me');
  await page.reload();
  await expect(page.getByText('Company not found')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await expectSaves(page);
});

test('a send made offline says so in the list, and can be saved when its business is deleted meanwhile', async ({
  openRecorder,
}) => {
  const { page, holder } = await openRecorder();
  await recordDraft(page);
  await waitForAppShell(page);
  await page.context().setOffline(true);
  await sendDraft(page);
  await tap(page, 'Back');
  await tab(page, 'Conversations').click();
  const row = page.getByTestId('conversation-row');
  await expect(row).toContainText('Will send when online');

  await holder.ok('DELETE', '/me');
  await page.context().setOffline(false);
  await expect(row).toContainText('Not sent');
  await row.click();
  await expectSaves(page);
});
