import type { Page } from '@playwright/test';
import { sendText, type Account } from '../testing/scenarios';
import { holdRequests } from './support/business';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import {
  bubble,
  messageBox,
  scrollList,
  startConversation,
  textsInOrder,
} from './support/threads';

async function sendNumbered(
  sender: Account,
  threadId: string,
  first: number,
  last: number
) {
  for (let number = first; number <= last; number += 1) {
    await sendText(sender, threadId, `Text ${number}`);
  }
}

async function mountedNumbers(page: Page) {
  const texts = await textsInOrder(page.getByTestId('message'));
  return texts
    .flatMap(text => text.match(/^Text (\d+)/)?.[1] ?? [])
    .map(Number);
}

test('paging back holds its place, and only what is seen is read', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  await sendNumbered(caller, thread.id, 1, 80);
  const isUnread = async () =>
    (await holder.ok('GET', `/threads/${thread.id}`)).unread;
  const page = await openAs(holder, path);
  const list = page.getByTestId('messages');
  await expect(bubble(page, 'Text 80')).toBeInViewport();
  await expect.poll(isUnread).toBe(false);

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
  expect(await page.getByTestId('message').count()).toBeLessThan(45);

  const fetched: string[] = [];
  page.on('request', request => {
    if (request.url().includes('/messages')) fetched.push(request.url());
  });
  await sendText(caller, thread.id, 'Text 81');
  await expect(button(page, 'New message')).toBeVisible();
  await expect(page.getByText('Today')).toBeInViewport();
  expect(await isUnread()).toBe(true);
  await button(page, 'New message').click();
  await expect(bubble(page, 'Text 81')).toBeInViewport();
  await expect.poll(isUnread).toBe(false);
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

  // With no network to page back on, all of it must be here already.
  await page.context().setOffline(true);
  // Each stretch is awaited in place: a scroll unmounts the rows that it leaves.
  for (let first = 41; first >= 1; first -= 4) {
    const stretch = [0, 1, 2, 3, 4].map(offset => first + offset);
    await bubble(page, `Text ${first}`).scrollIntoViewIfNeeded();
    await expect
      .poll(async () =>
        (await mountedNumbers(page)).filter(number => stretch.includes(number))
      )
      .toEqual(stretch);
  }
});
