import { LIMITS } from '@voicemail/contract';
import { sendText, startThread } from '../testing/scenarios';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import {
  bubble,
  conversationRow as row,
  conversationRows as rows,
  expectSaved,
  fillInbox,
  isUnread,
  messageBox,
  radio,
  savedCache,
  startConversation,
} from './support/threads';

test('a customer is told what happens next, and sees Delivered, then Seen', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(
    product.url,
    { text: 'It drips' }
  );
  const page = await openAs(caller, path);
  const note = shown(page, 'Ridgeline Roofing has your video');
  await expect(note).toBeInViewport();
  await expect(
    shown(page, /answer will appear here.*customer@example\.test/)
  ).toBeVisible();
  await expect(bubble(page, 'It drips')).toContainText('Delivered');
  await expectAccessible(page);

  await caller.ok('PUT', '/me', { emailNotices: false });
  await expect(shown(page, 'come back to Conversations')).toBeVisible();

  await openAs(holder, path);
  await expect(bubble(page, 'It drips')).toContainText('Seen');
  await sendText(holder, thread.id, 'We can come Tuesday');
  await expect(bubble(page, 'We can come Tuesday')).toBeVisible();
  await expect(note).toHaveCount(0);
});

test('Mark as unread holds while another device shows the thread', async ({
  product,
  openAs,
}) => {
  const { holder, thread, path } = await startConversation(product.url, {
    text: 'It drips',
  });
  const change = (body: object) =>
    holder.ok('PATCH', `/threads/${thread.id}`, body);
  await change({ read: true });
  const page = await openAs(holder);
  const marked = page.waitForResponse(
    reply => reply.request().method() === 'PATCH'
  );
  await rows(page).click();
  await expect(page).toHaveURL(path);
  await marked;

  await change({ read: false });
  // Two more round trips, by whose end a read mark would have arrived.
  await change({ status: 'closed' });
  await button(page, 'Reopen').click();
  await expect(button(page, 'Reopen')).toHaveCount(0);
  expect(await isUnread(holder, thread.id)).toBe(true);
});

test('addresses and numbers in a message are links, and its text can be copied', async ({
  product,
  openAs,
}) => {
  const text =
    'See example.com/roof, mail me@example.com or call 512-555-0147. javascript:alert(1)';
  const { holder, path } = await startConversation(product.url, { text });
  const page = await openAs(holder, path);
  const links = bubble(page, text).getByRole('link');
  await expect(links).toHaveCount(3);
  expect(
    await links.evaluateAll(all => all.map(link => link.getAttribute('href')))
  ).toEqual([
    'https://example.com/roof',
    'mailto:me@example.com',
    'tel:+15125550147',
  ]);
  await expect(links.first()).toHaveAttribute('rel', 'noopener noreferrer');
  await expectAccessible(page);

  await page
    .getByText(text)
    .click({ clickCount: 3, position: { x: 20, y: 18 } });
  expect(await page.evaluate(() => String(getSelection()).trim())).toBe(text);
});

test('a customer at the limit is told before typing in a closed thread', async ({
  product,
  openAs,
}) => {
  const business = await startConversation(product.url);
  const { holder, caller, thread, path } = business;
  const close = (id: string) =>
    holder.ok('PATCH', `/threads/${id}`, { status: 'closed' });
  await close(thread.id);
  const open = [];
  while (open.length < LIMITS.openThreadsPerCompany)
    open.push(await startThread(caller, business));
  const page = await openAs(caller, path);
  await expect(
    shown(page, "can't be reopened while you have 5 others open")
  ).toBeVisible();
  await expect(shown(page, 'A new message reopens it')).toHaveCount(0);
  await expect(messageBox(page)).toHaveCount(0);

  await close(open[0]!.id);
  await expect(shown(page, 'A new message reopens it')).toBeVisible();
  await expect(messageBox(page)).toBeVisible();
});

test('a customer’s new name and number, and then their deletion, reach an open thread', async ({
  product,
  openAs,
}) => {
  const { holder, caller } = await startConversation(product.url, {
    text: 'It drips',
  });
  const page = await openAs(holder);
  await rows(page).click();
  await expect.poll(() => savedCache(page)).toContain('It drips');
  await caller.ok('PUT', '/me', {
    displayName: 'New Name',
    phone: '(212) 555-0188',
  });
  await expect(page.getByRole('heading', { name: 'New Name' })).toBeVisible();
  await expect(button(page, 'Call (212) 555-0188')).toBeVisible();
  await expect(page.getByTestId('conversation-row')).toContainText('New Name');

  await caller.ok('DELETE', '/me');
  await expect(
    shown(page, 'The other person deleted their account')
  ).toBeVisible();
  await expect
    .poll(() => savedCache(page))
    .not.toMatch(/New Name|2125550188|It drips/);
});

test('customers deleted while the device was off leave its cache at the next sync', async ({
  product,
  openAs,
}) => {
  const business = await startConversation(product.url, {
    text: 'Words that stay',
  });
  const leaving = await fillInbox(business, 2);
  for (const { caller, thread } of leaving) {
    await caller.ok('PUT', '/me', { phone: '(212) 555-0188' });
    await sendText(caller, thread.id, 'Private words');
  }
  await sendText(business.holder, leaving[0]!.thread.id, 'Our own reply');
  const page = await openAs(business.holder);
  await radio(page, 'Open').click();
  for (const name of ['Test Customer', 'Customer 1', 'Customer 2']) {
    await row(page, name).click();
    await expect(page.getByTestId('message').first()).toBeVisible();
    await button(page, 'Back').click();
  }
  await expectSaved(page, `["messages","${leaving[1]!.thread.id}"]`);

  await page.goto('about:blank');
  for (const { caller } of leaving) await caller.ok('DELETE', '/me');
  await page.goto('/app/settings');
  await expect
    .poll(() => savedCache(page))
    .not.toMatch(/Customer [12]|2125550188|Private words/);
  expect(await savedCache(page)).toContain('Words that stay');
  expect(await savedCache(page)).toContain('Our own reply');
});

test('either side blocks, unblocks and reports from the menu', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  const [business, customer] = [
    await openAs(holder, path),
    await openAs(caller, path),
  ];

  for (const [page, other] of [
    [business, customer],
    [customer, business],
  ] as const) {
    await expect(messageBox(other)).toBeVisible();
    await button(page, 'Conversation options').click();
    await button(page, 'Block').click();
    await page
      .getByRole('dialog', { name: /^Block .*\?$/ })
      .getByRole('button', { name: 'Block' })
      .click();
    await expect(shown(page, /^You blocked/)).toBeVisible();
    await expect(shown(other, 'not accepting messages')).toBeVisible();
    await expect(shown(other, /blocked|plan has ended/i)).toHaveCount(0);
    await expect(messageBox(other)).toHaveCount(0);
    await button(page, 'Unblock').click();
    await expect(messageBox(page)).toBeVisible();

    await button(page, 'Conversation options').click();
    await button(page, 'Report').click();
    await button(page, 'Send report').click();
    await expect(shown(page, 'Say what happened.')).toBeVisible();
    await field(page, 'What is wrong?').fill('Abusive messages');
    const sent = page.waitForRequest(`**/threads/${thread.id}/report`);
    await button(page, 'Send report').click();
    expect((await sent).postDataJSON()).toEqual({ reason: 'Abusive messages' });
    await button(page, 'Done').click();
  }
});
