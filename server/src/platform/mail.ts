import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Config } from './config';
import type { Database } from './database/types';
import { errorCode } from './errors';
import type { Platform } from './open';

export const MAIL_QUEUE = 'mail';

// The first retry comes within seconds. They slow to one an hour, for three days.
const RETRIES = {
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 60 * 60,
  retryLimit: 80,
};
// The library's own would let a silent server hold a worker for ten minutes.
const TIMEOUTS = {
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 30_000,
};

export interface Mail {
  /** The same at each attempt, so that a mailbox can drop a repeat. */
  id: string;
  /** Whom it is to and about. */
  userIds: string[];
  to: string;
  subject: string;
  text: string;
  html: string;
  unsubscribeUrl: string;
}

/** Local mode needs no mail server: it writes each mail into a file. */
export function isMailOn({ mail, localMode }: Config): boolean {
  return mail.smtpUrl !== null || localMode;
}

/** Has a new message looked at after the delay, to mail it if it is still unread. */
export async function queueMail(
  { config, jobs }: Platform,
  tx: Database,
  messageId: string
): Promise<void> {
  if (!isMailOn(config)) return;
  const options = { ...RETRIES, startAfter: config.mail.delaySeconds };
  await jobs.enqueue(tx, MAIL_QUEUE, { messageId }, options);
}

const mailFolder = (config: Config): string => join(config.dataDir, 'mail');

/** Marks a user's mail files, so that the job which erases them needn't name the user. */
export function fileTagOf({ signer }: Platform, userId: string): string {
  // Any longer, and the log would hide it as a secret.
  return signer.sign(`mail:${userId}`).slice(0, 16);
}

function compose(config: Config, mail: Mail): object {
  const { id, to, subject, text, html, unsubscribeUrl } = mail;
  const host = new URL(config.publicUrl ?? 'http://localhost').hostname;
  return {
    from: config.mail.from ?? `Video Voicemail <no-reply@${host}>`,
    to: { name: '', address: to },
    messageId: `<${id}@${host}>`,
    // nodemailer lets `=?` through, and a mail app would decode what follows.
    subject: subject.replaceAll('=?', '=\u200B?'),
    text,
    html,
    list: { unsubscribe: unsubscribeUrl },
    headers: {
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}

async function writeToFile(platform: Platform, mail: Mail): Promise<void> {
  const { config, clock, log } = platform;
  const transport = createTransport({ streamTransport: true, buffer: true });
  const { message } = await transport.sendMail(compose(config, mail));
  const tags = mail.userIds.map(userId => fileTagOf(platform, userId));
  const name = [clock.now().getTime(), mail.id, ...tags].join('.');
  const path = join(mailFolder(config), `${name}.eml`);
  await mkdir(mailFolder(config), { recursive: true, mode: 0o700 });
  await writeFile(`${path}.part`, message);
  await rename(`${path}.part`, path);
  log.info({ path }, 'A mail was written to a file');
}

export async function sendMail(platform: Platform, mail: Mail): Promise<void> {
  const { config } = platform;
  const url = config.mail.smtpUrl;
  if (url === null) return writeToFile(platform, mail);
  try {
    await createTransport({ url, ...TIMEOUTS }).sendMail(compose(config, mail));
  } catch (error) {
    // A server's reply may quote the address, which no log or job may keep.
    const { message, responseCode } = error as Error & {
      responseCode?: number;
    };
    const reason = responseCode
      ? `${errorCode(error)} ${responseCode}`
      : message;
    throw new Error(`The mail server did not take a mail: ${reason}`);
  }
}

/** Removes the files of local mode that have a user's tag. */
export async function removeMailFiles(
  config: Config,
  tag: string
): Promise<void> {
  const folder = mailFolder(config);
  const names = await readdir(folder).catch(error => {
    if (errorCode(error) === 'ENOENT') return [];
    throw error;
  });
  for (const name of names.filter(name => name.includes(tag))) {
    await rm(join(folder, name), { force: true });
  }
}
