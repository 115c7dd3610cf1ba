import { expect, type Page } from '@playwright/test';
import { openBusiness, signIn, startThread } from '../../testing/scenarios';
import { button, tab as exactTab } from './locators';

/** With or without an unread count after its name. */
export const tab = (page: Page, name: string) =>
  exactTab(page, new RegExp(`^${name}`));

export const titled = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const tap = (page: Page, name: string | RegExp) =>
  button(page, name).click();

export const welcome = (page: Page) => titled(page, 'Video Voicemail');

export async function finishOnboarding(page: Page, phone = '415 555 0132') {
  await page.getByLabel('Phone number').fill(phone);
  await tap(page, 'Continue');
  await expect(titled(page, 'About you')).toBeHidden();
}

/** From Welcome to the app, as a test user who has not signed in before. */
export async function signUpAs(page: Page, who: 'Customer' | 'Business') {
  await tap(page, `Continue as Test ${who}`);
  await finishOnboarding(page);
}

/** The test customer, with a thread whose one message is "Above the porch". */
export async function testCustomerWithThread(serverUrl: string) {
  const business = await openBusiness(serverUrl);
  const customer = await signIn(serverUrl, 'customer');
  const thread = await startThread(customer, business, {
    text: 'Above the porch',
  });
  return { business, customer, thread };
}

/** Everything that the app keeps in the browser's key-value storage. */
export const savedText = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

/** Resolves once a start with no network would work. */
export async function waitForAppShell(page: Page) {
  // Not `controller`: a page that was loading as the worker activated never gets one.
  const workerState = async () =>
    (await navigator.serviceWorker.getRegistration())?.active?.state;
  await expect.poll(() => page.evaluate(workerState)).toBe('activated');
}
