import { reports } from '../server/src/moderation/tables';
import { openBusiness, signIn, startThread } from '../testing/scenarios';
import { tap, titled } from './support/account';
import {
  expectGreetings,
  greetingButton,
  holdRequests,
  UPLOADS,
} from './support/business';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { recordDraft, sendDraft } from './support/recorder';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const PROMPT = 'Where the water <b>spills</b> & each downspout';

test('one tap plays a category, which goes into the Recorder and leads back to its thread', async ({
  product,
  openAs,
}) => {
  const categories = ['Roof repair', 'Skylights', 'Gutters', 'New roof'];
  const { holder, company, greetings } = await openBusiness(product.url, {
    categories,
  });
  const gutters = greetings[2]!;
  await holder.ok('PATCH', `/greetings/${gutters.id}`, { prompt: PROMPT });
  const page = await openAs(
    await signIn(product.url),
    `/c/${company.slug}`,
    SMALL_PHONE
  );

  await expect(titled(page, 'Ridgeline Roofing')).toBeVisible();
  await expect(shown(page, 'Austin, TX')).toBeVisible();
  await expectGreetings(page, categories);
  await greetingButton(page, 'Gutters').click();
  expect((await expectVideoPlaying(page)).src).toContain(gutters.video.id);
  await expect(page).toHaveURL(`/c/${company.slug}/${gutters.id}`);
  await expect(shown(page, PROMPT)).toBeInViewport();
  await expect(button(page, 'Record Video Reply')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  const release = await holdRequests(page, UPLOADS);
  await tap(page, 'Record Video Reply');
  await expect(button(page, 'Start recording')).toBeVisible();
  await expect(shown(page, PROMPT)).toBeVisible();
  await recordDraft(page);
  await sendDraft(page);
  await tap(page, 'Back');
  const row = page.getByTestId('conversation-row').filter({ visible: true });
  await expect(row).toContainText(/Gutters.*Sending/);
  release();
  await expect(row).toContainText(/Gutters.*Open/);
  await row.click();
  await expect(page).toHaveURL(/\/t\//);
});

test("a category's shared link survives a rename, and opens the company once it is gone", async ({
  product,
  openAs,
}) => {
  const { holder, greetings } = await openBusiness(product.url, {
    categories: ['Roof repair', 'Skylights', 'New roof', 'Gutters'],
  });
  const gutters = `/greetings/${greetings[3]!.id}`;
  const page = await openAs(holder, '/app/greetings', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await greetingButton(page, 'Gutters').click();
  await tap(page, "Share this category's link");
  await tap(page, 'OK');
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  const link = shared.replace(
    'Send Ridgeline Roofing a video about Gutters: ',
    ''
  );

  await tap(page, 'Close');
  await tap(page, 'See it as a customer');
  await expect(shown(page, "You can't send to your own mailbox")).toBeVisible();
  await expect(button(page, 'Record Video Reply')).toBeDisabled();

  await holder.ok('PATCH', gutters, { categoryName: 'Downspouts' });
  await holder.ok('PUT', '/me/company', { slug: 'ridgeline' });
  const customer = await openAs(await signIn(product.url), link, SMALL_PHONE);
  await expect(button(customer, 'Play Downspouts greeting')).toBeInViewport({
    ratio: 1,
  });
  await expect(shown(customer, 'About: Downspouts')).toBeVisible();

  await holder.ok('DELETE', gutters);
  await customer.reload();
  await expectGreetings(customer, ['Roof repair', 'Skylights', 'New roof']);
  await expect(
    shown(customer, 'That category is no longer offered')
  ).toBeVisible();
  await expect(button(customer, /^Play /)).toBeHidden();
  await expect(shown(customer, 'About:')).toBeHidden();
});

test('the page says what would refuse a send: five open threads, an ended plan, no company', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url, {
    company: { contactPhone: '(512) 555-0147', channels: { call: true } },
  });
  const caller = await signIn(product.url);
  await Promise.all([1, 2, 3, 4, 5].map(() => startThread(caller, business)));
  const page = await openAs(caller, `/c/${business.company.slug}`);
  const rows = page.getByTestId('conversation-row').filter({ visible: true });

  await expect(shown(page, 'You have 5 open conversations')).toBeVisible();
  await expect(rows).toHaveCount(2);
  await tap(page, 'Show more');
  await expect(rows).toHaveCount(5);

  await business.holder.ok('PATCH', '/me/company/subscription', {
    renews: false,
  });
  product.clock.advanceDays(32);
  await page.reload();
  await expect(
    titled(page, 'This mailbox is not accepting messages')
  ).toBeVisible();
  await expect(
    button(page, /^(Call|Record Video Reply|Roof repair)/)
  ).toHaveCount(0);
  await expect(rows).toHaveCount(2);
  await expectAccessible(page);

  // The copy that the device saved must not outlive the company.
  await business.holder.ok('DELETE', '/me');
  await page.reload();
  await expect(titled(page, 'Company not found')).toBeVisible();
  await tap(page, 'Go to home');
  await expect(page).toHaveURL('/app/find');
});

test('a wide window has the greeting beside the company, and the page can be reported', async ({
  product,
  openAs,
}) => {
  const { holder, company, greetings } = await openBusiness(product.url, {
    plan: 'single',
  });
  const prompt = 'The leak\nThe attic';
  await holder.ok('PATCH', `/greetings/${greetings[0]!.id}`, { prompt });
  const page = await openAs(await signIn(product.url), `/c/${company.slug}`, {
    viewport: { width: 1440, height: 900 },
  });
  const lines = shown(page, 'The leak');
  expect(await lines.innerText()).toBe(prompt);
  const name = (await titled(page, company.name).boundingBox())!;
  expect((await lines.boundingBox())!.x).toBeGreaterThan(name.x + name.width);
  await expectAccessible(page);

  await tap(page, 'Report this business');
  await page.getByLabel('What is wrong?').fill('Not a real roofer');
  await tap(page, 'Send report');
  await expect(shown(page, 'Report sent')).toBeVisible();
  expect(await product.platform.db.select().from(reports)).toMatchObject([
    { companyId: company.id, reason: 'Not a real roofer' },
  ]);
});
