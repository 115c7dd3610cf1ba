import { generateClip } from '../../testing/clips';
import { openBusiness, signIn } from '../../testing/scenarios';
import { tab, tap } from '../support/account';
import {
  expectGreetings,
  longDate,
  nameNewGreeting,
  savedGreetings,
} from '../support/business';
import { expectAccessible, expectVideoPlaying } from '../support/checks';
import { expect, test } from '../support/fixtures';
import { button, field, shown } from '../support/locators';
import { pickGalleryFile, recordDraft, sendDraft } from '../support/recorder';

test('acceptance 2: Single Box publish', async ({ product, openAs }) => {
  const { holder } = await openBusiness(product.url, {
    plan: 'single',
    categories: [],
  });
  const customer = await openAs(await signIn(product.url));
  await expect(shown(customer, 'No businesses yet')).toBeVisible();

  const page = await openAs(holder, '/app/greetings');
  await expect(shown(page, '0 of 1 used')).toBeVisible();
  await tap(page, 'Add greeting');
  await expect(field(page, 'What to show us (optional)')).toBeVisible();
  await expect(field(page, 'Category name')).toBeHidden();
  await tap(page, 'Record');
  await recordDraft(page, 40);
  await sendDraft(page);

  await expect(page.getByTestId('greeting')).toContainText(/0:(39|4\d)/, {
    timeout: 90_000,
  });
  await expect(shown(page, '1 of 1 used')).toBeVisible();
  expect(await savedGreetings(holder)).toMatchObject([
    { position: 1, categoryName: null, video: { status: 'ready' } },
  ]);

  await customer.reload();
  await tap(customer, /Ridgeline Roofing/);
  await expect(button(customer, /^Play /)).toHaveCount(1);
  await tap(customer, 'Play Ridgeline Roofing greeting');
  await expectVideoPlaying(customer);
});

test('acceptance 3: Tree Box limit', async ({ product, openAs }) => {
  const categories = Array.from(
    { length: 10 },
    (_, index) => `Job ${index + 1}`
  );
  const { holder } = await openBusiness(product.url, { categories });
  const page = await openAs(holder, '/app/greetings');
  await expectGreetings(page, categories);

  await expect(shown(page, '10 of 10 used')).toBeVisible();
  await expect(button(page, 'Add greeting')).toBeDisabled();
  await button(page, 'Add greeting').click({ force: true });
  await expect(shown(page, 'Plan limit reached (10)')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
});

test('acceptance 5: Long gallery clip', async ({ product, openAs }) => {
  const { holder } = await openBusiness(product.url, { categories: [] });
  const sixMinutes = await generateClip({
    seconds: 360,
    width: 64,
    height: 64,
    fps: 1,
  });
  const page = await openAs(holder, '/app/greetings', { permissions: [] });
  const uploads: string[] = [];
  page.on('request', request => {
    if (request.url().includes('/videos')) uploads.push(request.url());
  });

  await nameNewGreeting(page, 'Gutters');
  await pickGalleryFile(page, sixMinutes, () =>
    tap(page, 'Upload from gallery')
  );
  await expect(
    shown(page, 'That video is 6:00 long. The limit is 5:00.')
  ).toBeVisible();
  expect(uploads).toEqual([]);

  // A shorter one goes through under the same name, with no camera allowed.
  await pickGalleryFile(page, await generateClip());
  await sendDraft(page);
  await expectGreetings(page, ['Gutters']);
});

test('acceptance 8: Channel toggles', async ({ product, openAs }) => {
  const { holder, company } = await openBusiness(product.url, {
    company: {
      contactPhone: '(512) 555-0147',
      smsNumber: '(512) 555-0163',
      contactEmail: 'office@ridgeline.example',
      channels: { call: true, email: true, sms: true },
    },
  });
  const customer = await openAs(
    await signIn(product.url),
    `/c/${company.slug}`
  );
  const channels = button(customer, /^(Call|Email|SMS|Record Video Reply)/);
  await expect(channels).toHaveText([
    /Call/,
    /Email/,
    /SMS/,
    /Record Video Reply/,
  ]);

  const page = await openAs(holder, '/app/company');
  const turnOff = async (...names: string[]) => {
    for (const name of names) {
      await page.getByRole('switch', { name, exact: true }).click();
    }
    await tap(page, 'Save changes');
    await expect(button(page, 'Save changes')).toBeHidden();
    await customer.reload();
  };
  await turnOff('Call', 'SMS');
  await expect(channels).toHaveText([/Email/, /Record Video Reply/]);
  await turnOff('Email');
  await expect(channels).toHaveText([/Record Video Reply/]);
});

test('acceptance 12: Plan change timing', async ({ product, openAs }) => {
  const categories = ['Roof repair', 'Gutters', 'Skylights'];
  const { holder, company } = await openBusiness(product.url, { categories });
  const { currentPeriodEnd } = await holder.ok(
    'GET',
    '/me/company/subscription'
  );
  const date = longDate(currentPeriodEnd);

  const page = await openAs(holder, '/app/greetings');
  await tap(page, 'Plan: Tree Box');
  await tap(page, 'Change to Single Box');
  await expect(page.getByRole('dialog')).toContainText(
    `Takes effect on ${date}`
  );
  await expectAccessible(page);
  await tap(page, 'Confirm test purchase');
  await expect(page.getByTestId('current-plan')).toContainText(
    `Changing to Single BoxTakes effect on ${date}`
  );

  await tap(page, 'Back');
  await tab(page, 'Greetings').click();
  await expect(shown(page, `Single Box starts on ${date}`)).toBeVisible();
  await expect(shown(page, 'Only "Roof repair" will remain')).toBeVisible();
  await expectGreetings(page, categories);

  product.clock.set(new Date(Date.parse(currentPeriodEnd) - 60_000));
  const customer = await openAs(
    await signIn(product.url),
    `/c/${company.slug}`
  );
  await expectGreetings(customer, categories);

  product.clock.set(new Date(currentPeriodEnd));
  await customer.reload();
  await expect(
    button(customer, 'Play Ridgeline Roofing greeting')
  ).toBeVisible();
  await expectGreetings(customer, []);
});
