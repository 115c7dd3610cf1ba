import { startTestServer } from '../server/testing';
import { signIn } from '../testing/scenarios';
import {
  finishOnboarding,
  savedText,
  signUpAs,
  tab,
  tap,
  testCustomerWithThread,
  titled,
  welcome,
} from './support/account';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';

test('Welcome retries an unreachable server, and Onboarding checks what is typed', async ({
  page,
}) => {
  await page.route('/server', route => route.abort());
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await page.unroute('/server');
  await tap(page, 'Try again');
  await expect(page.getByText('Local mode')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Continue as Test Business');
  await expect(
    page.getByRole('radio', { name: /I run a business/ })
  ).toBeChecked();
  const phone = page.getByLabel('Phone number');
  await page.getByLabel('Your name').fill(' ');
  await phone.fill('+1 416 555 0123');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await page.getByLabel('Your name').fill('Test Business');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText(
    'Only US phone numbers are accepted.'
  );
  await expectAccessible(page);

  await phone.clear();
  await phone.pressSequentially('+1 512.555.0147');
  await expect(phone).toHaveValue('(512) 555-0147');
  await page.route('/me', route => route.abort());
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await page.unroute('/me');
  await tap(page, 'Continue');
  await expect(page.getByRole('tab')).toContainText([
    'Inbox',
    'Greetings',
    'Company',
    'Settings',
  ]);
});

test('two tabs stay two users, and a new tab is the latest', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await signUpAs(page, 'Customer');
  const second = await context.newPage();
  await second.goto('/app/settings');
  await tap(second, /^Switch test account/);
  await tap(second, 'Continue as Test Business');
  await finishOnboarding(second);

  const third = await context.newPage();
  await Promise.all([page.reload(), second.reload(), third.goto('/')]);
  await expect(tab(page, 'Find')).toBeVisible();
  await expect(tab(second, 'Inbox')).toBeVisible();
  await expect(tab(third, 'Inbox')).toBeVisible();

  await tab(second, 'Settings').click();
  await tap(second, 'Sign out');
  await expect(welcome(second)).toBeVisible();
  await expect(welcome(third)).toBeVisible();
  await Promise.all([page.reload(), second.reload()]);
  await expect(tab(page, 'Find')).toBeVisible();
  await expect(welcome(second)).toBeVisible();
});

test('an expired sign-in returns to Welcome, and its unsent message goes after the next', async ({
  product,
  openAs,
}) => {
  const { business, customer, thread } = await testCustomerWithThread(
    product.url
  );
  const page = await openAs(customer, `/t/${thread.id}`);
  await expect.poll(() => savedText(page)).toContain('Above the porch');
  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('Any news?');
  await tap(page, /^Send/);
  await expect(page.getByText('Will send when online')).toBeVisible();

  await customer.ok('DELETE', '/auth/session');
  await page.context().setOffline(false);
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  expect(await savedText(page)).not.toContain('Above the porch');

  await tap(page, 'Continue as Test Customer');
  await expect(page.getByText('Above the porch')).toBeVisible();
  await expect
    .poll(() => business.holder.ok('GET', `/threads/${thread.id}/messages`))
    .toMatchObject({
      items: [{ text: 'Above the porch' }, { text: 'Any news?' }],
    });
});

test('a server that is open to the network asks for its pairing code', async ({
  page,
}) => {
  const server = await startTestServer({
    lan: true,
    webDir: process.env.WEB_DIR ?? 'dist/web',
  });
  try {
    await page.goto(server.url);
    await tap(page, 'Continue as Test Customer');
    await expect(page.getByRole('alert')).toContainText('pairing code');
    await page
      .getByLabel('Pairing code')
      .fill(` ${server.platform.config.pairingCode} `);
    await tap(page, 'Continue as Test Customer');
    await expect(titled(page, 'About you')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test("a sign-out with no network ends the same user's other tab, whichever signed in last", async ({
  product,
  openAs,
}) => {
  const page = await openAs(
    await signIn(product.url, 'customer'),
    '/app/settings'
  );
  const second = await page.context().newPage();
  await second.goto('/app/settings');
  await tap(second, /^Switch test account/);
  await tap(second, 'Continue as Test Customer');
  await expect(tab(second, 'Find')).toBeVisible();

  await page.context().setOffline(true);
  await tap(page, 'Sign out');
  await expect(welcome(page)).toBeVisible();
  await expect(welcome(second)).toBeVisible();
  expect(await savedText(page)).not.toMatch(/signIn\/|account\//);

  // The token is kept only until the server can be told to end it.
  await page.context().setOffline(false);
  await expect.poll(() => savedText(page)).not.toContain('token');
});

test('a garbled address leads to Home', async ({ product, openAs }) => {
  const page = await openAs(
    await signIn(product.url),
    '/app/record?purpose=reply'
  );
  await expect(titled(page, 'Find a business')).toBeVisible();
  for (const path of ['/app/nothing-here', '/app/inbox', '/t/']) {
    await page.goto(path);
    await expect(titled(page, 'Find a business')).toBeVisible();
  }
});
