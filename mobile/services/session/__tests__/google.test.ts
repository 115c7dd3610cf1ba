import { createHash } from 'node:crypto';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { serverUrl } from '../../../config/server';
import { appLinkPath } from '../../links/appLinks';
import { googleClientId, startGoogleSignIn } from '../google';

jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'com.example.app' } },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

const exchange = exchangeCodeAsync as jest.Mock;
let asked: URLSearchParams;

const sha256 = (text: string, encoding: 'hex' | 'base64url') =>
  createHash('sha256').update(text).digest(encoding);

function answerWith(answer: string | null, separator = '?') {
  (openAuthSessionAsync as jest.Mock).mockImplementation(
    async (url, returnUrl) => {
      asked = new URL(url).searchParams;
      if (answer === null) return { type: 'cancel' };
      const params = new URLSearchParams(answer);
      if (!params.has('state')) params.set('state', asked.get('state')!);
      return { type: 'success', url: returnUrl + separator + params };
    }
  );
}

test('Google is asked for the address and sees a hash, and the server gets the secret', async () => {
  answerWith('code=one-time&id_token=signed');
  exchange.mockResolvedValue({ idToken: 'signed' });
  const body = await startGoogleSignIn('client');

  expect(body!.idToken).toBe('signed');
  expect(asked.get('scope')).toBe('openid profile email');
  expect(asked.get('nonce')).toBe(`sha256.${sha256(body!.nonce!, 'hex')}`);
  expect(String(asked)).not.toContain(body!.nonce);
});

test.each([null, 'error=access_denied'])(
  'backing out (%s) is no failure',
  async answer => {
    answerWith(answer);
    expect(await startGoogleSignIn('client')).toBeNull();
  }
);

test("another attempt's answer is refused", async () => {
  answerWith('code=one-time&id_token=signed&state=other');
  await expect(startGoogleSignIn('client')).rejects.toThrow(
    "Google didn't complete"
  );
});

if (Platform.OS === 'android') {
  test.each([
    ['the App Link', '#'],
    ["the return page's intent", '?'],
  ])('the web client answers over https, by %s', async (_way, separator) => {
    answerWith('id_token=signed', separator);
    const clientId = googleClientId({ googleWebClientId: 'web' } as never)!;
    expect(await startGoogleSignIn(clientId)).toMatchObject({
      idToken: 'signed',
    });
    expect(Object.fromEntries(asked)).toMatchObject({
      client_id: 'web',
      response_type: 'id_token',
      redirect_uri: `${serverUrl()}/android/signed-in`,
    });
    expect(asked.has('code_challenge')).toBe(false);
    expect(appLinkPath(asked.get('redirect_uri')!)).toBeNull();
  });
} else {
  test('the code is exchanged with its verifier', async () => {
    answerWith('code=one-time');
    exchange.mockResolvedValue({ idToken: 'signed' });
    await startGoogleSignIn('client');

    expect(asked.get('redirect_uri')).toBe('com.example.app:/oauthredirect');
    const { code, extraParams } = exchange.mock.lastCall[0];
    expect(code).toBe('one-time');
    expect(asked.get('code_challenge')).toBe(
      sha256(extraParams.code_verifier, 'base64url')
    );
  });

  test('a failed exchange is reported', async () => {
    answerWith('code=one-time');
    exchange.mockRejectedValue(new Error('invalid_grant'));
    await expect(startGoogleSignIn('client')).rejects.toThrow(
      "Google didn't complete"
    );
  });
}
