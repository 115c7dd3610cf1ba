import type { SignIn } from '@voicemail/contract';
import { ApiClient } from '../testing/apiClient';
import { Account, openBusiness, signIn } from '../testing/scenarios';
import { tab, tap } from './support/account';
import {
  buy,
  expectGreetings,
  greetingButton,
  longDate,
  savedGreetings,
} from './support/business';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { googleIdToken, testWithGoogle } from './support/googleMode';

const SUBSCRIPTION = '/me/company/subscription';

test('purchase, change, cancel, grace and lapse', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url, { plan: null });
  const page = await openAs(holder, '/app/plan');
  const current = page.getByTestId('current-plan');
  const sheet = page.getByRole('dialog', { name: 'Test purchase' });

  await tap(page, 'Subscribe to Single Box');
  await expect(sheet).toContainText(
    /No payment is taken.*1 greeting.*3 replies/
  );
  await tap(page, 'Cancel');
  await tap(page, 'Restore purchases');
  await expect(
    page.getByRole('dialog', { name: 'Nothing to restore' })
  ).toBeVisible();
  await tap(page, 'OK');
  expect((await holder.call('GET', SUBSCRIPTION)).status).toBe(404);

  await buy(page, 'Subscribe to Single Box');
  await expect(current).toContainText('Single BoxActive');
  const bought = await holder.ok('GET', SUBSCRIPTION);
  const date = longDate(bought.currentPeriodEnd);
  await expect(current).toContainText(`Renews on ${date}`);
  await expectAccessible(page);

  await tap(page, 'Restore purchases');
  await expect(
    page.getByRole('dialog', { name: 'Purchase restored' })
  ).toContainText('Single Box: Active');
  await tap(page, 'OK');

  await buy(page, 'Change to Tree Box');
  await tap(page, 'Keep Single Box');
  await expect(button(page, 'Change to Tree Box')).toBeVisible();
  await tap(page, 'Cancel plan');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel plan' })
    .click();
  await expect(current).toContainText(`Ends on ${date}`);
  await tap(page, 'Keep my plan');
  await expect(current).toContainText(`Renews on ${date}`);
  expect(await holder.ok('GET', SUBSCRIPTION)).toEqual(bought);

  await holder.ok('PATCH', SUBSCRIPTION, { renewalFails: true });
  product.clock.advanceDays(33);
  const { graceEndsAt } = await holder.ok('GET', SUBSCRIPTION);
  await page.goto('/app/inbox');
  await expect(
    shown(page, `Your mailbox closes on ${longDate(graceEndsAt)}`)
  ).toBeVisible();
  await tap(page, 'Renew your plan');
  await expect(current).toContainText('Grace period');
  await buy(page, 'Subscribe to Single Box');
  await expect(current).toContainText('Single BoxActive');

  await holder.ok('PATCH', SUBSCRIPTION, { renewalFails: true });
  product.clock.advanceDays(40);
  await page.goto('/app/greetings');
  await expect(button(page, 'Add greeting')).toBeDisabled();
  await tab(page, 'Company').click();
  await expect(shown(page, 'your plan has ended')).toBeVisible();
  await tap(page, /Plan\s*Single Box · Lapsed/);
  await tap(page, 'Subscribe to Tree Box');
  await expect(sheet).toContainText('Starts today');
  await tap(page, 'Confirm test purchase');
  await expect(current).toContainText('Tree BoxActive');
});

test('a downgrade hides greetings from every route, and an upgrade restores them', async ({
  product,
  openAs,
}) => {
  const { holder, company, greetings } = await openBusiness(product.url, {
    categories: ['Roof repair', 'Gutters', 'Skylights'],
  });
  await holder.ok('POST', SUBSCRIPTION, { plan: 'single' });
  product.clock.advanceDays(32);
  const erasure = longDate((await savedGreetings(holder))[1]!.hiddenUntil!);

  const page = await openAs(holder, '/app/greetings');
  await expect(
    button(page, `Gutters, 0:02, Erased on ${erasure}`)
  ).toBeVisible();
  await expectGreetings(page, ['Roof repair']);
  await expect(shown(page, 'Plan limit reached (1)')).toBeVisible();

  const customer = await openAs(
    await signIn(product.url),
    `/c/${company.slug}/${greetings[1]!.id}`
  );
  await expect(button(customer, /^Play /)).toHaveAccessibleName(
    'Play Ridgeline Roofing greeting'
  );
  await expect(shown(customer, 'Gutters')).toBeHidden();

  await greetingButton(page, 'Skylights').click();
  await tap(page, /Show this one instead/);
  await expectGreetings(page, ['Skylights']);

  await tap(page, 'Plan: Single Box');
  await buy(page, 'Change to Tree Box');
  await expect(shown(page, 'Changing to Tree Box')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'These come back with Tree Box on')).toBeVisible();

  product.clock.advanceDays(32);
  for (const viewer of [page, customer]) {
    await viewer.reload();
    await expectGreetings(viewer, ['Skylights', 'Roof repair', 'Gutters']);
  }
});

test('each sheet says all that it will do, and each screen gives the date', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url, { plan: 'single' });
  const date = longDate(
    (await holder.ok('GET', SUBSCRIPTION)).currentPeriodEnd
  );
  const page = await openAs(holder, '/app/greetings');
  const dialog = page.getByRole('dialog');
  async function expectOnBothTabs(words: string) {
    await tap(page, 'Back');
    await tab(page, 'Greetings').click();
    await expect(page.getByRole('status').getByText(words)).toBeVisible();
    await tab(page, 'Company').click();
    await tap(page, new RegExp(`Single Box · ${words}`));
  }

  await tap(page, 'Plan: Single Box');
  await buy(page, 'Change to Tree Box');
  await expectOnBothTabs(`Tree Box starts on ${date}`);
  await tap(page, 'Cancel plan');
  await expect(dialog).toContainText('Your change to Tree Box is dropped');
  await dialog.getByRole('button', { name: 'Cancel plan' }).click();
  await expectOnBothTabs(`Ends on ${date}`);
  await tap(page, 'Change to Tree Box');
  await expect(dialog).toContainText(
    `undoes your cancel. Your plan renews on ${date}`
  );
});

test('the date on which hidden greetings go is the same everywhere', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url, {
    categories: ['Roof repair', 'Gutters', 'Skylights'],
  });
  const page = await openAs(holder, '/app/plan');
  const dialog = page.getByRole('dialog');
  await tap(page, 'Change to Single Box');
  const [promise] = /erased on \w+ \d+, \d+/.exec(await dialog.innerText())!;
  await tap(page, 'Confirm test purchase');
  await expect(shown(page, 'Changing to Single Box')).toBeVisible();

  product.clock.advanceDays(32);
  const { hiddenUntil } = (await savedGreetings(holder))[1]!;
  expect(promise).toBe(`erased on ${longDate(hiddenUntil!)}`);
  await page.reload();
  await expect(page.getByTestId('current-plan')).toContainText(promise);
  await tap(page, 'Cancel plan');
  await expect(dialog).toContainText(promise);
  await dialog.getByRole('button', { name: 'Cancel plan' }).click();
  await expect(button(page, 'Keep my plan')).toBeVisible();

  product.clock.advanceDays(84);
  await page.reload();
  await expect(page.getByTestId('current-plan')).toContainText(
    new RegExp(`Your plan ended.*${promise}`)
  );
  await tap(page, 'Subscribe to Single Box');
  await expect(dialog).toContainText(promise);
});

testWithGoogle.describe('with test purchases off', () => {
  testWithGoogle.use({
    serverEnv: {
      OPERATOR_CONTACT: 'plans@operator.example',
      TREE_BOX_PRICE: '$49 a month',
    },
  });

  testWithGoogle(
    "Subscribe gives the operator's address",
    async ({ product, openAs }) => {
      const { token, user } = await new ApiClient(product.url).ok<SignIn>(
        'POST',
        '/auth/google',
        {
          idToken: await googleIdToken(),
        }
      );
      const holder = new Account(product.url, token, user);
      await holder.ok('PUT', '/me', {
        role: 'holder',
        phone: '(512) 555-0147',
      });
      await holder.ok('PUT', '/me/company', {
        name: 'Ridgeline Roofing',
        serviceType: 'Roofing',
        city: 'Austin',
        state: 'TX',
      });
      const page = await openAs(holder, '/app/plan');
      await expect(shown(page, '$49 a month')).toBeVisible();
      await tap(page, 'Subscribe to Tree Box');
      await expect(
        shown(page, 'Contact plans@operator.example to get Tree Box.')
      ).toBeVisible();
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  );
});
