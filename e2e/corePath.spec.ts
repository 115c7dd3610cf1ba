import type { Page } from '@playwright/test';
import { expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, field, shown, tab } from './support/locators';
import { recordDraft, sendDraft } from './support/recorder';

async function join(page: Page, user: string, phone: string, role: RegExp) {
  await button(page, `Continue as ${user}`).click();
  await field(page, 'Phone number').fill(phone);
  await page.getByRole('radio', { name: role }).click();
  await button(page, 'Continue').click();
}

async function choose(page: Page, list: RegExp, option: string) {
  await button(page, list).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('a customer and a business, in two tabs of one browser, go from sign-in to a video reply', async ({
  context,
  product,
}) => {
  const otherHosts: string[] = [];
  context.on('request', request => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== product.url)
      otherHosts.push(origin);
  });
  const holder = await context.newPage();
  const caller = await context.newPage();

  await test.step('the business opens its mailbox', async () => {
    await holder.bringToFront();
    await holder.goto('/');
    await join(holder, 'Test Business', '512-555-0147', /I run a business/);
    await tab(holder, 'Company').click();
    await field(holder, 'Company name').fill('Peña Roofing');
    await choose(holder, /^Service type/, 'Roofing');
    await field(holder, 'City').fill('Austin');
    await choose(holder, /^State/, 'Texas');
    await button(holder, 'Create company').click();
    await button(holder, 'Subscribe to Tree Box').click();
    await button(holder, 'Confirm test purchase').click();
    await button(holder, 'Add your first greeting').click();
    await button(holder, 'Add greeting').click();
    await field(holder, 'Category name').fill('Roof repair');
    await button(holder, 'Record').click();
    await recordDraft(holder, 3);
    await sendDraft(holder);
    await expect(holder.getByTestId('greeting')).toContainText('Roof repair');
    await tab(holder, 'Inbox').click();
  });

  await test.step('the customer finds it and sends a video', async () => {
    await caller.bringToFront();
    await caller.goto('/app/settings');
    await button(caller, /Switch test account/).click();
    await join(caller, 'Test Customer', '+1 (415) 555-0132', /I'm a customer/);
    await tab(caller, 'Find').click();
    await caller.getByLabel('Search by name').fill('pena');
    await button(caller, /Peña Roofing/).click();
    await button(caller, /^Roof repair, \d/).click();
    await expectVideoPlaying(caller);
    await button(caller, 'Record Video Reply').click();
    await recordDraft(caller, 3);
    await sendDraft(caller, 'It drips over the hallway.');
  });

  await test.step('the business watches it and answers', async () => {
    await expect(tab(holder, 'Inbox, 1 unread')).toBeVisible();
    await holder.bringToFront();
    await button(holder, /^Test Customer, Unread, Roof repair/).click();
    await expect(shown(holder, 'It drips over the hallway.')).toBeVisible();
    await expect(holder.getByLabel('Call (415) 555-0132')).toBeVisible();
    await button(holder, /^Play video from Test Customer/).click();
    expect((await expectVideoPlaying(holder)).src).toContain(product.url);

    await field(holder, 'Message').fill('We can come at nine.');
    await button(holder, 'Send message').click();
    await expect(shown(caller, 'We can come at nine.')).toBeVisible();
    await button(holder, 'Reply with a video').click();
    await recordDraft(holder, 3);
    await sendDraft(holder);
  });

  await test.step('the customer watches the reply', async () => {
    await caller.bringToFront();
    await button(caller, /^Play video from Peña Roofing/).click();
    expect((await expectVideoPlaying(caller)).src).toContain(product.url);
  });

  await test.step('the company’s link leads back to the conversation', async () => {
    await caller.goto('/c/pena-roofing');
    await button(caller, /Roof repair.*Open/).click();
    await expect(shown(caller, 'We can come at nine.')).toBeVisible();
  });

  expect(otherHosts).toEqual([]);
});
