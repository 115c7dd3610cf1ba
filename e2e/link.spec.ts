import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { openBusiness, signIn } from '../testing/scenarios';
import { finishOnboarding, tap, titled } from './support/account';
import { holdRequests } from './support/business';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { seedSignIn } from './support/signIn';

const NAME = 'Ridgeline Roofing & Seamless Gutters of Central Texas';
const CATEGORIES = ['Roof repair', 'Skylights', 'Storm damage', 'New roof'];

/** Notes each place where the texts stand, after every change to the page. */
function watchPlaces(page: Page, texts: string[]) {
  return page.evaluateHandle(wanted => {
    const places = new Set<string>();
    const placeOf = (text: string) => {
      const element = [...document.querySelectorAll('#root *')].findLast(
        one => one.textContent === text
      );
      if (!element) return 'missing';
      const range = document.createRange();
      range.selectNodeContents(element);
      const { x, y, width, height } = range.getBoundingClientRect();
      return [x, y, width, height].map(Math.round).join();
    };
    const note = () => places.add(wanted.map(placeOf).join(' '));
    note();
    new MutationObserver(note).observe(document.body, {
      childList: true,
      subtree: true,
    });
    return places;
  }, texts);
}

for (const [width, logoWidth] of [
  [320, 0],
  [390, 100],
  [700, 400],
  [1440, 0],
] as const) {
  test(`at ${width} px the app takes over from the HTML with no flash or jump`, async ({
    page,
    context,
    product,
  }) => {
    const { company, holder } = await openBusiness(product.url, {
      company: { name: NAME },
      categories: CATEGORIES,
    });
    if (logoWidth) {
      const create = {
        width: logoWidth,
        height: 100,
        channels: 3,
        background: '#c00',
      } as const;
      const logo = await sharp({ create }).png().toBuffer();
      await holder.ok('PUT', '/me/company/logo', logo);
    }
    await page.setViewportSize({ width, height: 800 });

    async function expectSteady(texts: string[], lastToCome: string) {
      const release = await holdRequests(page, /\.js$/);
      await page.goto(`/c/${company.slug}`, { waitUntil: 'commit' });
      await expect(page.getByRole('status')).toHaveText('Opening…');
      const places = await watchPlaces(page, texts);
      release();
      await expect(button(page, lastToCome)).toBeVisible();
      const [first, ...later] = await places.evaluate(seen => [...seen]);
      expect(first).not.toContain('missing');
      expect(later, `moved from ${first}`).toEqual([]);
    }

    const identity = [NAME, 'Roofing', 'Austin, TX'];
    await expectSteady(
      [...identity, ...CATEGORIES],
      'Continue as Test Customer'
    );
    await expectAccessible(page);
    await seedSignIn(context, await signIn(product.url));
    await expectSteady(identity, 'Record Video Reply');
  });
}

test('a link as it was passed on survives a change of account', async ({
  page,
  product,
}) => {
  const { greetings } = await openBusiness(product.url, {
    categories: ['Roof repair', 'Gutters'],
  });
  const { id } = greetings[1]!;
  await page.goto(`/C/Ridgeline-Roofing/${id.toUpperCase()}/.?utm_source=van`);
  await expect(page).toHaveTitle('Ridgeline Roofing: Gutters');
  await tap(page, 'Continue as Test Business');
  await tap(page, 'Sign out');
  await tap(page, 'Continue as Test Customer');
  await expect(
    shown(page, "You're writing to Ridgeline Roofing")
  ).toBeVisible();
  await finishOnboarding(page);
  await expect(shown(page, 'About: Gutters')).toBeVisible();
  await expect(page).toHaveURL(`/c/ridgeline-roofing/${id}`);

  await tap(page, 'Back');
  await expect(titled(page, 'Find a business')).toBeVisible();
  await expect(page).toHaveTitle('Video Voicemail');
});

test('a lapsed company, an unknown one and an unknown path say so before sign-in', async ({
  page,
  product,
}) => {
  const { holder, company } = await openBusiness(product.url);
  await holder.ok('PATCH', '/me/company/subscription', { renews: false });
  product.clock.advanceDays(32);
  for (const [slug, words] of [
    [company.slug, 'This mailbox is not accepting messages'],
    ['nobody', 'Company not found'],
  ] as const) {
    await page.goto(`/c/${slug}`);
    await expect(button(page, 'Continue as Test Customer')).toBeVisible();
    await expect(shown(page, words)).toBeVisible();
  }

  await page.goto('/c');
  await expect(titled(page, 'Page not found')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link').click();
  await expect(button(page, 'Continue as Test Customer')).toBeVisible();
});
