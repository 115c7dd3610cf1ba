import { expect, test, vi } from 'vitest';
import { appLinkPath } from '../appLinks';

test.each([
  ['videovoicemail://c/ridgeline', '/c/ridgeline'],
  ['videovoicemail:///t/1234', '/t/1234'],
  [
    'HTTPS://Voicemail.example/c/ridgeline/5678?utm=van#top',
    '/c/ridgeline/5678',
  ],
  ['https://voicemail.example.other.example/c/ridgeline', null],
  ['https://voicemail.example/c/', null],
  ['videovoicemail://app/record?purpose=greeting', null],
  ['com.videovoicemail.app:/oauthredirect?code=1', null],
])('%s leads to %s', (url, path) => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://voicemail.example/');
  expect(appLinkPath(url)).toBe(path);
});
