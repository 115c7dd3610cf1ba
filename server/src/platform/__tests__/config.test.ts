import { describe, expect, it } from 'vitest';
import { readConfig, requireSignInMethod } from '../config';

const GOOGLE = { GOOGLE_CLIENT_IDS: '1-web.example, 2-ios.example' };

describe('settings', () => {
  it.each([
    ['PORT', 'eighty'],
    ['PORT', '65536'],
    ['HOST', 'http://localhost'],
    ['PUBLIC_URL', 'videos.example.com'],
    ['PUBLIC_URL', 'https://example.com/videos'],
    ['DATABASE_URL', 'mysql://user:hunter2@db/voicemail'],
    ['S3_ENDPOINT', 'ftp://files.example.com'],
    ['S3_BUCKET', 'My Bucket'],
    ['GOOGLE_CLIENT_IDS', '["one"]'],
    ['TEST_PURCHASES', 'perhaps'],
    ['OPERATOR_CONTACT', 'the front desk'],
    ['TRUSTED_PROXIES', 'everything'],
    ['TRUSTED_PROXIES', '10.0.0.0/33'],
    ['IOS_APP_IDS', 'com.example.app'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
    ['WEB_DIR', '/no/such/folder'],
    ['SAMPLE_CLIP', '/no/such/clip.mp4'],
    ['REQUESTS_PER_MINUTE', '0'],
    ['LOG_LEVEL', 'loud'],
  ])('names %s when it is %s, without quoting it', (name, value) => {
    const read = () => readConfig({ [name]: value });
    expect(read).toThrow(new RegExp(`^${name} (must|has|names) `));
    expect(read).not.toThrow(/hunter2/);
  });

  it('names the rest of a group that is half set', () => {
    expect(() =>
      readConfig({ S3_ENDPOINT: 'http://127.0.0.1:9', S3_BUCKET: 'videos' })
    ).toThrow('S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set too');
    expect(() => readConfig({ ANDROID_PACKAGE: 'com.example.app' })).toThrow(
      'ANDROID_CERT_FINGERPRINTS must be set too'
    );
  });

  it('reads values as people type them', () => {
    expect(
      readConfig({
        ...GOOGLE,
        PORT: ' 9000 ',
        PUBLIC_URL: 'HTTPS://Videos.Example.com/',
        DATABASE_URL: '',
        TEST_PURCHASES: 'Yes',
      })
    ).toMatchObject({
      port: 9000,
      publicUrl: 'https://videos.example.com',
      databaseUrl: null,
      testPurchases: true,
      googleClientIds: ['1-web.example', '2-ios.example'],
    });
  });
});

describe('stand-ins', () => {
  it('will not serve with neither Google nor --local', () => {
    expect(() => requireSignInMethod(readConfig({}))).toThrow(
      /GOOGLE_CLIENT_IDS.*--local/
    );
  });

  it('are off with Google', () => {
    expect(readConfig(GOOGLE)).toMatchObject({
      localMode: false,
      testPurchases: false,
      pairingCode: null,
    });
    expect(() =>
      readConfig({ ...GOOGLE, SAMPLE_CLIP: import.meta.filename })
    ).toThrow('SAMPLE_CLIP works in local mode only');
  });

  it('listen on loopback unless --lan is given, which makes a pairing code', () => {
    expect(readConfig({}, { local: true })).toMatchObject({
      host: '127.0.0.1',
      pairingCode: null,
    });
    expect(readConfig({}, { lan: true })).toMatchObject({
      host: '0.0.0.0',
      localMode: true,
      pairingCode: expect.stringMatching(/^\d{6}$/),
    });
  });

  it.each([
    { NODE_ENV: 'production' },
    { PUBLIC_URL: 'https://videos.example.com' },
    { PUBLIC_URL: 'http://localhost.example.com' },
    { TRUSTED_PROXIES: '127.0.0.1' },
    GOOGLE,
  ])('refuse to start with %o', env => {
    const [name] = Object.keys(env);
    expect(() => readConfig(env, { local: true })).toThrow(name);
    expect(() => readConfig(env, { lan: true })).toThrow(name);
  });

  it('take a HOST or PUBLIC_URL only on this machine', () => {
    expect(() => readConfig({ HOST: '0.0.0.0' }, { local: true })).toThrow(
      /HOST.*--lan/
    );
    const env = { HOST: '::1', PUBLIC_URL: 'http://[::1]:8080' };
    expect(readConfig(env, { local: true }).host).toBe('::1');
  });
});
