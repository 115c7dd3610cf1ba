import type { Page } from '@playwright/test';
import type { FlakyProxy } from '../testing/flakyProxy';
import {
  addGreeting,
  openBusiness,
  signIn,
  startThread,
} from '../testing/scenarios';
import { expectAccessible } from './support/checks';
import { expect } from './support/fixtures';
import { button } from './support/locators';
import { recordDraft, sendDraft } from './support/recorder';
import {
  allMessages,
  filmReply,
  pageOf,
  stallUploads,
  storedEntries,
  test,
} from './support/slowLink';
import { bubble } from './support/threads';

const STALL_BYTES = 5_000;
const NOTE = 'Dripping by the vent';

const status = (page: Page) =>
  page.getByTestId('send-status').filter({ visible: true });

async function sendAndStall(page: Page, network: FlakyProxy, note?: string) {
  stallUploads(network, STALL_BYTES);
  await sendDraft(page, note);
  await expect.poll(() => network.uploadedBytes).toBe(STALL_BYTES);
}

test('an upload survives a reload and a closed tab, and two tabs send it once', async ({
  product,
  network,
  openBehindProxy,
}) => {
  const business = await openBusiness(product.url, { plan: 'single' });
  const caller = await signIn(product.url);
  const first = await openBehindProxy(caller, pageOf(business));
  await first.evaluate(() => {
    const note = (name: string) => async () =>
      sessionStorage.setItem(name, 'yes');
    Object.assign(navigator.storage, { persist: note('persist') });
    Object.assign(navigator.wakeLock, { request: note('wakeLock') });
  });
  await filmReply(first);
  await first.evaluate(() => sessionStorage.removeItem('wakeLock'));
  await sendAndStall(first, network, NOTE);
  await expect(status(first)).toContainText(/Sending \d+%/);
  expect(await first.evaluate(() => ({ ...sessionStorage }))).toMatchObject({
    persist: 'yes',
    wakeLock: 'yes',
  });

  await first.reload();
  await expect.poll(() => network.uploadedBytes).toBe(2 * STALL_BYTES);
  await expect(status(first)).toContainText(/Sending \d+%/);

  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(status(second)).toContainText(/Sending \d+%/);
  await expect
    .poll(() =>
      second.evaluate(async () => (await navigator.locks.query()).pending)
    )
    .toHaveLength(1);
  expect(network.uploadedBytes).toBe(2 * STALL_BYTES);

  const third = await first.context().newPage();
  await third.goto(first.url());
  await expect(status(third)).toBeVisible();
  network.link.fault = undefined;
  await first.close();
  for (const tab of [second, third]) {
    await expect(status(tab)).toHaveCount(0);
    await expect(bubble(tab, NOTE)).toHaveCount(1);
  }
  expect(await allMessages(business.holder)).toMatchObject([{ text: NOTE }]);
  const uploads = network.calls.filter(({ method }) => method === 'PUT');
  expect(uploads).toHaveLength(3);
  expect(network.uploadedBytes).toBe(uploads[0]!.bytes);
  expect(await storedEntries(second)).toBe(0);
});

test('Cancel asks first, and stops the upload in the other tab', async ({
  product,
  network,
  openBehindProxy,
}) => {
  const business = await openBusiness(product.url, { plan: 'single' });
  const caller = await signIn(product.url);
  const first = await openBehindProxy(caller, pageOf(business));
  await filmReply(first);
  await sendAndStall(first, network, NOTE);
  await expect(status(first)).toContainText(/Sending \d+%/);
  await expectAccessible(first);

  const second = await first.context().newPage();
  await second.goto(first.url());
  await button(second, 'Cancel').click();
  await expect(second.getByRole('dialog')).toContainText(
    'unless all of it has already reached the server'
  );
  await button(second, 'Keep it').click();
  await button(second, 'Cancel').click();
  await button(second, 'Discard video').click();
  await expect(status(first)).toHaveCount(0);
  await expect.poll(() => storedEntries(first)).toBe(0);
  const upload = network.calls.find(({ method }) => method === 'PUT')!;
  const video = await caller.call('GET', upload.path.split('/content')[0]!);
  expect(video.status).toBe(404);
  expect(await allMessages(business.holder)).toEqual([]);
});

test('a refused new thread says why, and joins an open one', async ({
  product,
  network,
  openBehindProxy,
}) => {
  const business = await openBusiness(product.url, { plan: 'single' });
  const caller = await signIn(product.url);
  const page = await openBehindProxy(caller, pageOf(business));
  await filmReply(page);
  await sendAndStall(page, network, NOTE);
  await Promise.all([1, 2, 3, 4, 5].map(() => startThread(caller, business)));
  network.link.fault = undefined;
  network.cutAll();

  await expect(status(page)).toContainText('5 open conversations');
  await expectAccessible(page);
  await button(page, 'Add to a conversation').click();
  const choices = page
    .getByRole('dialog')
    .getByRole('button', { name: /Last message/ });
  await expect(choices).toHaveCount(5);
  await expectAccessible(page);
  await choices.first().click();
  await expect(page.getByTestId('message')).toHaveCount(2);
  await expect(status(page)).toHaveCount(0);
  await expect(bubble(page, NOTE)).toHaveCount(1);
  expect(await allMessages(business.holder)).toHaveLength(6);
});

test('a refused greeting is listed as unsent, and goes once it is renamed', async ({
  product,
  network,
  openBehindProxy,
}) => {
  const { holder } = await openBusiness(product.url);
  const page = await openBehindProxy(holder, '/app/greetings');
  await button(page, 'Add greeting').click();
  await page.getByRole('textbox', { name: 'Category name' }).fill('Leak');
  await button(page, 'Record').click();
  await recordDraft(page);
  await sendAndStall(page, network);
  await addGreeting(holder, { categoryName: 'leak' });
  network.link.fault = undefined;
  network.cutAll();

  await button(page, 'Review').click();
  const unsent = page.getByRole('dialog', { name: 'Not sent yet' });
  await expect(unsent).toContainText('Greeting: Leak');
  await expectAccessible(page);
  await unsent.getByRole('button', { name: 'Rename' }).click();
  const name = page.getByRole('textbox', { name: 'Category name' });
  await name.fill(' ');
  await button(page, 'Save and send').click();
  await expect(page.getByText('Enter a category name.')).toBeVisible();
  await expectAccessible(page);
  await name.fill('Attic leak');
  await button(page, 'Save and send').click();
  await expect(unsent).toContainText('Nothing is waiting to be sent.');
  await button(page, 'Close').click();
  await expect(page.getByTestId('greeting')).toHaveCount(3);
  await expect(
    page.getByTestId('greeting').filter({ hasText: 'Attic leak' })
  ).toHaveCount(1);
});
