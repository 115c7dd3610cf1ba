import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../server/testing';
import type { Env } from '../../server/testing/command';
import type { Account } from '../../testing/scenarios';
import { seedSignIn } from './signIn';

export { expect } from '@playwright/test';

interface Fixtures {
  /** The server's settings, for `test.use`. */
  serverEnv: Env;
  /** A real server with no data, for this test alone. */
  product: TestServer;
  /** A signed-in page, in a browser of its own as far as storage goes. */
  openAs(
    account: Account,
    path?: string,
    options?: BrowserContextOptions
  ): Promise<Page>;
}

/** Or a short clip could end before a busy machine has seen it play. */
function loopShortClips(): void {
  const loop = ({ target }: Event) => {
    const video = target as HTMLVideoElement;
    if (video.closest('#root') && video.duration < 10) video.loop = true;
  };
  document.addEventListener('playing', loop, { capture: true });
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  async product({ serverEnv }, provide) {
    const product = await startTestServer({
      env: serverEnv,
      webDir: process.env.WEB_DIR ?? 'dist/web',
    });
    await provide(product);
    await product.stop();
  },

  baseURL: ({ product }, provide) => provide(product.url),

  async context({ context }, provide) {
    await context.addInitScript(loopShortClips);
    await provide(context);
  },

  async openAs({ browser, product }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async (account, path = '/', options) => {
      const context = await browser.newContext({
        baseURL: product.url,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', webError => crashes.push(webError.error()));
      await context.addInitScript(loopShortClips);
      await seedSignIn(context, account);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    base.expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
