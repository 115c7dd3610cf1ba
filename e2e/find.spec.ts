import { openBusiness, signIn } from '../testing/scenarios';
import { tap, titled } from './support/account';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';

test('the directory is grouped, and search follows the typing', async ({
  product,
  openAs,
}) => {
  const companies = [
    { name: 'Roofer 02' },
    { name: 'Roofer 01' },
    { name: 'Río’s <b>Pools</b>', serviceType: 'Pool service' },
  ];
  await Promise.all(
    companies.map(company => openBusiness(product.url, { company }))
  );
  const page = await openAs(await signIn(product.url));
  const row = (name: string) => page.getByRole('button', { name });
  const search = page.getByLabel('Search by name');

  await expect(row('Río’s <b>Pools</b>')).toBeVisible();
  const tops = await Promise.all(
    [
      titled(page, 'Pool service'),
      row('Río'),
      titled(page, 'Roofing'),
      row('Roofer 01'),
      row('Roofer 02'),
    ].map(async part => (await part.boundingBox())!.y)
  );
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  await expectAccessible(page);

  await search.pressSequentially("  RIO'S ");
  await expect(row('Roofer')).toHaveCount(0);
  await expect(row('Río’s')).toBeVisible();

  await search.fill('100% & co');
  await expect(titled(page, 'No matches')).toBeVisible();
  await expect(page.getByText('No businesses yet')).toBeHidden();
  await expectAccessible(page);
  await tap(page, 'Show all businesses');
  await row('Roofer 01').click();
  await expect(page).toHaveURL('/c/roofer-01');
});

test('with no answer, a search of the saved page says that it is partial', async ({
  product,
  openAs,
}) => {
  await openBusiness(product.url, { company: { name: 'Smith & Sons' } });
  const page = await openAs(await signIn(product.url));
  const rows = page.getByRole('button', { name: /Smith/ });
  const partial = page.getByText('Only the businesses saved on this device');
  await expect(rows).toHaveCount(1);
  await openBusiness(product.url, { company: { name: 'Sons and Smithers' } });

  await page.route(/\/companies\?/, route => route.abort());
  await page.getByLabel('Search by name').fill('smith and sons');
  await expect(partial).toBeVisible();
  await expect(rows).toHaveCount(1);
  await expectAccessible(page);

  await page.unroute(/\/companies\?/);
  await tap(page, 'Try again');
  await expect(rows).toHaveCount(2);
  await expect(partial).toBeHidden();
});
