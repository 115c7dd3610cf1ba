import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { ApiClient } from '../../../../testing/apiClient';
import { makeTempFolder } from '../../../testing/checkout';
import { SUBSCRIPTION, startProduct } from '../../../testing/product';

// Before sharp loads: this server has no fonts.
const folder = makeTempFolder();
mkdirSync(join(folder, 'cache'));
writeFileSync(
  join(folder, 'fonts.conf'),
  `<fontconfig><cachedir>${folder}/cache</cachedir></fontconfig>`
);
process.env.FONTCONFIG_FILE = join(folder, 'fonts.conf');
const { default: sharp } = await import('sharp');
afterAll(() => rmSync(folder, { recursive: true }));

const product = await startProduct({ webDir: 'mobile/public' });
const visitor = new ApiClient(product.url);

async function visit(path: string) {
  const { status, bytes } = await visitor.call('GET', path);
  const html = bytes.toString();
  const tag = (name: string) =>
    new RegExp(`property="og:${name}" content="([^"]*)"`).exec(html)?.[1];
  return { status, html, tag, body: html.slice(html.indexOf('<body>')) };
}

async function cardOf(slug: string) {
  const image = (await visit(`/c/${slug}`)).tag('image')!;
  const card = await visitor.call('GET', image.replace(product.url, ''));
  expect(card.headers['content-type']).toBe('image/png');
  return { url: image, png: card.bytes };
}

const { holder, company, greetings } = await product.openBusiness({
  company: {
    name: 'Ridgeline Roofing',
    contactPhone: '512 555 0147',
    contactEmail: 'office@example.com',
    channels: { call: true, email: true },
  },
  categories: ['Roof repair', 'Gutters'],
});

test('the HTML shows the business, and nothing that needs a sign-in', async () => {
  const { status, html, body, tag } = await visit('/c/ridgeline-roofing');
  expect(status).toBe(200);
  for (const text of ['Ridgeline Roofing', 'Roofing', 'Austin, TX', 'Gutters'])
    expect(body).toContain(`>${text}<`);
  expect(html.match(/<title>.*<\/title>/g)).toEqual([
    '<title>Ridgeline Roofing</title>',
  ]);
  expect(tag('url')).toBe(`${product.url}/c/ridgeline-roofing`);
  expect(tag('description')).toContain('Roofing in Austin, TX.');

  const preview = await visitor.ok('GET', `/companies/${company.slug}/preview`);
  expect(preview.categories).toHaveLength(2);
  expect(html + JSON.stringify(preview)).not.toMatch(/5550147|office@|\/media/);
});

test('the HTML is compressed for a browser that asks', async () => {
  const path = '/c/ridgeline-roofing';
  const { bytes } = await visitor.call('GET', path, undefined, {
    'accept-encoding': 'gzip, br',
  });
  expect(gunzipSync(bytes).toString()).toBe((await visit(path)).html);
});

test("a category's link names the category, and falls back when it is gone", async () => {
  const page = await visit(`/c/ridgeline-roofing/${greetings[1].id}.`);
  expect(page.tag('title')).toBe('Ridgeline Roofing: Gutters');
  const gone = await visit('/c/ridgeline-roofing/gone');
  expect(gone.tag('title')).toBe('Ridgeline Roofing');
});

test.each([
  '/C/RIDGELINE-ROOFING',
  '/c/ridgeline-roofing/',
  '/c/ridgeline-roofing.',
  '/c/ridgeline-roofing?fbclid=1',
])('%s is the same page', async path => {
  expect((await visit(path)).html).toBe(
    (await visit('/c/ridgeline-roofing')).html
  );
});

test('names stay text in the page, its data and the card', async () => {
  const name = `</script><b x="$&"> & 'Co'`;
  const odd = await product.openBusiness({
    company: { name, city: '<i>', serviceType: '<u>' },
    categories: ['<img src=x>'],
  });
  const { html } = await visit(`/c/${odd.company.slug}`);
  expect(html).not.toMatch(/<b x|<i>|<u>|<img src=x/);
  const data = /type="application\/json"[^>]*>(.*?)<\/script>/.exec(html)![1];
  expect(JSON.parse(data).company.name).toBe(name);
  await cardOf(odd.company.slug);
});

test('the card writes the name with no font installed, and follows a change', async () => {
  const { holder, company } = await product.openBusiness({ categories: [] });
  const inkOf = async (name: string) => {
    await holder.ok('PUT', '/me/company', { name });
    const { png, url } = await cardOf(company.slug);
    const line = await sharp(png)
      .extract({ left: 0, top: 275, width: 1200, height: 140 })
      .toBuffer();
    const { info } = await sharp(line)
      .trim()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, url };
  };
  // The boxes of a missing font would all be as wide.
  const [narrow, wide] = [await inkOf('iiiiiiii'), await inkOf('WWWWWWWW')];
  expect(wide.width).toBeGreaterThan(narrow.width * 2);
  expect(wide.url).not.toBe(narrow.url);

  for (const name of ['屋根の修理', 'W'.repeat(80)]) {
    await holder.ok('PUT', '/me/company', { name });
    expect(
      await sharp((await cardOf(company.slug)).png).metadata()
    ).toMatchObject({ width: 1200, height: 630 });
  }
});

test('a logo is in the page and on the card', async () => {
  const logo = await sharp({
    create: { width: 400, height: 100, channels: 3, background: '#f00' },
  })
    .png()
    .toBuffer();
  const { logoUrl } = await holder.ok('PUT', '/me/company/logo', logo);
  expect((await visit('/c/ridgeline-roofing')).body).toContain(logoUrl);
  const [red, green] = await sharp((await cardOf(company.slug)).png)
    .extract({ left: 420, top: 150, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - green).toBeGreaterThan(200);
});

test('an unknown company and a lapsed one say so', async () => {
  const unknown = await visit('/c/nobody');
  expect(unknown.status).toBe(404);
  expect(unknown.body).toContain('<h1>Company not found</h1>');

  await holder.ok('PATCH', SUBSCRIPTION, { renews: false });
  product.clock.advanceDays(40);
  const { body } = await visit('/c/ridgeline-roofing');
  expect(body).toContain('This mailbox is not accepting messages');
  expect(body).not.toContain('Gutters');
});
