import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { LIMITS } from '@voicemail/contract';
import { z } from 'zod';
import { OperatorError } from './errors';

export type Environment = Record<string, string | undefined>;

const text = z.string().optional();
const webPage = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .optional();

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine(value => value >= min && value <= max, error);
}

function list(
  isValid: (item: string) => boolean,
  example: string
): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .transform(value => value.split(/[\s,]+/).filter(Boolean))
    .refine(
      items => items.every(isValid),
      `must be a comma-separated list, such as ${example}`
    )
    .default([]);
}

function origin(example: string): z.ZodType<string, string> {
  const error = `must be an http or https address with no path, such as ${example}`;
  return z
    .url({ protocol: /^https?$/, error, abort: true })
    .transform(value => new URL(value))
    .refine(url => url.href === `${url.origin}/`, error)
    .transform(url => url.origin);
}

function isAddressRange(item: string): boolean {
  const [, address = '', bits = '1'] = /^(.*?)(?:\/(\d+))?$/.exec(item) ?? [];
  const longest = isIP(address) === 4 ? 32 : 128;
  return isIP(address) !== 0 && Number(bits) >= 1 && Number(bits) <= longest;
}

const settingsShape = z.object({
  NODE_ENV: text,
  PORT: wholeNumber(0, 65535).default(8080),
  HOST: z
    .string()
    .refine(
      host => isIP(host) !== 0 || z.hostname().safeParse(host).success,
      'must be an IP address or a host name'
    )
    .optional(),
  DATA_DIR: z.string().default('data'),
  PUBLIC_URL: origin('https://videos.example.com').optional(),
  TRUSTED_PROXIES: list(isAddressRange, '127.0.0.1,10.0.0.0/8'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_ENDPOINT: origin('https://s3.example.com').optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[a-z0-9][a-z0-9.-]{2,62}$/, 'must be the name of a bucket')
    .optional(),
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
  S3_REGION: z.string().default('us-east-1'),
  GOOGLE_CLIENT_IDS: list(
    id => /^[\w.-]+$/.test(id),
    '123-web.apps.googleusercontent.com'
  ),
  TEST_PURCHASES: z.stringbool('must be true or false').default(false),
  OPERATOR_CONTACT: z.email('must be an email address').optional(),
  TERMS_URL: webPage,
  PRIVACY_URL: webPage,
  SINGLE_BOX_PRICE: text,
  TREE_BOX_PRICE: text,
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: text,
  MAIL_DELAY_SECONDS: wholeNumber(0, 86_400).default(60),
  IOS_APP_IDS: list(
    id => /^[A-Z0-9]{10}\.[\w.-]+$/.test(id),
    'ABCDE12345.com.example.voicemail'
  ),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a name such as com.example.voicemail')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: list(
    print => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i.test(print),
    '14:6D:E9:… (32 pairs)'
  ),
  WEB_DIR: z
    .string()
    .refine(dir => existsSync(join(dir, 'index.html')), 'has no index.html')
    .optional(),
  SAMPLE_CLIP: z.string().refine(existsSync, 'names no file').optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  FFPROBE_PATH: z.string().default('ffprobe'),
  FFMPEG_TIMEOUT_SECONDS: wholeNumber(1, 7200).default(1800),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(20_000),
  DAILY_MESSAGES: wholeNumber(1, 1e9).default(LIMITS.dailyMessages),
  DAILY_THREADS: wholeNumber(1, 1e9).default(LIMITS.dailyThreads),
  DAILY_UPLOAD_GIB: wholeNumber(1, 1e6).default(LIMITS.dailyUploadGib),
  DAILY_LINKS: wholeNumber(1, 1e9).default(LIMITS.dailyLinks),
  STALL_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(60),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent'
    )
    .default('info'),
});

export type Settings = z.output<typeof settingsShape>;

export const SETTING_NAMES = Object.keys(settingsShape.shape);

/** A blank setting counts as unset. Errors never quote a value: it may be a secret. */
export function readSettings(env: Environment): Settings {
  const { data, error } = settingsShape.safeParse(
    Object.fromEntries(
      SETTING_NAMES.map(name => [name, env[name]?.trim() || undefined])
    )
  );
  if (!error) return data;
  throw new OperatorError(
    error.issues
      .map(issue => `${String(issue.path[0])} ${issue.message}.`)
      .join('\n')
  );
}
