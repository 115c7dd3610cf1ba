import { expect, type Page } from '@playwright/test';
import type { Greeting, Page as ListPage } from '@voicemail/contract';
import type { Account } from '../../testing/scenarios';
import { tap } from './account';
import { PHONE } from './chromium';
import { button, field } from './locators';

/** The row of a greeting, on the Greetings tab or on the Company Page. */
export const greetingButton = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}, \\d:\\d\\d`));

/** Waits for these greetings, top to bottom as they are drawn. */
export async function expectGreetings(page: Page, names: string[]) {
  const drawn = () =>
    button(page, /^[^,]+, \d:\d\d$/).evaluateAll(rows =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y
        )
        .map(row => row.ariaLabel!.split(',')[0])
    );
  await expect.poll(drawn).toEqual(names);
}

export async function savedGreetings(holder: Account): Promise<Greeting[]> {
  return (await holder.ok<ListPage<Greeting>>('GET', '/greetings')).items;
}

export async function expectSavedOrder(holder: Account, names: string[]) {
  await expect
    .poll(async () =>
      (await savedGreetings(holder)).map(one => [
        one.position,
        one.categoryName,
      ])
    )
    .toEqual(names.map((name, index) => [index + 1, name]));
}

export async function nameNewGreeting(page: Page, name: string) {
  await tap(page, 'Add greeting');
  await field(page, 'Category name').fill(name);
}

export async function buy(page: Page, offer: string) {
  await tap(page, offer);
  await tap(page, 'Confirm test purchase');
}

/** An instant as the app writes it, in the browser's time zone. */
export const longDate = (instant: string) =>
  new Date(instant).toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: PHONE.timezoneId,
  });

/** Holds back the requests that match until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp) {
  let release!: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.fallback()));
  return release;
}

export const UPLOADS = /\/videos\/[^/]+\/content/;
