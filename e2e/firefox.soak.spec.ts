// Playwright can't drive a stock Firefox, so Puppeteer does, over WebDriver BiDi.
import { threadPath } from '@voicemail/contract';
import { type Browser, launch, type Page } from 'puppeteer-core';
import { findFirefox } from '../scripts/setup/programs.js';
import { type Account, openBusiness, signIn } from '../testing/scenarios';
import { PHONE } from './support/chromium';
import { expect, test } from './support/fixtures';
import { recorderPath } from './support/recorder';
import { allMessages } from './support/slowLink';

const SECONDS = 15;
let firefox: Browser;

test.beforeEach(async () => {
  firefox = await launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    defaultViewport: PHONE.viewport,
    extraPrefsFirefox: {
      'media.navigator.streams.fake': true,
      'media.navigator.permission.disabled': true,
    },
  });
});
test.afterEach(() => firefox.close());

async function openAs({ url, token, user }: Account, path: string) {
  const page = await (await firefox.createBrowserContext()).newPage();
  await page.goto(`${url}/health`);
  await page.evaluate(
    signIn => {
      localStorage.setItem('signIn.latestUser', signIn.user.id);
      localStorage.setItem(`signIn/${signIn.user.id}`, JSON.stringify(signIn));
    },
    { token, user }
  );
  await page.goto(url + path);
  return page;
}

const tap = (page: Page, name: string) =>
  page.locator(`button[aria-label="${name}"]:enabled`).click();

const textOf = (page: Page, selector: string) =>
  page.evaluate(
    selector => document.querySelector<HTMLElement>(selector)?.innerText,
    selector
  );

/** Firefox's own fake picture is so plain that a clip of it is read in one go. */
function useBusyPicture() {
  const { mediaDevices } = navigator;
  const ask = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 640,
      height: 360,
    });
    const pen = canvas.getContext('2d')!;
    setInterval(() => {
      for (let dots = 0; dots < 400; dots += 1) {
        pen.fillStyle = `hsl(${Math.random() * 360} 80% 50%)`;
        pen.fillRect(Math.random() * 640, Math.random() * 360, 9, 9);
      }
    }, 50);
    const stream = await ask({ audio: true });
    stream.addTrack(canvas.captureStream().getVideoTracks()[0]!);
    return stream;
  };
}

test('Firefox records a clip with its real length, sends it and plays it to the end', async ({
  product,
}) => {
  const { company, holder } = await openBusiness(product.url);
  const page = await openAs(await signIn(product.url, 'customer'), '/health');
  await page.evaluateOnNewDocument(useBusyPicture);
  await page.goto(
    product.url + recorderPath({ purpose: 'thread', slug: company.slug })
  );
  await tap(page, 'Start recording');
  await expect
    .poll(() => textOf(page, '[role=timer]'), {
      timeout: 60_000,
      intervals: [200],
    })
    .toMatch(/^4:([0-3]\d|4[0-5])/);
  await tap(page, 'Stop recording');
  await page.waitForSelector('[aria-label="Retake"]');

  // Reloaded just after Stop, Firefox may hold back `load`, which the app doesn't use.
  await page.reload({ waitUntil: 'domcontentloaded' });
  await expect.poll(() => textOf(page, '[role=main]')).toMatch(/\d:\d\d/);
  const labeled = Number(
    /0:(\d\d)/.exec((await textOf(page, '[role=main]'))!)![1]
  );
  expect(labeled).toBeGreaterThanOrEqual(SECONDS);
  await tap(page, 'Send');
  await expect
    .poll(() => allMessages(holder), { timeout: 120_000 })
    .toHaveLength(1);
  const { durationSec } = (await allMessages(holder))[0]!.video!;
  expect(Math.abs(durationSec! - labeled)).toBeLessThanOrEqual(1);

  const { items } = await holder.ok('GET', '/threads');
  const inbox = await openAs(holder, threadPath(items[0].id));
  const outcome = await inbox.evaluateHandle(() => ({
    ending: new Promise(resolve => {
      const report = ({ target }: Event) => {
        if (!(target instanceof HTMLVideoElement)) return;
        const { error, ended, currentTime, videoWidth } = target;
        if (error || ended)
          resolve({ error: error?.message, currentTime, videoWidth });
      };
      addEventListener('timeupdate', report, true);
      addEventListener('error', report, true);
    }),
  }));
  await tap(inbox, 'Play video from Test Customer');
  expect(await outcome.evaluate(({ ending }) => ending)).toEqual({
    currentTime: expect.closeTo(durationSec!, -0.3),
    videoWidth: 640,
  });
});
