import { createHmac, timingSafeEqual } from 'node:crypto';

export interface Signer {
  /** 43 URL-safe characters. Start the text with what the signature allows. */
  sign(text: string): string;
  verify(text: string, signature: string): boolean;
}

export function isSameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}

export function createSigner(secret: string): Signer {
  const sign = (text: string): string =>
    createHmac('sha256', secret).update(text).digest('base64url');
  return {
    sign,
    verify: (text, signature) => isSameSecret(signature, sign(text)),
  };
}
