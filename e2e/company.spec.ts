import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addGreeting, openBusiness, signIn } from '../testing/scenarios';
import { savedText, tab, tap } from './support/account';
import { buy } from './support/business';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';

async function choose(page: Page, label: string, option: string) {
  await tap(page, new RegExp(`^${label}:`));
  await page.getByRole('radio', { name: option, exact: true }).click();
}

const toggle = (page: Page, name: string) =>
  page.getByRole('switch', { name: new RegExp(`^${name}`) });

test('a new business is led from company to plan to greeting to its link', async ({
  product,
  openAs,
}) => {
  const holder = await signIn(product.url, undefined, { role: 'holder' });
  const page = await openAs(holder, '/', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const expectStanding = async (line: string) => {
    await tab(page, 'Company').click();
    await expect(shown(page, line)).toBeVisible();
  };

  await tap(page, 'Set up your company');
  await field(page, 'Company name').fill('  Río   Plumbing ');
  await tap(page, 'Create company');
  await expect(shown(page, 'Check: Service type, City, State.')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Service type', 'Plumbing');
  await field(page, 'City').fill('Waco');
  await choose(page, 'State', 'Texas');
  await tap(page, 'Create company');

  await expect(button(page, 'Subscribe to Single Box')).toBeVisible();
  await tap(page, 'Back');
  await expectStanding("Customers can't find you yet: you have no plan.");
  await tab(page, 'Greetings').click();
  await tap(page, 'Choose a plan');
  await buy(page, 'Subscribe to Single Box');
  await tap(page, 'Add your first greeting');
  await expect(shown(page, 'No greetings yet')).toBeVisible();
  await expectStanding('you have no greeting yet');

  await addGreeting(holder);
  await expectStanding('Customers can find you in the directory');
  await tab(page, 'Inbox').click();
  await tap(page, 'Share your link');
  await tap(page, 'OK');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Send Río Plumbing a video: ${product.url}/c/rio-plumbing`
  );
});

test('every field saves, and typed text outlasts refetches, failures and a restart', async ({
  product,
  openAs,
}) => {
  await openBusiness(product.url, { plan: null, company: { slug: 'taken' } });
  const { holder } = await openBusiness(product.url);
  const page = await openAs(holder, '/app/company');

  await expect(toggle(page, 'Call')).toBeDisabled();
  await expect(toggle(page, 'Video')).toBeDisabled();
  await expect(toggle(page, 'Video')).toBeChecked();
  await field(page, 'Business phone').fill('+1 416 555 0123');
  await field(page, 'Email address').fill(' Office@Ridgeline.example ');
  await field(page, 'SMS number').fill('+1 (512) 555-0163');
  await field(page, 'Direct link').fill('Taken');
  for (const name of ['Call', 'Email', 'List in the directory']) {
    await toggle(page, name).click();
  }
  await tap(page, 'Save changes');
  await expect(
    shown(page, 'Only US phone numbers are accepted.')
  ).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Business phone').fill('512.555.0147');
  await tap(page, 'Save changes');
  await expect(shown(page, 'That link is taken.')).toBeVisible();
  await field(page, 'Direct link').fill('Ridgeline ATX');

  await holder.ok('PUT', '/me/company', { city: 'Waco' });
  await expect(field(page, 'City')).toHaveValue('Waco');
  await page.route('**/me/company', route =>
    route.request().method() === 'PUT' ? route.abort() : route.fallback()
  );
  await tap(page, 'Save changes');
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await page.unroute('**/me/company');
  await expect.poll(() => savedText(page)).toContain('Ridgeline ATX');
  await page.reload();
  await tap(page, 'Save changes');

  await expect(shown(page, 'your directory listing is off')).toBeVisible();
  await expect(field(page, 'Direct link')).toHaveValue('ridgeline-atx');
  expect(await holder.ok('GET', '/me/company')).toMatchObject({
    city: 'Waco',
    contactPhone: '+15125550147',
    contactEmail: 'office@ridgeline.example',
    smsNumber: '+15125550163',
    channels: { call: true, email: true, sms: false, video: true },
    listed: false,
  });

  await field(page, 'Business phone').fill('');
  await expect(toggle(page, 'Call')).not.toBeChecked();
  await tap(page, 'Discard');
  await expect(field(page, 'Business phone')).toHaveValue('(512) 555-0147');
  await expect(toggle(page, 'Call')).toBeChecked();
});

test('a logo reaches the Company Page, a bad file is refused, and the QR code downloads', async ({
  product,
  openAs,
}) => {
  const { holder, company } = await openBusiness(product.url);
  const page = await openAs(holder, '/app/company');
  const pick = async (buffer: Buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await tap(page, 'Add a logo');
    await (
      await chooser
    ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  };
  const logoWidth = () =>
    page
      .locator('img[src*="/logos/"]')
      .filter({ visible: true })
      .evaluate((image: HTMLImageElement) => image.naturalWidth);

  await pick(Buffer.from('not a picture'));
  await tap(page, 'Save changes');
  await expect(page.getByRole('alert').first()).toHaveText(
    /^Choose a JPEG, PNG, WebP or HEIC/
  );
  await tap(page, 'Discard');
  await pick(Buffer.alloc(10_000_001));
  await expect(page.getByRole('alert')).toHaveText(
    'That image is over the 10 MB limit.'
  );
  const create = {
    width: 1200,
    height: 300,
    channels: 3,
    background: 'teal',
  } as const;
  await pick(await sharp({ create }).png().toBuffer());
  await tap(page, 'Save changes');
  await expect.poll(logoWidth).toBeGreaterThan(0);
  await expect(page.locator('img[src*="/logos/"]')).toHaveCSS(
    'object-fit',
    'contain'
  );

  await tap(page, 'QR code');
  await expectAccessible(page);
  const saving = page.waitForEvent('download');
  await tap(page, 'Share QR code');
  const download = await saving;
  expect(download.suggestedFilename()).toBe(`${company.slug}-qr.png`);
  expect((await sharp(await download.path()).metadata()).format).toBe('png');

  await page.goto(`/c/${company.slug}`);
  await expect(button(page, 'Record Video Reply')).toBeVisible();
  await expect.poll(logoWidth).toBeGreaterThan(0);
  await page.goto('/app/company');
  await tap(page, 'Remove logo');
  await tap(page, 'Discard');
  await expect.poll(logoWidth).toBeGreaterThan(0);
  await tap(page, 'Remove logo');
  await tap(page, 'Save changes');
  await expect(button(page, 'Save changes')).toBeHidden();
  await expect(button(page, 'Add a logo')).toBeVisible();
  expect((await holder.ok('GET', '/me/company')).logoUrl).toBeNull();
});

test('the form takes a number, a trade and Enter as people type them', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url, {
    company: { smsNumber: '512 555 0163' },
  });
  const page = await openAs(holder, '/app/company');

  const sms = field(page, 'SMS number');
  await sms.focus();
  await sms.evaluate((input: HTMLInputElement) =>
    input.setSelectionRange(4, 4)
  );
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('415');
  await expect(sms).toHaveValue('(415) 555-0163');

  await choose(page, 'Service type', 'Other');
  await field(page, 'Your trade').pressSequentially('Roofing and tile');
  await field(page, 'Business phone').pressSequentially('512-555-0147 ext 204');
  await page.keyboard.press('Enter');

  await expect(field(page, 'Business phone')).toHaveValue(
    '(512) 555-0147 ext. 204'
  );
  expect(await holder.ok('GET', '/me/company')).toMatchObject({
    serviceType: 'Roofing and tile',
    smsNumber: '+14155550163',
    contactPhone: '+15125550147',
    contactPhoneExtension: '204',
  });
});

test('only a link that works is shared, also as a sign and as a button', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url, { plan: null });
  const page = await openAs(holder, '/app/company', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const ways = [
    'Share link',
    'QR code',
    'Sign to print',
    'Button for your website',
  ].map(name => button(page, name));

  for (const way of ways) await expect(way).toBeDisabled();
  await holder.ok('POST', '/me/company/subscription', { plan: 'single' });
  for (const way of ways) await expect(way).toBeEnabled();
  await field(page, 'Direct link').fill('ridgeline-atx');
  for (const way of ways) await expect(way).toBeDisabled();
  await tap(page, 'Save changes');

  const opening = page.context().waitForEvent('page');
  await tap(page, 'Sign to print');
  const sign = await opening;
  await expect(sign.getByRole('main')).toContainText(
    /Ridgeline Roofing[^]*\/c\/ridgeline-atx/
  );
  await expect(sign.getByAltText(/QR code/)).not.toHaveJSProperty(
    'naturalWidth',
    0
  );
  await sign.close();

  await tap(page, 'Button for your website');
  await tap(page, 'Copy HTML');
  await tap(page, 'OK');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `<a href="${product.url}/c/ridgeline-atx"`
  );
});

test("the browser's Back closes a sheet, and the next one leaves the screen", async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url);
  const page = await openAs(holder, '/app/company');
  await tap(page, /Plan\s*Tree Box/);
  await tap(page, 'Change to Single Box');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/\/app\/plan$/);
  await expect(page.getByTestId('current-plan')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Company name')).toBeVisible();
});

test('a screen says when it shows the cache, until Try again gets an answer', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url);
  const page = await openAs(holder, '/app/company');
  await expect.poll(() => savedText(page)).toContain('Roof repair');
  await page.route(/\/(greetings|me\/company.*)$/, route =>
    route.request().isNavigationRequest() ? route.fallback() : route.abort()
  );
  await page.reload();

  const notice = page
    .getByRole('status')
    .getByText('No answer from the server');
  await expect(notice).toBeVisible();
  await expect(field(page, 'Company name')).toHaveValue('Ridgeline Roofing');
  await tab(page, 'Greetings').click();
  await expect(button(page, /^Roof repair/)).toBeVisible();
  await expect(notice).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await expect(async () => {
    if (await notice.isVisible())
      await button(page, 'Try again').click({ timeout: 2000 });
    await expect(notice).toBeHidden({ timeout: 2000 });
  }).toPass();
});
