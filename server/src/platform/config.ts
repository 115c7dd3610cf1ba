import { randomInt } from 'node:crypto';
import { resolve } from 'node:path';
import type { Plan } from '@voicemail/contract';
import { BUNDLED_WEB_DIR } from '../paths';
import { isLoopbackHost } from './addresses';
import { OperatorError } from './errors';
import { readSettings, type Environment, type Settings } from './settings';

export interface S3Config {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  /** Unset, links use the address that each request came to. */
  publicUrl: string | null;
  trustedProxies: string[];
  databaseUrl: string | null;
  s3: S3Config | null;
  /** Test users may sign in, and only from this machine or the paired network. */
  localMode: boolean;
  /** Set by `--lan`. */
  pairingCode: string | null;
  /** The web client's is first. */
  googleClientIds: string[];
  googleKeysUrl: string;
  testPurchases: boolean;
  operatorContact: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
  /** As the operator wrote them, such as "$19 a month". */
  prices: Record<Plan, string | null>;
  mail: { smtpUrl: string | null; from: string | null; delaySeconds: number };
  /** What one account may use in a day. */
  dailyLimits: Record<'messages' | 'threads' | 'uploadBytes' | 'links', number>;
  iosAppIds: string[];
  androidApp: { packageName: string; fingerprints: string[] } | null;
  webDir: string;
  sampleClipPath: string | null;
  ffmpegPath: string;
  ffprobePath: string;
  ffmpegTimeoutSeconds: number;
  requestsPerMinute: number;
  stallTimeoutSeconds: number;
  logLevel: Settings['LOG_LEVEL'];
}

export interface Flags {
  local?: boolean;
  lan?: boolean;
}

function requireTogether(settings: Settings, names: (keyof Settings)[]): void {
  const missing = names.filter(name => String(settings[name] ?? '') === '');
  const present = names.find(name => !missing.includes(name));
  if (present && missing.length > 0) {
    throw new OperatorError(
      `${present} is set, so ${missing.join(' and ')} must be set too.`
    );
  }
}

function readS3(settings: Settings): S3Config | null {
  requireTogether(settings, [
    'S3_ENDPOINT',
    'S3_BUCKET',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  return endpoint && bucket && accessKeyId && secretAccessKey
    ? { endpoint, bucket, region, accessKeyId, secretAccessKey }
    : null;
}

function localModeConflict(settings: Settings, lan: boolean): string | null {
  const { HOST, PUBLIC_URL } = settings;
  if (settings.GOOGLE_CLIENT_IDS.length > 0) return 'GOOGLE_CLIENT_IDS';
  if (settings.NODE_ENV === 'production') return 'NODE_ENV=production';
  if (settings.TRUSTED_PROXIES.length > 0) return 'TRUSTED_PROXIES';
  if (PUBLIC_URL && !isLoopbackHost(new URL(PUBLIC_URL).hostname)) {
    return 'a PUBLIC_URL off this machine';
  }
  if (HOST && !lan && !isLoopbackHost(HOST)) {
    return 'a HOST other than loopback (for a phone, use --lan)';
  }
  return null;
}

export function readConfig(env: Environment, flags: Flags = {}): Config {
  const settings = readSettings(env);
  const { lan = false } = flags;
  const localMode = lan || Boolean(flags.local);
  const conflict = localMode && localModeConflict(settings, lan);
  if (conflict) {
    throw new OperatorError(
      `Local mode lets anyone sign in as anyone, so it won't start with ${conflict}.`
    );
  }
  if (settings.SAMPLE_CLIP && !localMode) {
    throw new OperatorError('SAMPLE_CLIP works in local mode only.');
  }
  if (settings.SMTP_URL && !settings.PUBLIC_URL && !localMode) {
    throw new OperatorError(
      'SMTP_URL is set, so PUBLIC_URL must be set too: a mail links to its thread.'
    );
  }
  requireTogether(settings, ['ANDROID_PACKAGE', 'ANDROID_CERT_FINGERPRINTS']);

  return {
    port: settings.PORT,
    host: settings.HOST ?? (lan ? '0.0.0.0' : '127.0.0.1'),
    dataDir: resolve(settings.DATA_DIR),
    publicUrl: settings.PUBLIC_URL ?? null,
    trustedProxies: settings.TRUSTED_PROXIES,
    databaseUrl: settings.DATABASE_URL ?? null,
    s3: readS3(settings),
    localMode,
    pairingCode: lan ? String(randomInt(1e6)).padStart(6, '0') : null,
    googleClientIds: settings.GOOGLE_CLIENT_IDS,
    googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    testPurchases: localMode || settings.TEST_PURCHASES,
    operatorContact: settings.OPERATOR_CONTACT ?? null,
    termsUrl: settings.TERMS_URL ?? null,
    privacyUrl: settings.PRIVACY_URL ?? null,
    prices: {
      single: settings.SINGLE_BOX_PRICE ?? null,
      tree: settings.TREE_BOX_PRICE ?? null,
    },
    mail: {
      smtpUrl: settings.SMTP_URL ?? null,
      from: settings.MAIL_FROM ?? null,
      delaySeconds: settings.MAIL_DELAY_SECONDS,
    },
    dailyLimits: {
      messages: settings.DAILY_MESSAGES,
      threads: settings.DAILY_THREADS,
      uploadBytes: settings.DAILY_UPLOAD_GIB * 2 ** 30,
      links: settings.DAILY_LINKS,
    },
    iosAppIds: settings.IOS_APP_IDS,
    androidApp: settings.ANDROID_PACKAGE
      ? {
          packageName: settings.ANDROID_PACKAGE,
          fingerprints: settings.ANDROID_CERT_FINGERPRINTS.map(print =>
            print.toUpperCase()
          ),
        }
      : null,
    webDir: resolve(settings.WEB_DIR ?? BUNDLED_WEB_DIR),
    sampleClipPath: settings.SAMPLE_CLIP ? resolve(settings.SAMPLE_CLIP) : null,
    ffmpegPath: settings.FFMPEG_PATH,
    ffprobePath: settings.FFPROBE_PATH,
    ffmpegTimeoutSeconds: settings.FFMPEG_TIMEOUT_SECONDS,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    stallTimeoutSeconds: settings.STALL_TIMEOUT_SECONDS,
    logLevel: settings.LOG_LEVEL,
  };
}

/** Serving needs a way to sign in. The operator's commands don't. */
export function requireSignInMethod(config: Config): void {
  if (config.localMode || config.googleClientIds.length > 0) return;
  throw new OperatorError(
    'Nobody could sign in. Set GOOGLE_CLIENT_IDS, or pass --local to try it on this machine.'
  );
}
