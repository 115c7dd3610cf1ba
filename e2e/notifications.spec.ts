import type { Page } from '@playwright/test';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../testing/scenarios';
import { tab, tap, waitForAppShell } from './support/account';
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
  // A test can't reach the system's tray, so the worker is handed the tap.
  await workerOf(page).evaluate(`
    registration.getNotifications().then(([notification]) =>
      dispatchEvent(new NotificationEvent('notificationclick', { notification })))
  `);
  await expect(page).toHaveURL(`/t/${thread.id}`);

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
