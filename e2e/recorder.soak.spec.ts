import {
  type Company,
  type Page as List,
  type Thread,
  threadPath,
} from '@voicemail/contract';
import { openBusiness, signIn } from '../testing/scenarios';
import { expect, test } from './support/fixtures';
import {
  playToEnd,
  recorderPath,
  secondsFilmed,
  sendDraft,
  startFilming,
  turnCamera,
} from './support/recorder';
import { allMessages } from './support/slowLink';

// With DEMO_URL set to the address of `npm run demo`, these film for its roofer.
const { DEMO_URL } = process.env;

const RUNS = [
  { name: 'turned half-way', isTurned: true, frozenMs: 0, leastSeconds: 299 },
  // The page can't stop the recorder until 5:07, and gives up its last chunks.
  {
    name: 'with the page frozen at the end',
    isTurned: false,
    frozenMs: 10_000,
    leastSeconds: 290,
  },
];

for (const { name, isTurned, frozenMs, leastSeconds } of RUNS) {
  test(`filming past 5:00 in real time stops, sends and plays to its last second: ${name}`, async ({
    product,
    openAs,
  }) => {
    const url = DEMO_URL ?? product.url;
    if (!DEMO_URL) await openBusiness(url, { owner: 'business' });
    const holder = await signIn(url, 'business');
    const { slug } = await holder.ok<Company>('GET', '/me/company');
    const caller = await signIn(url);
    const page = await openAs(
      caller,
      url + recorderPath({ purpose: 'thread', slug })
    );
    const filmUntil = (seconds: number) =>
      expect
        .poll(() => secondsFilmed(page), { timeout: 330_000, intervals: [250] })
        .toBeGreaterThanOrEqual(seconds);

    await startFilming(page, 1);
    await filmUntil(150);
    if (isTurned) await turnCamera(page);
    await filmUntil(297);
    await page.evaluate(ms => {
      for (const until = Date.now() + ms; Date.now() < until;);
    }, frozenMs);
    await expect(page.getByText('stopped at the 5:00 limit')).toBeVisible();
    await sendDraft(page);
    await expect
      .poll(() => allMessages(caller), { timeout: 400_000 })
      .toHaveLength(1);

    const { durationSec, sizeBytes } = (await allMessages(caller))[0]!.video!;
    expect(durationSec).toBeGreaterThanOrEqual(leastSeconds);
    expect(durationSec).toBeLessThanOrEqual(300);
    expect(sizeBytes).toBeLessThan(100e6);

    const [thread] = (await caller.ok<List<Thread>>('GET', '/threads')).items;
    const inbox = await openAs(holder, url + threadPath(thread!.id));
    const lastSecond = await playToEnd(inbox, /^Play video/);
    console.log(`${name}: ${sizeBytes} bytes, played to ${lastSecond} s`);
    expect(lastSecond).toBeGreaterThan(durationSec! - 1);
  });
}
