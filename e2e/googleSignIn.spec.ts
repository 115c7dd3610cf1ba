import { finishOnboarding, tap, welcome } from './support/account';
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
  await expect(welcome(page)).toBeVisible();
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
