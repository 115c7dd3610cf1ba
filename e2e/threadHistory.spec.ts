import type { Locator, Page } from '@playwright/test';
import { sendText } from '../testing/scenarios';
import { holdRequests } from './support/business';
import { expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import {
  bubble,
  conversationRows,
  isUnread,
  messageBox,
  scrollList,
  sendNumbered,
  startConversation,
  topOf,
} from './support/threads';

/** In the page's own order, which is the one that a screen reader follows. */
async function mountedNumbers(page: Page) {
  const texts = await page.getByTestId('message').allInnerTexts();
  return texts
    .flatMap(text => text.match(/^Text (\d+)/)?.[1] ?? [])
    .map(Number);
}

const upTo = (last: number) =>
  Array.from({ length: last }, (_, index) => index + 1);

test('paging back holds its place, and only what is seen is read', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  await sendNumbered(caller, thread.id, 1, 80);
  const isStillUnread = () => isUnread(holder, thread.id);
  const page = await openAs(holder, path);
  const list = page.getByTestId('messages');
  await expect(bubble(page, 'Text 80')).toBeInViewport();
  await expect.poll(isStillUnread).toBe(false);

  // A keyboard and a growing composer both take room from the list.
  await page.setViewportSize({ width: 390, height: 450 });
  await messageBox(page).fill('A\ndraft\nof\nfive\nlines');
  await expect(bubble(page, 'Text 80')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });

  const release = await holdRequests(page, /beforeSeq/);
  await expect(async () => {
    await scrollList(list, 0);
    await expect(bubble(page, 'Text 51')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const top = async () => (await bubble(page, 'Text 52').boundingBox())!.y;
  const topBefore = await top();
  release();
  await expect(bubble(page, 'Text 50')).toBeAttached();
  await expect.poll(top).toBeCloseTo(topBefore, -0.5);

  await expect(async () => {
    await scrollList(list, 0);
    await expect(page.getByText('Today')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await mountedNumbers(page)).toEqual(upTo(80));

  const fetched: string[] = [];
  page.on('request', request => {
    if (request.url().includes('/messages')) fetched.push(request.url());
  });
  await sendText(caller, thread.id, 'Text 81');
  await expect(button(page, 'New message')).toBeVisible();
  await expect(page.getByText('Today')).toBeInViewport();
  expect(await isStillUnread()).toBe(true);
  await button(page, 'New message').click();
  await expect(bubble(page, 'Text 81')).toBeInViewport();
  await expect.poll(isStillUnread).toBe(false);
  expect(fetched.filter(url => url.includes('beforeSeq'))).toEqual([]);
});

test('a dropped connection is caught up with no gap', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  const page = await openAs(holder, path);
  await sendNumbered(caller, thread.id, 1, 2);
  await expect(bubble(page, 'Text 2')).toBeInViewport();

  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await sendNumbered(caller, thread.id, 3, 45);
  expect(await mountedNumbers(page)).toEqual([1, 2]);
  await page.context().setOffline(false);
  await expect(bubble(page, 'Text 45')).toBeInViewport();

  expect(await mountedNumbers(page)).toEqual(upTo(45));
});

test('a thread keeps its place under the business’s page', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  await sendNumbered(holder, thread.id, 1, 25);
  const page = await openAs(caller, path);
  await expect(bubble(page, 'Text 25')).toBeInViewport();
  await bubble(page, 'Text 3').scrollIntoViewIfNeeded();
  await expect(button(page, 'Go to the newest message')).toBeVisible();
  const top = await topOf(bubble(page, 'Text 3'));

  await button(page, 'Business page').click();
  await expect(conversationRows(page)).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(messageBox(page)).toBeVisible();
  expect(await topOf(bubble(page, 'Text 3'))).toBe(top);
});

test('a playing video stays while messages come, which stay unread', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  const page = await openAs(holder, path, {
    viewport: { width: 390, height: 600 },
  });
  await button(page, 'Play video from Test Customer').click();
  await expectVideoPlaying(page);
  const top = await topOf(page.locator('video'));

  await sendText(caller, thread.id, 'A long one. '.repeat(40).trim());
  await sendText(caller, thread.id, 'And another');
  await expect(bubble(page, 'And another')).toBeAttached();
  await expect(button(page, 'New message')).toBeVisible();
  expect(await topOf(page.locator('video'))).toBe(top);
  await expectVideoPlaying(page);
  expect(await isUnread(holder, thread.id)).toBe(true);

  await button(page, 'New message').click();
  await expect(bubble(page, 'And another')).toBeInViewport();
  await expect.poll(() => isUnread(holder, thread.id)).toBe(false);
});

test('the message box stays above a keyboard that shrinks only the visual viewport', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  await sendText(caller, thread.id, 'The newest');
  const page = await openAs(holder, path);
  await messageBox(page).click();
  const setViewport = (height: number, offsetTop: number) =>
    page.evaluate(
      values => {
        for (const [name, value] of Object.entries(values)) {
          Object.defineProperty(visualViewport, name, {
            value,
            configurable: true,
          });
        }
        visualViewport!.dispatchEvent(new Event('resize'));
      },
      { height, offsetTop }
    );
  const bottomOf = async (element: Locator) => {
    const { y, height } = (await element.boundingBox())!;
    return y + height;
  };
  const usual = await bottomOf(messageBox(page));

  // Safari may also pan the page, to bring the box into view by itself.
  for (const panned of [0, 200]) {
    await setViewport(500, panned);
    await expect
      .poll(() => bottomOf(messageBox(page)))
      .toBe(usual - 344 + panned);
    expect(await topOf(button(page, 'Back'))).toBeGreaterThanOrEqual(panned);
    await expect(bubble(page, 'The newest')).toBeInViewport({ ratio: 1 });
  }
  await setViewport(844, 0);
  await expect.poll(() => bottomOf(messageBox(page))).toBe(usual);
});
