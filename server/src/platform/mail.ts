import type { Config } from './config';

/** Local mode needs no mail server: it writes each mail into a file. */
export function isMailOn({ mail, localMode }: Config): boolean {
  return mail.smtpUrl !== null || localMode;
}
