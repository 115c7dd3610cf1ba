import { categoryPath } from '@voicemail/contract';
import { openBusiness, sendText, signIn } from '../testing/scenarios';
import { holdRequests } from './support/business';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { recordDraft, sendDraft } from './support/recorder';
import {
  bubble,
  messageBox,
  startConversation,
  typeAndSend,
} from './support/threads';

test('a text keeps its draft and its limit, and shows once on every device', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  const page = await openAs(holder, path);
  const otherDevice = await openAs(holder, path);

  await messageBox(page).fill('x'.repeat(501));
  await expect(page.getByText('501/500')).toBeVisible();
  await expect(page.getByText('Use at most 500 characters.')).toBeVisible();
  await expect(button(page, 'Send message')).toBeDisabled();
  await expectAccessible(page);

  const text = '<b>Tuesday</b> at 9?';
  await messageBox(page).fill(`  ${text}\n`);
  await page.reload();
  await expect(messageBox(page)).toHaveValue(`  ${text}\n`);
  await expect(messageBox(otherDevice)).toHaveValue('');

  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await button(page, 'Send message').dblclick();
  await expect(bubble(page, text)).toContainText('Will send when online');
  await expect(messageBox(page)).toHaveValue('');
  const counts = await page.evaluateHandle(words => {
    const seen = new Set<number>();
    const list = document.querySelector('[data-testid=messages]')!;
    new MutationObserver(() =>
      seen.add(list.textContent!.split(words).length - 1)
    ).observe(list, { subtree: true, childList: true, characterData: true });
    return seen;
  }, text);
  await page.context().setOffline(false);
  await expect(bubble(page, text)).toContainText('Delivered');
  await expect(bubble(otherDevice, text)).toBeVisible();
  expect(await counts.evaluate(seen => [...seen])).toEqual([1]);
  const { items } = await caller.ok('GET', `/threads/${thread.id}/messages`);
  expect(items.map((message: any) => message.text)).toEqual([null, text]);

  await test.step('closing and reopening reach the other device', async () => {
    const closed = otherDevice.getByText('This conversation is closed.');
    await button(page, 'Conversation options').click();
    await button(page, 'Close conversation').click();
    await expect(closed).toBeVisible();
    await button(page, 'Reopen').click();
    await expect(closed).toBeHidden();
  });
});

test("a caller reaches the company's page, and nobody else the thread", async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(product.url);
  const page = await openAs(caller, path);
  await expect(button(page, 'Play your video')).toBeVisible();
  await expect(button(page, 'Text customer')).toHaveCount(0);
  await expect(button(page, 'Reply from the gallery')).toHaveCount(0);

  // A thread under another screen is not being read.
  await button(page, 'Business page').click();
  const row = page.getByTestId('conversation-row').filter({ visible: true });
  await sendText(holder, thread.id, 'We can come Tuesday');
  await expect(row).toHaveAccessibleName(/Unread.*We can come Tuesday/);
  const isUnread = async () =>
    (await caller.ok('GET', `/threads/${thread.id}`)).unread;
  expect(await isUnread()).toBe(true);
  await button(page, 'Back').click();
  await expect(bubble(page, 'We can come Tuesday')).toBeInViewport();
  await expect.poll(isUnread).toBe(false);

  const neighbor = await openAs(await signIn(product.url, 'neighbor'), path);
  await expect(neighbor.getByText('Conversation not found')).toBeVisible();
  await expect(neighbor.getByTestId('message')).toHaveCount(0);
  await neighbor.goto('/t/not-a-thread');
  await expect(neighbor.getByText('Conversation not found')).toBeVisible();
});

test('a lapsed mailbox and a deleted account can be read but not answered', async ({
  product,
  openAs,
}) => {
  const { holder, caller, thread, path } = await startConversation(
    product.url,
    { text: 'It drips' }
  );
  await sendText(holder, thread.id, 'We can come Tuesday');
  const { currentPeriodEnd } = await holder.ok(
    'PATCH',
    '/me/company/subscription',
    { renewalFails: true }
  );
  const page = await openAs(caller, path);
  await expect(messageBox(page)).toBeVisible();
  product.clock.set(new Date(currentPeriodEnd));
  product.clock.advanceDays(1);
  const inbox = await openAs(holder);
  await expect(button(inbox, 'Renew your plan')).toBeVisible();

  // The caller's screen has not heard yet, so the server refuses the text.
  product.clock.advanceDays(7);
  await typeAndSend(page, 'Hello?');
  await expect(bubble(page, 'Hello?')).toContainText('not accepting messages');
  await expect(messageBox(page)).toHaveCount(0);
  await button(page, 'Play your video').click();
  await expectVideoPlaying(page);

  await inbox.goto(path);
  await expect(inbox.getByText('Your plan has ended').last()).toBeVisible();
  await expect(bubble(inbox, 'It drips')).toBeVisible();
  await expect(messageBox(inbox)).toHaveCount(0);

  await caller.ok('DELETE', '/me');
  await expect(
    inbox.getByRole('heading', { name: 'Deleted account' })
  ).toBeVisible();
  await expect(bubble(inbox, 'It drips')).toHaveCount(0);
  await expect(bubble(inbox, 'We can come Tuesday')).toBeVisible();
  await expect(button(inbox, 'Text customer')).toHaveCount(0);
  await expect(messageBox(inbox)).toHaveCount(0);
});

test('a thread that is only in the outbox has a row, and takes a text', async ({
  product,
  openAs,
}) => {
  const { company, greetings } = await openBusiness(product.url);
  const page = await openAs(
    await signIn(product.url),
    categoryPath(company.slug, greetings[0]!.id)
  );
  const release = await holdRequests(page, /\/videos$/);
  await button(page, 'Record Video Reply').click();
  await recordDraft(page);
  await sendDraft(page, 'It drips');
  await messageBox(page).fill('Call after 5');
  await messageBox(page).press('Shift+Enter');
  await expect(messageBox(page)).toHaveValue('Call after 5\n');
  await messageBox(page).press('Enter');
  await expect(messageBox(page)).toHaveValue('');
  await expect(bubble(page, 'Call after 5')).toContainText(
    'after your first video'
  );

  await button(page, 'Back').click();
  const row = page.getByTestId('conversation-row').filter({ visible: true });
  await expect(row).toHaveAccessibleName(
    /Roof repair, Sending, You: Call after 5/
  );
  await row.click();
  await button(page, 'Play your video').click();
  expect((await expectVideoPlaying(page)).src).toMatch(/^blob:/);

  const first = await bubble(page, 'It drips').elementHandle();
  release();
  await expect(shown(page, /· Delivered$/)).toBeVisible();
  await expect(page.getByTestId('send-status')).toHaveCount(0);
  await expect(page.getByTestId('message')).toHaveCount(2);
  expect(await first!.evaluate(({ isConnected }) => isConnected)).toBe(true);
});
