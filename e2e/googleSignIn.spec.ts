import { finishOnboarding, tap, titled } from './support/account';
import { chromiumLaunchOptions } from './support/chromium';
import { expect } from './support/fixtures';
import { googleIdToken, testWithGoogle as test } from './support/googleMode';

// Google's page is answered by the test, and no other name resolves.
test.use({
  launchOptions: chromiumLaunchOptions([
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ]),
});

const idTokenFor = (request: URLSearchParams) =>
  googleIdToken({
    aud: request.get('client_id')!,
    nonce: request.get('nonce'),
  });

test("Google sign-in returns to the link, and refuses an answer that it didn't ask for", async ({
  page,
  product,
}) => {
  let changes: Record<string, string> = {};
  await page.route('https://accounts.google.com/**', async route => {
    const request = new URL(route.request().url()).searchParams;
    expect(request.get('response_type')).toBe('id_token');
    expect(request.get('scope')).toContain('email');
    expect(request.get('redirect_uri')).toBe(`${product.url}/app/signed-in`);
    const answer = new URLSearchParams({
      state: request.get('state')!,
      ...('error' in changes ? {} : { id_token: await idTokenFor(request) }),
      ...changes,
    });
    await route.fulfill({
      contentType: 'text/html',
      body: `<a href="${request.get('redirect_uri')}#${answer}">Answer</a>`,
    });
  });
  const signInWith = async (answerChanges: typeof changes) => {
    changes = answerChanges;
    await tap(page, 'Sign in with Google');
    await page.getByRole('link', { name: 'Answer' }).click();
    await expect(page).toHaveURL('/c/some-company');
  };

  await page.goto('/c/some-company');
  await signInWith({ error: 'access_denied' });
  await expect(titled(page, 'Company not found')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Sign in with Google/]);
  await expect(page.getByRole('alert')).toBeHidden();

  await signInWith({ state: 'another-attempt' });
  await expect(page.getByRole('alert')).toContainText(
    "Google didn't complete the sign-in"
  );

  await signInWith({});
  await expect(page.getByLabel('Your name')).toHaveValue('Neighbor');
  await finishOnboarding(page);
  await expect(page.getByText('Company not found')).toBeVisible();
});

test.describe('on Android', () => {
  test.use({
    serverEnv: {
      ANDROID_PACKAGE: 'com.example.voicemail',
      ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
    },
  });

  test('a return that stays in the browser goes on to our package alone', async ({
    page,
    product,
  }) => {
    await page.goto(
      '/android/signed-in#id_token=a.b&state=$&#Intent;package=other;end'
    );
    await expect(page).toHaveURL('/android/signed-in');
    const href = await page.getByRole('link').getAttribute('href');
    const [target, ...fragments] = href!.split('#');
    expect(fragments).toEqual([
      'Intent;scheme=https;package=com.example.voicemail;end',
    ]);
    expect(target).toContain(
      `intent://${new URL(product.url).host}/android/signed-in?id_token=a.b&state=`
    );
  });
});

test.describe("in Instagram's browser", () => {
  test.use({
    userAgent:
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148 Instagram 385.0.0.28.70',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('Welcome says first that Google refuses, and offers the link', async ({
    page,
    product,
  }) => {
    await page.goto('/c/some-company?igsh=1');
    await expect(page.getByRole('button')).toHaveText([
      'Open in browser',
      'Copy link',
      /Sign in with Google/,
    ]);
    await expect(page.getByText("Google doesn't allow sign-in")).toBeVisible();
    await tap(page, 'Copy link');
    await expect(page.getByText('Copied.')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `${product.url}/c/some-company`
    );
  });
});
