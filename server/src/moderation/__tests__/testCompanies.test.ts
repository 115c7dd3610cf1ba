import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../../testing/apiClient';
import { declareVideo, openBusiness } from '../../../../testing/scenarios';
import { startTestServer } from '../../../testing';
import { outcome, threadBody } from '../../../testing/product';
import { forThisTest, tempFolder } from '../../../testing/temporary';
import { signIn } from '../../accounts/signIns';
import { setPlanByOperator } from '../../subscriptions';

test("a test company can't be found, opened or written to once its folder runs with Google sign-in", async () => {
  const dataDir = tempFolder();
  const local = await startTestServer({ dataDir });
  const business = await openBusiness(local.url).finally(() => local.stop());
  const { slug } = business.company;

  const env = { GOOGLE_CLIENT_IDS: 'web.client' };
  const { url, platform } = await forThisTest(
    startTestServer({ dataDir, env })
  );
  async function googleUser() {
    const { token } = await signIn(platform, {
      authSubject: `google:${randomUUID()}`,
      displayName: 'Real User',
      email: null,
      isLocal: false,
    });
    return new ApiClient(url, token);
  }
  const [customer, owner] = [await googleUser(), await googleUser()];
  const video = await declareVideo(customer);

  expect((await customer.ok('GET', '/companies')).items).toEqual([]);
  expect((await customer.ok('GET', '/companies?q=ridge')).items).toEqual([]);
  for (const path of ['', '/preview', '/card.png', '/sign']) {
    expect(
      await outcome(customer.call('GET', `/companies/${slug}${path}`))
    ).toBe('not_found');
  }
  const body = threadBody(business, video.id);
  expect(await outcome(customer.call('POST', '/threads', body))).toBe(
    'not_found'
  );

  const company = await owner.ok('PUT', '/me/company', {
    name: 'Real Roofing',
    serviceType: 'Roofing',
    city: 'Austin',
    state: 'TX',
  });
  await setPlanByOperator(platform, {
    slug: company.slug,
    plan: 'tree',
    endsAt: null,
  });
  const toReal = { ...body, companyId: company.id, greetingId: null };
  expect(await outcome(customer.call('POST', '/threads', toReal))).toBe(202);
});
