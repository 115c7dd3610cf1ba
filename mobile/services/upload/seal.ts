// The head start's encryption, by WebCrypto. Keys and checksums are written in hex.
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { CHECKSUM_BLOCK_BYTES } from '@voicemail/contract';

const AES_BLOCK_BYTES = 16;

export function newSealKey(): string {
  return bytesToHex(crypto.getRandomValues(new Uint8Array(32)));
}

/** AES-256-CTR counted from the clip's first byte, so parts join wherever they were cut. */
export async function sealPart(
  sealKey: string,
  start: number,
  bytes: Blob
): Promise<Blob> {
  const lead = start % AES_BLOCK_BYTES;
  const counter = new DataView(new ArrayBuffer(AES_BLOCK_BYTES));
  counter.setUint32(12, (start - lead) / AES_BLOCK_BYTES);
  const key = hexToBytes(sealKey);
  const sealed = await crypto.subtle.encrypt(
    { name: 'AES-CTR', counter, length: 64 },
    await crypto.subtle.importKey('raw', key, 'AES-CTR', false, ['encrypt']),
    await new Blob([new Uint8Array(lead), bytes]).arrayBuffer()
  );
  // The lead's ciphertext is bare key stream, and must not leave the device.
  return new Blob([new Uint8Array(sealed, lead)]);
}

/** SHA-256 of the blocks' SHA-256, since WebCrypto hashes only what is in memory. */
export async function checksumOf(clip: Blob): Promise<string> {
  const hash = async (bytes: Blob): Promise<ArrayBuffer> =>
    crypto.subtle.digest('SHA-256', await bytes.arrayBuffer());
  const hashes: ArrayBuffer[] = [];
  for (let at = 0; at < clip.size; at += CHECKSUM_BLOCK_BYTES) {
    hashes.push(await hash(clip.slice(at, at + CHECKSUM_BLOCK_BYTES)));
  }
  return bytesToHex(new Uint8Array(await hash(new Blob(hashes))));
}
