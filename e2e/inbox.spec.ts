import type { Page } from '@playwright/test';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../testing/scenarios';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { bubble, textsInOrder } from './support/threads';

const rows = (page: Page) => page.getByTestId('conversation-row');
const row = (page: Page, category: string) =>
  rows(page).filter({ hasText: category });
const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

test('the Inbox follows new threads, reading, closing and its filters', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url, {
    categories: ['Roof repair', 'Gutters'],
  });
  const caller = await signIn(product.url, 'customer');
  const page = await openAs(business.holder);
  const dots = page.getByTestId('unread-dot');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  const roof = await startThread(caller, business, { text: 'It drips' });
  await startThread(caller, business, { greeting: business.greetings[1] });
  await expect(dots).toHaveCount(2);
  await expect(page.getByRole('tab', { name: /Inbox/ })).toContainText('2');
  await expect(row(page, 'Roof repair')).toHaveAccessibleName(
    /^Test Customer, Unread, Roof repair, Open, Video: It drips, \d+:\d\d [AP]M$/
  );
  await expect(row(page, 'Gutters').locator('img')).toHaveJSProperty(
    'naturalWidth',
    180
  );
  await expectAccessible(page);

  await test.step('a message brings its thread to the top', async () => {
    expect((await textsInOrder(rows(page)))[0]).toContain('Gutters');
    await sendText(caller, roof.id, 'It is worse today');
    await expect
      .poll(async () => (await textsInOrder(rows(page)))[0])
      .toContain('It is worse today');
  });

  await test.step('opening reads it, and it can be marked unread', async () => {
    await row(page, 'Roof repair').click();
    await expect(bubble(page, 'It is worse today')).toBeVisible();
    await expect(dots).toHaveCount(1);
    await button(page, 'Conversation options').click();
    await expectAccessible(page);
    await button(page, 'Mark as unread').click();
    await expect(row(page, 'Roof repair')).toHaveAccessibleName(/Unread/);
  });

  await test.step('a long press closes it, and the filters find it', async () => {
    await row(page, 'Roof repair').hover();
    await page.mouse.down();
    await expect(button(page, 'Close conversation')).toBeVisible();
    await page.mouse.up();
    await button(page, 'Close conversation').click();
    await expect(row(page, 'Roof repair')).toContainText('Closed');
    await radio(page, 'Open').click();
    await expect(rows(page)).toHaveText([/Gutters/]);
    await radio(page, 'Closed').click();
    await expect(rows(page)).toHaveText([/Roof repair/]);
    await button(page, 'Filter by category').click();
    await expectAccessible(page);
    await radio(page, 'Gutters').click();
    await expect(page.getByText('No closed conversations')).toBeVisible();
    await radio(page, 'All').click();
    await expect(rows(page)).toHaveText([/Gutters/]);
    await button(page, 'Gutters').click();
  });

  await test.step("the caller's next message reopens it", async () => {
    await sendText(caller, roof.id, 'Are you still coming?');
    await expect(row(page, 'Roof repair')).toContainText('Open');
  });
});

test('an empty list leads to the next step', async ({ product, openAs }) => {
  const account = await signIn(product.url);
  const page = await openAs(account);
  await page.getByRole('tab', { name: /Conversations/ }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Find a business').click();
  await expect(page.getByText('No businesses yet')).toBeVisible();

  await account.ok('PUT', '/me', { role: 'holder' });
  await page.getByRole('tab', { name: /Inbox/ }).click();
  await expect(button(page, /company/i)).toBeVisible();
});
