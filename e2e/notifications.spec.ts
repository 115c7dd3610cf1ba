import type { Page } from '@playwright/test';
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
} from './support/account';
import { expect, test } from './support/fixtures';

const toggle = (page: Page) => page.getByRole('switch', { name: /Notify me/ });

const shown = (page: Page) =>
  page.evaluate(async () => {
    const all = await (await navigator.serviceWorker.ready).getNotifications();
    return all.map(({ title, body }) => `${title}: ${body}`);
  });

const workerOf = (page: Page) => page.context().serviceWorkers()[0]!;

/** Polling the list won't do: Chromium forgets a notification that is listed while being shown. */
async function whileNotifying<Result>(
  page: Page,
  action: () => Promise<Result>
) {
  const worker = workerOf(page);
  await worker.evaluate(`{
    const show = registration.showNotification.bind(registration);
    registration.showNotification = async (...args) => {
      await show(...args);
      self.hasShown = true;
    };
    self.hasShown = false;
  }`);
  const result = await action();
  await expect.poll(() => worker.evaluate('self.hasShown')).toBe(true);
  return result;
}

test('a new message is announced, and a tap opens its thread', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url);
  const customer = await signIn(product.url, 'customer');
  const page = await openAs(business.holder, '/app/settings', {
    permissions: ['notifications'],
  });
  await expect(toggle(page)).toBeChecked();
  await waitForAppShell(page);

  const thread = await whileNotifying(page, () =>
    startThread(customer, business, { text: 'Above the porch' })
  );
  expect(await shown(page)).toEqual(['Test Customer: Sent you a video']);
  await expect(page).toHaveTitle('(1) Video Voicemail');
  // A test can't reach the system's tray, so the worker is handed the tap.
  await workerOf(page).evaluate(`
    registration.getNotifications().then(([notification]) =>
      dispatchEvent(new NotificationEvent('notificationclick', { notification })))
  `);
  await expect(page).toHaveURL(`/t/${thread.id}`);
  await expect(page).toHaveTitle('Video Voicemail');

  await sendText(customer, thread.id, 'Read as it arrives');
  await expect(page.getByText('Read as it arrives').last()).toBeVisible();
  await tap(page, 'Back');
  await toggle(page).click();
  await expect(toggle(page)).not.toBeChecked();
  await sendText(customer, thread.id, 'Muted');
  await expect(tab(page, 'Inbox, 1 unread')).toBeVisible();

  const registered = page.waitForResponse('/devices');
  await toggle(page).click();
  expect((await registered).ok()).toBe(true);
  await whileNotifying(page, () => tap(page, 'Send a test notification'));
  expect(await shown(page)).toEqual([
    'Video Voicemail: This is a test notification.',
  ]);
});

test('with permission denied, only the unread count shows', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url);
  const page = await openAs(business.holder, '/app/settings');
  await toggle(page).click();
  await expect(page.getByText("Notifications aren't allowed")).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();

  await startThread(await signIn(product.url), business);
  await expect(tab(page, 'Inbox, 1 unread')).toBeVisible();
  expect(await shown(page)).toEqual([]);
});

test('a message in a disconnect is announced after it, a second alerts again, and reading clears it', async ({
  product,
  openAs,
}) => {
  const { business, customer, thread } = await testCustomerWithThread(
    product.url
  );
  const page = await openAs(customer, '/app/settings', {
    permissions: ['notifications'],
  });
  await waitForAppShell(page);
  await expect.poll(() => savedText(page)).toContain('/announced');

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await sendText(business.holder, thread.id, 'In the tunnel');
  await whileNotifying(page, () => page.context().setOffline(false));
  await whileNotifying(page, () =>
    sendText(business.holder, thread.id, 'Again')
  );
  expect(
    await page.evaluate(async () => {
      const all = await (
        await navigator.serviceWorker.ready
      ).getNotifications();
      return all.map(one => [one.title, (one as any).renotify]);
    })
  ).toEqual([['Ridgeline Roofing', true]]);

  // After a reload, it is another page that reads the thread.
  await page.goto(`/t/${thread.id}`);
  await expect.poll(() => shown(page)).toEqual([]);
});

test('a browser with no notifications says so, and the site can go on a home screen', async ({
  product,
  openAs,
}) => {
  const page = await openAs(await signIn(product.url));
  await page.addInitScript('delete window.Notification');
  await page.goto('/app/settings');
  await expect(
    page.getByText('This browser has no notifications')
  ).toBeVisible();
  await expect(toggle(page)).toBeHidden();

  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons } = JSON.parse(data!);
  expect(icons).toHaveLength(2);
  for (const { src } of icons) {
    const icon = await page.request.get(src);
    expect(icon.headers()['content-type']).toBe('image/png');
  }
});
