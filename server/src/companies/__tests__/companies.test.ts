import { readFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../../../../testing/apiClient';
import { outcome, startProduct } from '../../../testing/product';

const product = await startProduct();
const anyone = new ApiClient(product.url);
const open = (company = {}) =>
  product.openBusiness({ company, categories: [] });

describe('the profile', () => {
  test('a new company needs four fields, and the refusal names the missing one', async () => {
    const holder = await product.signIn();
    const reply = await holder.call('PUT', '/me/company', {
      name: 'Halfway Heating',
      serviceType: 'Heating and cooling',
      state: 'TX',
    });
    expect(reply.body).toMatchObject({
      code: 'invalid',
      message: expect.stringMatching(/^city: /),
    });
    expect(await outcome(holder.call('GET', '/me/company'))).toBe('not_found');
  });

  test('messy input is stored as clean input is', async () => {
    const { company } = await open({
      name: '  Ri\u0301o   Grande\u0000 Gutters ',
      serviceType: ' ROOFING',
      state: 'new mexico',
      contactPhone: 'tel:+1-505-555-0101',
      contactEmail: ' Office@Example.COM ',
      smsNumber: '  ',
    });
    expect(company).toMatchObject({
      name: 'Río Grande Gutters',
      slug: 'rio-grande-gutters',
      serviceType: 'Roofing',
      state: 'NM',
      contactPhone: '+15055550101',
      contactEmail: 'office@example.com',
      smsNumber: null,
      listed: true,
    });
  });

  test('a channel needs its contact field, and video is always on', async () => {
    const { holder } = await open();
    const save = (edits: object) => holder.call('PUT', '/me/company', edits);
    const refused = await save({ city: 'Waco', channels: { sms: true } });
    expect(refused.body).toMatchObject({
      code: 'invalid',
      message: expect.stringMatching(/^smsNumber: /),
    });
    expect((await holder.ok('GET', '/me/company')).city).toBe('Austin');

    const on = await save({
      smsNumber: '512 555 0100',
      channels: { sms: true, video: false },
    });
    expect(on.body.channels).toMatchObject({ sms: true, video: true });
    expect((await save({ city: 'Waco' })).body.channels.sms).toBe(true);
    expect((await save({ smsNumber: '' })).body.channels.sms).toBe(false);
  });

  test("a business's number keeps its extension, and letters become digits", async () => {
    const { holder, company } = await open({
      contactPhone: '512-555-0147 ext 204',
      smsNumber: '1-800-FLOWERS',
      channels: { call: true },
    });
    const withExtension = {
      contactPhone: '+15125550147',
      contactPhoneExtension: '204',
    };
    const save = (edits: object) => holder.ok('PUT', '/me/company', edits);
    expect(company).toMatchObject({
      ...withExtension,
      smsNumber: '+18003569377',
    });
    expect(await save({ city: 'Waco' })).toMatchObject(withExtension);
    expect(await save(withExtension)).toMatchObject(withExtension);
    expect(await holder.ok('GET', `/companies/${company.slug}`)).toMatchObject(
      withExtension
    );
    expect(await save({ contactPhone: '512 555 0100' })).toMatchObject({
      contactPhoneExtension: null,
    });
  });

  test('callers get the contact fields of channels that are on, and no others', async () => {
    const { company } = await open({
      contactPhone: '512 555 0100',
      smsNumber: '512 555 0111',
      contactEmail: 'office@example.com',
      channels: { email: true },
    });
    const caller = await product.signIn();
    const page = await caller.call('GET', `/companies/${company.slug}`);
    expect(page.body.contactEmail).toBe('office@example.com');
    expect(String(page.bytes)).not.toContain('+1512555');
    expect(String(page.bytes)).not.toContain(company.ownerUserId);
  });
});

describe('links', () => {
  test('companies of one name, made side by side, each get their own', async () => {
    const made = await Promise.all(
      [1, 2, 3, 4].map(() => open({ name: 'Twin Oaks' }))
    );
    const slugs = made.map(({ company }) => company.slug);
    expect(new Set(slugs).size).toBe(4);
    expect(slugs).toEqual(
      expect.arrayContaining(['twin-oaks', 'twin-oaks-austin'])
    );
  });

  test.each([
    ['屋根の修理', 'Roofing'],
    ['Кровля', 'Кровельщик'],
    ['A!', '屋根'],
    ['ﷺ'.repeat(80), 'ﷺ'.repeat(60)],
    ['W'.repeat(80), 'Other'],
  ])('the name %s gives a link that works', async (name, serviceType) => {
    const { holder, company } = await product.openBusiness({
      company: { name, serviceType },
    });
    expect(company.slug).toMatch(/^[a-z0-9][a-z0-9-]{0,58}[a-z0-9]$/);
    expect((await holder.ok('GET', `/companies/${company.slug}`)).name).toBe(
      name
    );
  });

  test('a rename keeps the link, and a replaced link leads on and stays taken', async () => {
    const { holder } = await open({ name: 'Van Lettering' });
    const rival = await open();
    const save = (edits: object) => holder.ok('PUT', '/me/company', edits);
    expect((await save({ name: 'Van Wraps' })).slug).toBe('van-lettering');
    expect((await save({ slug: ' Van Wraps ' })).slug).toBe('van-wraps');

    const page = await rival.holder.ok('GET', '/companies/VAN-Lettering');
    expect(page).toMatchObject({ slug: 'van-wraps', isOwn: false });
    const taken = await rival.holder.call('PUT', '/me/company', {
      slug: 'van-lettering',
    });
    expect(taken.body).toMatchObject({
      code: 'invalid',
      message: expect.stringMatching(/^slug: /),
    });
    expect((await save({ slug: 'van-lettering' })).slug).toBe('van-lettering');
  });

  test.each(['nobody', '%00', '%25', "'%3B--", '%F0%9F%8F%A0'])(
    'the link %s is not found',
    async slug => {
      const caller = await product.signIn();
      expect((await caller.call('GET', `/companies/${slug}`)).body).toEqual({
        code: 'not_found',
        message: 'Company not found',
      });
    }
  );

  test('an account gets ten new links a day, and may always go back to an old one', async () => {
    const { holder, company } = await open();
    const choose = (slug: string) =>
      outcome(holder.call('PUT', '/me/company', { slug }));
    for (let count = 2; count <= 10; count++)
      expect(await choose(`many-${count}`)).toBe(200);
    expect(await choose('many-11')).toBe('daily_limit');
    expect(await choose(company.slug)).toBe(200);
  });

  test('the sign shows the name as text, with the link and its QR code', async () => {
    const { company } = await open({ name: '<b>Smith</b> & Sons' });
    const html = String((await anyone.call('GET', company.signUrl)).bytes);
    expect(html).toContain('<h1>&lt;b&gt;Smith&lt;/b&gt; &amp; Sons</h1>');
    expect(html).toContain(`/c/${company.slug}<`);
    expect(html).toContain('src="qr.png"');
  });

  test('the QR code holds the whole link', async () => {
    const { company } = await open();
    const image = await anyone.call('GET', company.qrCodeUrl);
    const link = `${product.url}/c/${company.slug}`;
    expect(image.headers['content-type']).toBe('image/png');
    const pixels = (png: Buffer) =>
      sharp(png).extractChannel(0).raw().toBuffer();
    const expected = await pixels(await QRCode.toBuffer(link, { scale: 24 }));
    expect((await pixels(image.bytes)).equals(expected)).toBe(true);
  });
});

describe('the logo', () => {
  const sidewaysPhoto = () =>
    sharp({
      create: { width: 1200, height: 600, channels: 3, background: 'red' },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Copyright: 'Taken at home' } })
      .jpeg()
      .toBuffer();

  test('is served upright, small and without metadata', async () => {
    const { holder } = await open();
    const photo = await sidewaysPhoto();
    const { logoUrl } = await holder.ok('PUT', '/me/company/logo', photo, {
      'content-type': 'image/jpeg',
    });
    const { bytes } = await anyone.call('GET', logoUrl);
    const { width, height, exif } = await sharp(bytes).metadata();
    expect([width, height, exif]).toEqual([256, 512, undefined]);
    expect(photo.includes('Taken at home')).toBe(true);
    expect(bytes.includes('Taken at home')).toBe(false);
  });

  test.each([
    ['black', [0, 0, 0, 0]],
    ['white', [21, 32, 43, 255]],
  ])(
    'a %s wordmark stays whole, on a ground where it shows',
    async (ink, corner) => {
      const { holder } = await open();
      const wordmark = await sharp({
        create: { width: 1000, height: 100, channels: 4, background: ink },
      })
        .extend({
          top: 100,
          bottom: 100,
          left: 100,
          right: 100,
          background: '#0000',
        })
        .png()
        .toBuffer();
      const { logoUrl, logoAspect } = await holder.ok(
        'PUT',
        '/me/company/logo',
        wordmark
      );
      const { bytes } = await anyone.call('GET', logoUrl);
      const { data, info } = await sharp(bytes)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      expect([info.width, info.height, logoAspect]).toEqual([512, 128, 4]);
      expect([...data.subarray(0, 4)]).toEqual(
        corner.map(value => expect.closeTo(value, -1))
      );
    }
  );

  test("an iPhone's HEIC photo is accepted, and a cut-off one refused", async () => {
    const { holder } = await open();
    const heic = await readFile(
      new URL('../../../testing/teal.heic', import.meta.url)
    );
    const { logoUrl } = await holder.ok('PUT', '/me/company/logo', heic);
    const { channels } = await sharp(
      (await anyone.call('GET', logoUrl)).bytes
    ).stats();
    expect(channels.map(({ mean }) => mean)).toEqual(
      [0, 128, 128].map(value => expect.closeTo(value, -1))
    );
    expect(
      await outcome(
        holder.call('PUT', '/me/company/logo', heic.subarray(0, -30))
      )
    ).toBe('invalid');
  });

  test('a replaced or removed one is no longer served', async () => {
    const { holder } = await open();
    const put = async () =>
      holder.ok('PUT', '/me/company/logo', await sidewaysPhoto());
    const [first, second] = [await put(), await put()];
    expect(await outcome(anyone.call('GET', first.logoUrl))).toBe('not_found');
    expect((await holder.ok('DELETE', '/me/company/logo')).logoUrl).toBeNull();
    expect(await outcome(anyone.call('GET', second.logoUrl))).toBe('not_found');
  });

  test('anything but a picture of up to 10 MB is refused, and the old one stays', async () => {
    const { holder } = await open();
    const photo = await sidewaysPhoto();
    const { logoUrl } = await holder.ok('PUT', '/me/company/logo', photo);
    const drawing =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const body of [
      Buffer.from('plain words'),
      Buffer.from(drawing),
      Buffer.alloc(0),
      photo.subarray(0, photo.length / 2),
      'logo.png',
    ]) {
      expect(await outcome(holder.call('PUT', '/me/company/logo', body))).toBe(
        'invalid'
      );
    }
    const tooLarge = await holder.call('PUT', '/me/company/logo', photo, {
      'content-length': '10000001',
    });
    expect(tooLarge.body.message).toContain('10 MB');
    expect((await holder.ok('GET', '/me/company')).logoUrl).toBe(logoUrl);
  });
});
