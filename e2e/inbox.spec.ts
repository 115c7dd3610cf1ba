import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../testing/scenarios';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, field, tab } from './support/locators';
import {
  bubble,
  conversationRow as row,
  conversationRows as rows,
  radio,
  startConversation,
  textsInOrder,
} from './support/threads';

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
    /^Test Customer, Unread, Roof repair, Open, Video: It drips, length 0:02, \d+:\d\d [AP]M$/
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

test('search and Needs reply find a customer, together and apart', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url, {
    categories: ['Roof repair', 'Gutters'],
  });
  const write = async (
    displayName: string,
    phone: string,
    greeting: number
  ) => {
    const caller = await signIn(product.url, undefined, { displayName, phone });
    const thread = await startThread(caller, business, {
      greeting: business.greetings[greeting],
    });
    return { caller, id: thread.id };
  };
  const first = await write('José First', '(415) 555-0111', 0);
  const second = await write('Second Customer', '(512) 555-0199', 1);
  await sendText(first.caller, first.id, 'The skylight leaks');
  await sendText(business.holder, first.id, 'We can come Tuesday');
  const page = await openAs(business.holder);
  const search = field(page, 'Search conversations');
  await expect(row(page, 'José First')).toContainText('0:02');

  for (const [typed, found] of [
    ['first JOSE', /José First/],
    ['(512) 555-01', /Second Customer/],
    ['skylight', /José First/],
    ['gutters', /Second Customer/],
  ] as const) {
    await search.fill(typed);
    await expect(rows(page)).toHaveText([found]);
    await expect(search).toBeFocused();
  }

  await search.fill('skylight');
  await radio(page, 'Needs reply (1)').click();
  await expect(page.getByText('No matches')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Clear search').click();
  await expect(rows(page)).toHaveText([/Second Customer/]);

  await sendText(first.caller, first.id, 'What time?');
  await expect(radio(page, 'Needs reply (2)')).toBeChecked();
  await expect(rows(page)).toHaveCount(2);
  await sendText(business.holder, first.id, 'At nine');
  await sendText(business.holder, second.id, 'On our way');
  await expect(page.getByText('Nobody is waiting for a reply')).toBeVisible();
  await expect(radio(page, 'Needs reply')).toBeChecked();
});

test('times turn into Yesterday when midnight passes', async ({
  product,
  openAs,
}) => {
  const { holder } = await startConversation(product.url);
  const page = await openAs(holder, '/app/settings');
  await page.clock.install();
  await page.goto('/app/inbox');
  await expect(rows(page)).toHaveCount(1);
  await page.clock.fastForward('24:00:00');
  await expect(rows(page)).toContainText('Yesterday');
});

test('Settings is marked when an owner’s other side has something unread', async ({
  product,
  openAs,
}) => {
  const [own, other] = [
    await openBusiness(product.url),
    await openBusiness(product.url),
  ];
  const thread = await startThread(own.holder, other);
  const page = await openAs(own.holder);
  await expect(tab(page, 'Settings')).toBeVisible();
  await sendText(other.holder, thread.id, 'We can come Tuesday');
  await expect(tab(page, 'Settings, 1 unread as a customer')).toContainText(
    '1'
  );
  await expect(tab(page, 'Inbox')).toBeVisible();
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
