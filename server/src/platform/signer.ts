import { createHmac, timingSafeEqual } from 'node:crypto';
import { RESTORED } from './bus';
import type { Platform } from './open';
import { installation } from './tables';

export interface Signer {
  /** 43 URL-safe characters. Start the text with what the signature allows. */
  sign(text: string): string;
  verify(text: string, signature: string): boolean;
}

export function isSameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}

export async function openSigner({
  db,
  bus,
  log,
}: Pick<Platform, 'db' | 'bus' | 'log'>): Promise<Signer> {
  const readSecret = async (): Promise<string> => {
    const [row] = await db.select().from(installation);
    if (!row) throw new Error('The database has no signing secret');
    return row.signingSecret;
  };
  let secret = await readSecret();
  bus.subscribe(RESTORED, () =>
    readSecret().then(
      restored => (secret = restored),
      (err: unknown) => log.error({ err }, 'Restart to use the restored secret')
    )
  );

  const sign = (text: string): string =>
    createHmac('sha256', secret).update(text).digest('base64url');
  return {
    sign,
    verify: (text, signature) => isSameSecret(signature, sign(text)),
  };
}
