import type { Message, Page as List, Thread } from '@voicemail/contract';
import { addGreeting, openBusiness, signIn } from '../../testing/scenarios';
import { expect, test } from '../support/fixtures';
import { button } from '../support/locators';
import {
  expectDraftPlays,
  recorderPath,
  secondsFilmed,
  sendButton,
  sendDraft,
  startFilming,
} from '../support/recorder';

// These two move the page's clock, so their files are a few seconds long.
// recorder.soak.spec.ts films the whole five minutes.

test('acceptance 4: Length limit', async ({ product, openAs }) => {
  const { company } = await openBusiness(product.url);
  const caller = await signIn(product.url);
  const page = await openAs(caller, '/health');
  await page.clock.install();
  await page.goto(recorderPath({ purpose: 'thread', slug: company.slug }));
  await expect(page.getByRole('timer')).toHaveText('5:00');

  await startFilming(page);
  const warning = page.getByText('Almost out of time');
  await expect(warning).toBeHidden();
  await page.clock.fastForward('04:28');
  await expect(warning).toBeVisible();

  // The timer now fires a minute late, as in a throttled tab, so only what was
  // stored by then is kept.
  await page.clock.fastForward('01:30');
  await expect(page.getByText('stopped at the 5:00 limit')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  await expectDraftPlays(page);

  const declared = page.waitForRequest('**/videos');
  await sendDraft(page);
  expect((await declared).postDataJSON().durationSec).toBeLessThanOrEqual(300);
  await expect
    .poll(async () => (await caller.ok<List<Thread>>('GET', '/threads')).items)
    .toHaveLength(1);
});

test('acceptance 6: Category reply', async ({ product, openAs }) => {
  const { company, holder } = await openBusiness(product.url, {
    categories: ['Gutters'],
  });
  const prompt = 'The stain indoors, then the roof from the street';
  await addGreeting(holder, { categoryName: 'Roof repair', prompt });
  const caller = await signIn(product.url, 'customer');
  const inbox = await openAs(holder);
  const page = await openAs(caller, '/health');
  await page.clock.install();
  await page.goto(`/c/${company.slug}`);

  await button(page, /Roof repair/).click();
  await button(page, 'Record Video Reply').click();
  await expect(page.getByText(`What to show us: ${prompt}`)).toBeVisible();
  await startFilming(page);
  await page.clock.fastForward('00:58');
  await expect.poll(() => secondsFilmed(page)).toBeGreaterThanOrEqual(60);
  await button(page, 'Stop recording').click();

  await expect(
    page.getByText(
      'Ridgeline Roofing will see your name and phone number: Test Customer, (415) 555-0132.'
    )
  ).toBeVisible();
  await page.getByRole('textbox').fill('It drips when it rains');
  // Two taps with no render between them.
  await sendButton(page).evaluate((send: HTMLElement) => {
    send.click();
    send.click();
  });
  await expect(page).toHaveURL(/\/t\//);

  await expect(inbox.getByTestId('conversation-row')).toHaveAccessibleName(
    /Test Customer, Unread, Roof repair/
  );
  const { items } = await holder.ok<List<Thread>>('GET', '/threads');
  expect(items).toMatchObject([{ categoryName: 'Roof repair', unread: true }]);
  const messages = await holder.ok<List<Message>>(
    'GET',
    `/threads/${items[0]!.id}/messages`
  );
  expect(messages.items).toMatchObject([
    { kind: 'video', text: 'It drips when it rains' },
  ]);
});
