import {
  createHash,
  randomFillSync,
  type BinaryToTextEncoding,
} from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const getRandomValues = (bytes: Uint8Array) => randomFillSync(bytes);

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

export async function digestStringAsync(
  algorithm: string,
  text: string,
  options?: { encoding: BinaryToTextEncoding }
) {
  return createHash(algorithm)
    .update(text)
    .digest(options?.encoding ?? 'hex');
}
