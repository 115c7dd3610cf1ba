import { expect, type Locator, type Page } from '@playwright/test';
import { threadPath } from '@voicemail/contract';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
  type Account,
  type Business,
  type BusinessOptions,
} from '../../testing/scenarios';
import { waitForAppShell } from './account';
import { button, field } from './locators';

/** A business, and one thread that a customer has started with it. */
export async function startConversation(
  url: string,
  options: BusinessOptions & { clipPath?: string; text?: string } = {}
) {
  const business = await openBusiness(url, options);
  const caller = await signIn(url, 'customer');
  const thread = await startThread(caller, business, options);
  return { ...business, caller, thread, path: threadPath(thread.id) };
}

/** One thread each from "Customer 1", the oldest, up to `count`. */
export async function fillInbox(business: Business, count: number) {
  const customers = [];
  for (let number = 1; number <= count; number += 1) {
    const caller = await signIn(business.holder.url, undefined, {
      displayName: `Customer ${number}`,
    });
    customers.push({ caller, thread: await startThread(caller, business) });
  }
  return customers;
}

export async function sendNumbered(
  sender: Account,
  threadId: string,
  first: number,
  last: number
) {
  for (let number = first; number <= last; number += 1) {
    await sendText(sender, threadId, `Text ${number}`);
  }
}

export const isUnread = async (account: Account, threadId: string) =>
  (await account.ok('GET', `/threads/${threadId}`)).unread;

export const conversationRows = (page: Page) =>
  page.getByTestId('conversation-row').filter({ visible: true });

export const conversationRow = (page: Page, text: string) =>
  conversationRows(page).filter({ has: page.getByText(text, { exact: true }) });

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

export const topOf = async (element: Locator) =>
  Math.round((await element.boundingBox())?.y ?? NaN);

/** The query cache, as the device has saved it. */
export const savedCache = (page: Page) =>
  page.evaluate(
    () =>
      Object.entries(localStorage).find(([key]) =>
        key.endsWith('queries')
      )?.[1] ?? ''
  );

/** Waits until the app could start with no network, and with these words saved. */
export async function expectSaved(page: Page, words: string) {
  await expect.poll(() => savedCache(page)).toContain(words);
  await waitForAppShell(page);
}

export function messageBox(page: Page): Locator {
  return field(page, 'Message');
}

export function bubble(page: Page, text: string): Locator {
  return page
    .getByTestId('message')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export async function typeAndSend(page: Page, text: string): Promise<void> {
  await messageBox(page).fill(text);
  await button(page, 'Send message').click();
}

/** From top to bottom. A list recycles its cells, so the page's order is not that. */
export function textsInOrder(cells: Locator): Promise<string[]> {
  return cells.evaluateAll((elements: HTMLElement[]) =>
    elements
      .map(cell => ({ top: cell.getBoundingClientRect().top, cell }))
      .sort((a, b) => a.top - b.top)
      .map(({ cell }) => cell.innerText)
  );
}

export function scrollList(list: Locator, top: number): Promise<void> {
  return list.evaluate((element, to) => {
    element.scrollTop = to;
  }, top);
}
