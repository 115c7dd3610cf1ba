import type { Message, Page as List, Thread } from '@voicemail/contract';
import { openBusiness, signIn } from '../testing/scenarios';
import { expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { recorderPath, sendDraft, startFilming } from './support/recorder';

const RUNS = [
  { name: 'on time', frozenMs: 0, leastSeconds: 299 },
  // The page can't stop the recorder until 5:07, and gives up its last pieces.
  {
    name: 'with the page frozen at the end',
    frozenMs: 10_000,
    leastSeconds: 290,
  },
];

for (const { name, frozenMs, leastSeconds } of RUNS) {
  test(`filming past 5:00 in real time stops, sends and plays: ${name}`, async ({
    product,
    openAs,
  }) => {
    const { company, holder, greetings } = await openBusiness(product.url);
    const page = await openAs(
      await signIn(product.url),
      recorderPath({
        purpose: 'thread',
        slug: company.slug,
        greetingId: greetings[0]!.id,
      })
    );
    await startFilming(page, 1);
    await page.waitForFunction(
      () =>
        /0:0[0-3]/.test(document.querySelector('[role=timer]')!.textContent!),
      null,
      { polling: 250, timeout: 330_000 }
    );
    await page.evaluate(ms => {
      for (const until = Date.now() + ms; Date.now() < until;);
    }, frozenMs);
    await expect(page.getByText('stopped at the 5:00 limit')).toBeVisible();
    await sendDraft(page);

    const inbox = await openAs(holder);
    await button(inbox, /Unread, Roof repair/).click({ timeout: 300_000 });
    await button(inbox, /^Play video/).click();
    await expectVideoPlaying(inbox);

    const [thread] = (await holder.ok<List<Thread>>('GET', '/threads')).items;
    const { items } = await holder.ok<List<Message>>(
      'GET',
      `/threads/${thread!.id}/messages`
    );
    const { durationSec, sizeBytes } = items[0]!.video!;
    console.log(`${name}: ${durationSec} s, ${sizeBytes} bytes`);
    expect(durationSec).toBeGreaterThanOrEqual(leastSeconds);
    expect(durationSec).toBeLessThanOrEqual(300);
    expect(sizeBytes).toBeLessThan(100e6);
  });
}
