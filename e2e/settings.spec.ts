import type { Locator } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { users } from '../server/src/accounts/tables';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../testing/scenarios';
import {
  savedText,
  tab,
  tap,
  testCustomerWithThread,
  waitForAppShell,
  welcome,
} from './support/account';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

test('Settings changes the name, phone and role, and deletes the account', async ({
  product,
  openAs,
}) => {
  const customer = await signIn(product.url);
  const page = await openAs(customer, '/app/settings');
  const dialog = page.getByRole('dialog', { name: 'Delete your account?' });

  await tap(page, /Edit name and phone$/);
  await page.getByLabel('Your name').fill('Neighbor');
  await page.getByLabel('Phone number').fill('1-512-555-0199');
  await expectAccessible(page);
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await expect(page.getByText('(512) 555-0199')).toBeVisible();

  await page.getByRole('radio', { name: /I run a business/ }).press('Space');
  await expect(tab(page, 'Inbox')).toBeVisible();
  await expectAccessible(page);
  expect(await customer.ok('GET', '/me')).toMatchObject({
    displayName: 'Neighbor',
    phone: '+15125550199',
    role: 'holder',
  });
  await tap(page, 'Plan');
  await expect(page).toHaveURL('/app/plan');
  await tap(page, 'Back');

  await tap(page, 'Delete account');
  await expect(dialog.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  expect((await customer.call('GET', '/me')).status).toBe(200);
  await tap(page, 'Delete account');
  await dialog.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await customer.call('GET', '/me')).status).toBe(401);
  expect(await savedText(page)).not.toMatch(/Neighbor|account\//);
});

test('signing out asks before it drops an unsent message, then leaves nothing', async ({
  product,
  openAs,
}) => {
  const { customer, thread } = await testCustomerWithThread(product.url);
  const page = await openAs(customer, `/t/${thread.id}`);
  await page.route('/threads/*/messages', route =>
    route.request().method() === 'POST' ? route.abort() : route.continue()
  );
  await page.getByRole('textbox').fill('Never sent');
  await tap(page, /^Send/);
  await expect(page.getByRole('textbox')).toBeEmpty();
  await expect(page.getByText("Couldn't send")).toBeVisible();
  await page.getByRole('textbox').fill('A draft');
  await expect.poll(() => savedText(page)).toContain('Above the porch');
  await tap(page, 'Back');
  await tab(page, 'Settings').click();

  await tap(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    /1 video or message hasn't been sent yet.* may still be delivered/
  );
  await tap(page, 'Stay signed in');
  await tap(page, 'Sign out');
  await tap(page, 'Delete and sign out');
  await expect(welcome(page)).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect
    .poll(async () => (await customer.call('GET', '/me')).status)
    .toBe(401);

  await page.reload();
  await expect(welcome(page)).toBeVisible();
  expect(await savedText(page)).not.toMatch(/porch|draft|Never|token/);
  await tap(page, 'Continue as Test Customer');
  await expect(tab(page, 'Find')).toBeVisible();
  await page.goto(`/t/${thread.id}`);
  await expect(page.getByText('Above the porch')).toBeVisible();
  await expect(page.getByText('Never sent')).toBeHidden();
});

test('a sign-out made offline ends the token once the network is back, after a reload too', async ({
  product,
  openAs,
}) => {
  const customer = await signIn(product.url);
  const page = await openAs(customer, '/app/settings');
  await waitForAppShell(page);
  await page.context().setOffline(true);
  await tap(page, 'Sign out');
  await expect(welcome(page)).toBeVisible();
  await page.reload();
  await expect(welcome(page)).toBeVisible();
  expect((await customer.call('GET', '/me')).status).toBe(200);

  await page.context().setOffline(false);
  await expect
    .poll(() => savedText(page), { timeout: 60_000 })
    .not.toContain(customer.token);
  expect((await customer.call('GET', '/me')).status).toBe(401);
});

test('the profile sends only what was changed in it', async ({
  product,
  openAs,
}) => {
  const customer = await signIn(product.url);
  const page = await openAs(customer, '/app/settings');
  await tap(page, /Edit name and phone$/);
  await customer.ok('PUT', '/me', { phone: '512-555-0199' });
  await page.getByLabel('Your name').fill('Neighbor');
  await tap(page, 'Save');
  await expect(button(page, /^Neighbor, \(512\) 555-0199/)).toBeVisible();
});

async function expectAt(control: Locator, y: number) {
  const box = (await control.boundingBox())!;
  expect(y - box.y).toBeGreaterThan(0);
  expect(y - box.y).toBeLessThan(box.height);
}

test('a double tap on the role, or on Delete account, is one action', async ({
  product,
  openAs,
}) => {
  const customer = await signIn(product.url);
  const page = await openAs(customer, '/app/settings');
  const changes: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/me') && request.method() !== 'GET')
      changes.push(`${request.method()} ${request.postData()}`);
  });
  const business = page.getByRole('radio', { name: /I run a business/ });
  const { x, y } = (await business.boundingBox())!;
  await page.mouse.dblclick(x + 100, y + 10, { delay: 100 });
  await expect(button(page, 'Plan')).toBeVisible();
  // The Plan row has moved the other role to where the taps were.
  await expectAt(page.getByRole('radio', { name: /I'm a customer/ }), y + 10);

  // In a window of this height, the dialog's button comes up over the row.
  const confirm = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete account' });
  await page.setViewportSize({ width: 390, height: 1400 });
  const row = (await button(page, 'Delete account').boundingBox())!;
  await tap(page, 'Delete account');
  const box = (await confirm.boundingBox())!;
  await tap(page, 'Cancel');
  const height = Math.round(1400 + 2 * (row.y - box.y));
  await page.setViewportSize({ width: 390, height });
  await button(page, 'Delete account').dblclick({
    position: { x: box.x - row.x + 30, y: 24 },
    delay: 100,
  });
  await expectAt(confirm, row.y + 24);
  await tap(page, 'Cancel');
  expect(changes).toEqual(['PUT {"role":"holder"}']);
});

test('when the reply to a deletion is lost, the app finds out what happened', async ({
  product,
  openAs,
}) => {
  const customer = await signIn(product.url);
  const page = await openAs(customer);
  // With no live connection, only asking can tell.
  await page.routeWebSocket(/\/live$/, () => {});
  await page.goto('/app/settings');
  let arrives = false;
  let isCutOff = false;
  await page.route('/me', async route => {
    if (route.request().method() === 'DELETE') {
      if (arrives) await route.fetch();
      isCutOff = true;
    }
    await (isCutOff ? route.abort() : route.continue());
  });
  const deleteInDoubt = async () => {
    await tap(page, 'Delete account');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Delete account' })
      .click();
    await expect(page.getByText(/we don't know yet/)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    isCutOff = false;
  };

  await deleteInDoubt();
  await expect(page.getByText("Your account wasn't deleted")).toBeVisible();
  await tap(page, 'OK');
  arrives = true;
  await deleteInDoubt();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await savedText(page)).not.toContain('account/');
});

test('an account from before mail signs in again for its address, and can turn mail off', async ({
  product,
  openAs,
}) => {
  const customer = await signIn(product.url, 'customer');
  const isCustomer = eq(users.id, customer.user.id);
  await product.platform.db
    .update(users)
    .set({ email: null })
    .where(isCustomer);
  const page = await openAs(customer, '/app/settings');
  await tap(page, /^Get emails about unread messages/);
  await tap(page, 'Continue as Test Customer');

  const toggle = page.getByRole('switch', {
    name: /To customer@example\.test/,
  });
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect
    .poll(() => product.platform.db.select().from(users).where(isCustomer))
    .toMatchObject([{ emailNotices: false }]);
  await expect
    .poll(async () => (await customer.call('GET', '/me')).status)
    .toBe(401);
});

test.describe('with the operator’s details set', () => {
  test.use({
    serverEnv: {
      TERMS_URL: 'https://example.test/terms',
      PRIVACY_URL: 'https://example.test/privacy',
      OPERATOR_CONTACT: 'help@example.test',
    },
  });

  test('Settings and Welcome show them, and Settings marks an owner’s other side', async ({
    product,
    openAs,
  }) => {
    const { holder: owner } = await openBusiness(product.url);
    const supplier = await openBusiness(product.url);
    const order = await startThread(owner, supplier);
    await sendText(supplier.holder, order.id, 'In stock');
    const page = await openAs(owner, '/app/settings');
    await expect(
      page.getByText(/1 unread conversation as a customer/)
    ).toBeVisible();
    await expectAccessible(page);

    await page
      .context()
      .route('https://example.test/*', route =>
        route.fulfill({ body: 'Terms' })
      );
    const opened = page.context().waitForEvent('page');
    await tap(page, 'Terms');
    await expect(await opened).toHaveURL('https://example.test/terms');
    await tap(page, 'Sign out');
    await expect(welcome(page)).toBeVisible();
    for (const name of ['Terms', 'Privacy', 'help@example.test']) {
      await expect(button(page, name)).toBeVisible();
    }
  });
});
