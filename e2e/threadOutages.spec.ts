import type { Page } from '@playwright/test';
import { sendText } from '../testing/scenarios';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import {
  bubble,
  conversationRow as row,
  conversationRows as rows,
  expectSaved,
  savedCache,
  fillInbox,
  isUnread,
  messageBox,
  radio,
  startConversation,
  typeAndSend,
} from './support/threads';

const CONVERSATION_CALLS = /\/(threads|me\/inbox)/;

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
}

test('a message that comes while requests fail appears once they work', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  const page = await openAs(holder);
  await rows(page).click();
  await expect(page).toHaveURL(path);
  await expect.poll(() => isUnread(holder, thread.id)).toBe(false);

  await page.route(CONVERSATION_CALLS, route => route.abort());
  await sendText(caller, thread.id, 'It is worse');
  await expect(shown(page, 'No answer from the server')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No answer from the server')).toBeVisible();
  await rows(page).click();
  await expect(button(page, 'Play video from Test Customer')).toBeVisible();

  await page.unrouteAll();
  await expect(bubble(page, 'It is worse')).toBeInViewport();
  await button(page, 'Back').click();
  await expect(rows(page)).toContainText('It is worse');
  await expect(shown(page, 'No answer from the server')).toHaveCount(0);
});

test('offline, a thread says what it lacks, and filters use what is saved', async ({
  product,
  openAs,
}) => {
  const business = await startConversation(product.url, { text: 'It drips' });
  const { holder, caller, thread, path } = business;
  const [other] = await fillInbox(business, 1);
  await holder.ok('PATCH', `/threads/${other!.thread.id}`, {
    status: 'closed',
  });
  const page = await openAs(holder, path);
  await expect(bubble(page, 'It drips')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveCount(2);
  await sendText(caller, thread.id, 'It is worse');
  await expectSaved(page, 'It is worse');
  await goOffline(page);
  await page.reload();

  const marked = shown(page, 'Showing only what is saved on this device');
  await radio(page, 'Closed').click();
  await expect(rows(page)).toHaveText([/Customer 1/]);
  await expect(marked).toBeVisible();
  await radio(page, 'All').click();
  await expect(marked).toHaveCount(0);
  await field(page, 'Search conversations').fill('worse');
  await expect(rows(page)).toHaveText([/Test Customer/]);
  await expect(marked).toBeVisible();

  await rows(page).click();
  await expect(bubble(page, 'It drips')).toBeVisible();
  await expect(shown(page, "Newer messages aren't loaded")).toBeInViewport();
  await typeAndSend(page, 'On our way');
  await button(page, 'Back').click();
  await expect(rows(page)).toContainText('Will send when online');

  await rows(page).click();
  await page.context().setOffline(false);
  await expect(bubble(page, 'It is worse')).toBeVisible();
  await expect(shown(page, "Newer messages aren't loaded")).toHaveCount(0);
});

test('what is read offline is read after a restart and a reconnect', async ({
  product,
  openAs,
}) => {
  const { holder, thread, path } = await startConversation(product.url, {
    text: 'It drips',
  });
  const page = await openAs(holder, path);
  await expect.poll(() => isUnread(holder, thread.id)).toBe(false);
  await button(page, 'Conversation options').click();
  await button(page, 'Mark as unread').click();
  await expect.poll(() => isUnread(holder, thread.id)).toBe(true);
  await expect(page).not.toHaveURL(path);
  await expect(rows(page)).toHaveAccessibleName(/Unread/);
  // Once this is saved, the first reading's mark is gone and a reload can work offline.
  await expectSaved(page, '"unread":true');
  await expect.poll(() => savedCache(page)).not.toContain(`{"${thread.id}":1}`);

  await goOffline(page);
  await rows(page).click();
  await expect(bubble(page, 'It drips')).toBeVisible();
  await expectSaved(page, `{"${thread.id}":1}`);
  await button(page, 'Back').click();
  await expect(rows(page)).not.toHaveAccessibleName(/Unread/);
  await page.reload();
  await expect(row(page, 'Test Customer')).toBeVisible();
  expect(await isUnread(holder, thread.id)).toBe(true);

  await page.context().setOffline(false);
  await expect.poll(() => isUnread(holder, thread.id)).toBe(false);
  await expect(page.getByTestId('unread-dot')).toHaveCount(0);
});

test('the list and the thread agree on a send whose every reply is lost', async ({
  product,
  openAs,
}) => {
  const { holder, path } = await startConversation(product.url);
  const page = await openAs(holder, path);
  await expect(messageBox(page)).toBeVisible();
  await page.route(/\/messages$/, async route => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await typeAndSend(page, 'On our way');
  await expect(bubble(page, 'On our way')).toContainText('Delivered');
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveAccessibleName(
    /Roof repair, Open, You: On our way/
  );
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
