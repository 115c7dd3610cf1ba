import { openBusiness, signIn } from '../../testing/scenarios';
import {
  finishOnboarding,
  signUpAs,
  tab,
  tap,
  titled,
} from '../support/account';
import { expectAccessible } from '../support/checks';
import { expect, test } from '../support/fixtures';

test('acceptance 1: Empty directory', async ({ page }) => {
  await page.goto('/');
  await signUpAs(page, 'Customer');
  await expect(tab(page, 'Find')).toHaveAttribute('aria-selected', 'true');
  await expect(titled(page, 'No businesses yet')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 9: Direct link', async ({ page, product }) => {
  const { company } = await openBusiness(product.url);
  await page.goto(`/c/${company.slug}`);
  await expect(titled(page, company.name)).toBeVisible();
  await tap(page, 'Continue as Test Customer');
  await expect(
    page.getByText(`You're writing to ${company.name}`)
  ).toBeVisible();
  await expect(
    page.getByRole('radio', { name: /I'm a customer/ })
  ).toBeChecked();
  await page.reload();
  await finishOnboarding(page);

  await expect(titled(page, company.name).first()).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Roof repair/ })
  ).toBeVisible();
  await expect(page).toHaveURL(`/c/${company.slug}`);
  await tap(page, 'Back');
  await expect(titled(page, 'Find a business')).toBeVisible();

  await page.goto('/c/no-such-company');
  await expect(page.getByText('Company not found')).toBeVisible();
});

test('acceptance 11: Lapsed plan', async ({ product, openAs }) => {
  const { holder, company } = await openBusiness(product.url);
  const page = await openAs(await signIn(product.url));
  await page.getByLabel('Search by name').fill('ridgeline');
  await expect(page.getByRole('button', { name: /Ridgeline/ })).toBeVisible();

  await holder.ok('PATCH', '/me/company/subscription', { renewalFails: true });
  product.clock.advanceDays(40);
  await page.reload();
  await page.getByLabel('Search by name').fill('ridgeline');
  await expect(titled(page, 'No matches')).toBeVisible();

  await page.goto(`/c/${company.slug}`);
  await expect(
    page.getByText('This mailbox is not accepting messages')
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Record/ })).toHaveCount(0);
});
