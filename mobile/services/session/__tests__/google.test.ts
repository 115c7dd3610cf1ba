import { createHash } from 'node:crypto';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { startGoogleSignIn } from '../google';

jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'com.example.app' } },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

const exchange = exchangeCodeAsync as jest.Mock;
let asked: URLSearchParams;

function answerWith(query: string | null) {
  (openAuthSessionAsync as jest.Mock).mockImplementation(
    async (url, returnUrl) => {
      asked = new URL(url).searchParams;
      return query === null
        ? { type: 'cancel' }
        : {
            type: 'success',
            url: `${returnUrl}?state=${asked.get('state')}&${query}`,
          };
    }
  );
}

test('the code is exchanged with its verifier, and the nonce goes on to the server', async () => {
  answerWith('code=one-time');
  exchange.mockResolvedValue({ idToken: 'signed' });
  const body = await startGoogleSignIn('phone-client');

  expect(body).toEqual({ idToken: 'signed', nonce: asked.get('nonce') });
  expect(asked.get('redirect_uri')).toBe('com.example.app:/oauthredirect');
  const { code, extraParams } = exchange.mock.lastCall[0];
  expect(code).toBe('one-time');
  expect(asked.get('code_challenge')).toBe(
    createHash('sha256').update(extraParams.code_verifier).digest('base64url')
  );
});

test.each([null, 'error=access_denied'])(
  'backing out (%s) is no failure',
  async query => {
    answerWith(query);
    expect(await startGoogleSignIn('phone-client')).toBeNull();
  }
);

test('a failed exchange is reported', async () => {
  answerWith('code=one-time');
  exchange.mockRejectedValue(new Error('invalid_grant'));
  await expect(startGoogleSignIn('phone-client')).rejects.toThrow(
    "Google didn't complete"
  );
});
