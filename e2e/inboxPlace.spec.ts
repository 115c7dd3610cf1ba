import type { Locator, Page } from '@playwright/test';
import { threadPath } from '@voicemail/contract';
import { generateClip } from '../testing/clips';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../testing/scenarios';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, field, tab } from './support/locators';
import {
  bubble,
  conversationRow as row,
  conversationRows as rows,
  fillInbox,
  messageBox,
  radio,
  startConversation,
  textsInOrder,
  topOf,
} from './support/threads';

const DESK = { viewport: { width: 1440, height: 900 } };
const SHORT_PHONE = { viewport: { width: 390, height: 500 } };

/** Gives where the row came to rest. */
async function wheelTo(page: Page, target: Locator) {
  await page.mouse.move(200, 300);
  await expect(async () => {
    if (await target.count())
      await target.scrollIntoViewIfNeeded({ timeout: 500 });
    else await page.mouse.wheel(0, 300);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await target.hover();
  return topOf(target);
}

test('the Inbox keeps its place after Back, and while messages arrive', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url);
  const customers = await fillInbox(business, 36);
  const write = (number: number, text: string) => {
    const { caller, thread } = customers[number - 1]!;
    return sendText(caller, thread.id, text);
  };
  const page = await openAs(business.holder);
  await expect(row(page, 'Customer 36')).toBeVisible();
  const aimedAt = row(page, 'Customer 4');
  const top = await wheelTo(page, aimedAt);

  await aimedAt.click();
  await expect(messageBox(page)).toBeVisible();
  await page.goBack();
  await expect(aimedAt).toBeInViewport();
  expect(await topOf(aimedAt)).toBe(top);

  await startThread(await signIn(product.url), business, { text: 'Brand new' });
  await write(1, 'From below');
  await write(4, 'From this very row');
  await expect(aimedAt).toContainText('From this very row');
  expect(await topOf(aimedAt)).toBe(top);

  await button(page, 'New messages').click();
  await expect
    .poll(async () => (await textsInOrder(rows(page))).slice(0, 3).join())
    .toMatch(/From this very row.*From below.*Brand new/s);
  await expect(aimedAt).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'New messages')).toBeHidden();
});

test('Find keeps its place after Back', async ({ product, openAs }) => {
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      openBusiness(product.url, { company: { name: `Roofer ${index + 10}` } })
    )
  );
  const page = await openAs(await signIn(product.url), '/', SHORT_PHONE);
  await expect(button(page, /^Roofer 10/)).toBeVisible();
  const aimedAt = button(page, /^Roofer 27/);
  const top = await wheelTo(page, aimedAt);
  await aimedAt.click();
  await expect(
    page.getByRole('heading', { name: 'Roofer 27' }).first()
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(aimedAt).toBeInViewport();
  expect(await topOf(aimedAt)).toBe(top);
});

test('at a desk, a thread opens beside the list, under its own URL', async ({
  product,
  openAs,
}) => {
  const clipPath = await generateClip({ width: 320, height: 180 });
  const business = await startConversation(product.url, { clipPath });
  const [other] = await fillInbox(business, 1);
  const page = await openAs(business.holder, '/', DESK);
  await radio(page, 'Open').click();
  await expect(page.getByText('No conversation is open')).toBeVisible();

  await row(page, 'Test Customer').click();
  await expect(page).toHaveURL(business.path);
  await expect(row(page, 'Test Customer')).toHaveAttribute(
    'aria-current',
    'true'
  );
  await button(page, 'Play video from Test Customer').click();
  await expectVideoPlaying(page);
  const video = (await page.locator('video').boundingBox())!;
  const list = (await page.getByTestId('conversations').boundingBox())!;
  expect(video.width).toBeGreaterThanOrEqual(600);
  expect(video.x).toBeGreaterThan(list.x + list.width);
  await expectAccessible(page);

  await test.step('another row replaces it, and the list stays as it was', async () => {
    await messageBox(page).fill('For the first');
    await row(page, 'Customer 1').click();
    await expect(page).toHaveURL(threadPath(other!.thread.id));
    await expect(messageBox(page)).toHaveValue('');
    await expect(page.locator('video')).toHaveCount(0);
    await expect(radio(page, 'Open')).toBeChecked();
  });

  await test.step('a narrow window shows the same screen alone', async () => {
    await messageBox(page).fill('For the second');
    await page.setViewportSize({ width: 800, height: 900 });
    await expect(rows(page)).toHaveCount(0);
    await expect(messageBox(page)).toBeFocused();
    await page.setViewportSize(DESK.viewport);
    await expect(rows(page)).toHaveCount(2);
  });

  await test.step('a tab closes it', async () => {
    await tab(page, 'Settings').click();
    await expect(page).toHaveURL('/app/settings');
    await expect(messageBox(page)).toHaveCount(0);
  });

  await test.step('a customer’s link has their list beside it too', async () => {
    await sendText(business.holder, business.thread.id, 'Tuesday?');
    const linked = await openAs(business.caller, business.path, DESK);
    await expect(bubble(linked, 'Tuesday?')).toBeVisible();
    await field(linked, 'Search conversations').fill('ridge');
    await expect(row(linked, 'Ridgeline Roofing')).toBeInViewport();
    await expect(linked).toHaveURL(business.path);

    await tab(linked, 'Find').click();
    await button(linked, /^Ridgeline Roofing/).click();
    await expect(linked).toHaveURL(/\/c\//);
    await rows(linked).click();
    await expect(field(linked, 'Search conversations')).toHaveValue('ridge');
    await expect(linked).toHaveURL(business.path);
    await linked.goBack();
    await expect(linked).toHaveURL(/\/c\//);
  });
});
