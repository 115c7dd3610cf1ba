import { openBusiness, signIn } from '../testing/scenarios';
import { tap } from './support/account';
import { expect, test } from './support/fixtures';

test('the directory loads 30 at a time as it scrolls, and retries a page that fails', async ({
  product,
  openAs,
}) => {
  for (let number = 1; number <= 35; number++) {
    const name = `Roofer ${String(number).padStart(2, '0')}`;
    await openBusiness(product.url, { company: { name } });
  }
  const page = await openAs(await signIn(product.url));
  const row = (name: string) => page.getByRole('button', { name });
  const scrollTo = (name: string) =>
    expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect(row(name)).toBeInViewport({ timeout: 500 });
    }).toPass();

  await page.route(/\/companies\?cursor=/, route => route.abort());
  await row('Roofer 02').hover();
  await expect(row('Roofer 30')).toHaveCount(0);
  await scrollTo("Couldn't load more");
  await expect(row('Roofer 30')).toBeVisible();
  await expect(row('Roofer 31')).toHaveCount(0);

  await page.unrouteAll();
  await tap(page, /^Couldn't load more/);
  await scrollTo('Roofer 35');
});
