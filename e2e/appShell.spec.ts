import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { startTestServer } from '../server/testing';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../testing/scenarios';
import {
  savedText,
  signUpAs,
  tab,
  tap,
  titled,
  waitForAppShell,
  welcome,
} from './support/account';
import { holdRequests } from './support/business';
import { expect, test } from './support/fixtures';

const SCRIPT_BUDGET_BYTES = 400_000;
const ICON_GLYPH = /^\p{Private_Use}$/u;

test('lists and opened threads are readable after a restart with no network', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url);
  const customer = await signIn(product.url);
  const thread = await startThread(customer, business, {
    text: 'Above the porch',
  });
  const first = await openAs(customer);
  const context = first.context();
  await expect(first.getByText('Austin, TX')).toBeVisible();
  await tab(first, 'Conversations').click();
  await first.getByRole('button', { name: /Above the porch/ }).click();
  await expect(first.getByRole('textbox')).toBeVisible();
  await expect.poll(() => savedText(first)).toContain('playbackUrl');
  await waitForAppShell(first);
  await first.close();

  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto(`/t/${thread.id}`);
  await expect(page.getByText("You're offline").first()).toBeVisible();
  await expect(page.getByText('Above the porch')).toBeVisible();
  await tap(page, 'Back');
  await page.getByLabel('Search by name').fill('RIDGE');
  await expect(page.getByText('Austin, TX')).toBeVisible();
  // This screen's script was never opened, so it comes from the saved app.
  await tab(page, 'Settings').click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await tab(page, 'Conversations').click();
  await expect(
    page.getByRole('button', { name: /Above the porch/ })
  ).toBeVisible();

  await sendText(business.holder, thread.id, 'Sent while you were away');
  await context.setOffline(false);
  await expect(page.getByText('Sent while you were away')).toBeVisible();
  await expect(tab(page, 'Conversations, 1 unread')).toBeVisible();

  const savedPaths = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]!);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(
    savedPaths.filter(
      path => !/^\/($|_expo\/|assets\/|favicon|icon-|manifest)/.test(path)
    )
  ).toEqual([]);
});

test('a new release takes over from the saved one', async ({
  openAs,
}, testInfo) => {
  const webDir = testInfo.outputPath('web');
  await cp(process.env.WEB_DIR ?? 'dist/web', webDir, {
    recursive: true,
    filter: path => !/\.(br|gz)$/.test(path),
  });
  const edit = async (file: string, from: RegExp, to: string) => {
    const path = join(webDir, file);
    await writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
  };
  const server = await startTestServer({ webDir });
  try {
    const page = await openAs(await signIn(server.url), '/', {
      baseURL: server.url,
    });
    await waitForAppShell(page);
    await edit('index.html', /<title>/, '<title>Next ');
    await edit('sw.js', /version: ?"/, 'version:"next');

    await page.reload();
    await expect(page).toHaveTitle(/^Next/);
    await expect
      .poll(() => page.evaluate(() => caches.keys()))
      .toEqual([expect.stringContaining('next')]);
    await page.context().setOffline(true);
    await page.reload();
    await expect(page).toHaveTitle(/^Next/);
    await expect(titled(page, 'Find a business')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test("a first visit by a company's link loads little script, and no other host", async ({
  page,
  context,
  product,
}) => {
  const { company } = await openBusiness(product.url);
  const origins = new Set<string>();
  const blocked: string[] = [];
  context.on('request', request => origins.add(new URL(request.url()).origin));
  page.on('console', message => {
    if (message.text().includes('Content Security Policy'))
      blocked.push(message.text());
  });

  await page.goto(`/c/${company.slug}`);
  await signUpAs(page, 'Customer');
  await expect(
    page.getByRole('button', { name: /^Roof repair/ })
  ).toBeVisible();
  // What is prefetched afterwards was asked for after the page's own data.
  const scriptUrls = await page.evaluate(() => {
    const urls = performance
      .getEntriesByType('resource')
      .map(({ name }) => name);
    const pageData = urls.findIndex(url => url.includes('/companies/'));
    return urls.slice(0, pageData).filter(url => url.endsWith('.js'));
  });
  const sizes = await Promise.all(
    scriptUrls.map(
      async url => gzipSync(await (await fetch(url)).text()).length
    )
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(
    SCRIPT_BUDGET_BYTES
  );

  await tap(page, 'Back');
  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: /I run a business/ }).click();
  for (const name of ['Inbox', 'Greetings', 'Company']) {
    await tab(page, name).click();
    await expect(titled(page, name)).toBeVisible();
  }
  await page.goto(`/app/record?purpose=thread&slug=${company.slug}`);
  await waitForAppShell(page);
  expect([...origins]).toEqual([product.url]);
  expect(blocked).toEqual([]);
});

test('on a weak signal the page is never blank, and icons wait for their font', async ({
  page,
}) => {
  const releaseScript = await holdRequests(page, /\.js$/);
  const releaseFont = await holdRequests(page, /\.ttf$/);
  await page.clock.install();
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByRole('status')).toHaveText('Opening Video Voicemail…');

  releaseScript();
  await expect(welcome(page)).toBeVisible();
  await expect(page.getByText('Opening')).toBeHidden();
  // Longer than the icon library waits.
  await page.clock.fastForward('00:10');
  await expect(page.getByText(ICON_GLYPH)).toHaveCount(0);
  releaseFont();
  await expect(page.getByText(ICON_GLYPH)).toHaveCount(5);
});
