import type { BrowserContextOptions, Page } from '@playwright/test';
import {
  type Account,
  type Business,
  openBusiness,
  signIn,
} from '../../testing/scenarios';
import { test as base } from './fixtures';
import { recorderPath } from './recorder';

interface RecorderOptions extends BrowserContextOptions {
  /** Runs in the page before the app does, to make it another browser. */
  device?: () => void;
}

export const test = base.extend<{
  /** As a new customer of a new business, under "Roof repair". */
  openRecorder(
    options?: RecorderOptions
  ): Promise<Business & { page: Page; caller: Account }>;
}>({
  openRecorder: ({ product: { url }, openAs }, provide) =>
    provide(async ({ device, ...options } = {}) => {
      const business = await openBusiness(url);
      const caller = await signIn(url, 'customer');
      const page = await openAs(caller, '/health', options);
      if (device) await page.addInitScript(device);
      const { slug } = business.company;
      const greetingId = business.greetings[0]!.id;
      await page.goto(recorderPath({ purpose: 'thread', slug, greetingId }));
      return { ...business, caller, page };
    }),
});
