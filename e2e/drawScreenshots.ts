// Draws the README's picture from the demo's data. After `npm run build`:
// npx tsx e2e/drawScreenshots.ts
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chromiumLaunchOptions, PHONE } from './support/chromium';
import { button } from './support/locators';
import { seedSignIn } from './support/signIn';
import { startTestServer } from '../server/testing';
import { sendText, signIn, type Account } from '../testing/scenarios';
import { addSampleBusinesses } from '../scripts/demo/sampleBusinesses';

const server = await startTestServer({
  webDir: process.env.WEB_DIR ?? 'dist/web',
});
const { holder, company } = await addSampleBusinesses(server.url);
const browser = await chromium.launch(chromiumLaunchOptions());

async function capture(
  account: Account,
  path: string,
  colorScheme: 'light' | 'dark',
  ready: (page: Page) => Promise<void>
): Promise<Buffer> {
  const context = await browser.newContext({ ...PHONE, colorScheme });
  await seedSignIn(context, account);
  const page = await context.newPage();
  await page.goto(server.url + path);
  await ready(page);
  await page.waitForTimeout(2000);
  return page.screenshot();
}

const [{ id }] = (await holder.ok('GET', '/threads')).items;
const showing = (text: string) => (page: Page) =>
  page.getByText(text).first().waitFor();
const shots = await Promise.all([
  capture(await signIn(server.url), `/c/${company.slug}`, 'light', page =>
    button(page, 'Record Video Reply').waitFor()
  ),
  capture(holder, '/app/greetings', 'dark', showing('Gutters')),
  capture(holder, '/app/inbox', 'light', showing('Sample Caller')),
]);
await sendText(
  holder,
  id,
  'That looks like the flashing. We can come at nine.'
);
shots.push(await capture(holder, `/t/${id}`, 'dark', showing('come at nine')));
await sharp(shots, {
  join: { across: shots.length, shim: 16, background: '#E1E8ED' },
})
  .png({ palette: true })
  .toFile('docs/screenshots.png');
await browser.close();
await server.stop();
