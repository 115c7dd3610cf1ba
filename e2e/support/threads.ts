import type { Locator, Page } from '@playwright/test';
import { threadPath } from '@voicemail/contract';
import {
  openBusiness,
  signIn,
  startThread,
  type BusinessOptions,
} from '../../testing/scenarios';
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
