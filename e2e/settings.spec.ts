import { signIn } from '../testing/scenarios';
import {
  savedText,
  tab,
  tap,
  testCustomerWithThread,
  welcome,
} from './support/account';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';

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
